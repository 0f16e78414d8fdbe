import { ErrorCode } from '../../../functions/shared/errorCodes';
import { DeletionState } from '../../../stores/deletion/createDeletionStore';
import { AppError } from '../../../utils/AppError';
import { createAnalysisResult } from '../../support/analysisResults';
import { TEST_EMAIL } from '../../support/createFakeAuth';
import { createFakeServices } from '../../support/createFakeServices';
import { seedScan } from '../../support/seedScan';
import { advanceTimers, restartStores, startStores } from '../../support/startStores';

jest.useFakeTimers();

const NETWORK_ERROR = new AppError(ErrorCode.NETWORK_UNAVAILABLE);
const getDeletionState = (stores) => stores.deletion.getState().deletionState;
const getStoredText = ({ entries }) => JSON.stringify([...entries]);

async function startApp({ isSignedIn = true } = {}) {
  const services = createFakeServices();
  if (isSignedIn) {
    services.backend.server.signIn();
  }
  const scan = await seedScan(services, { title: 'Lease' });
  const { stores } = await startStores(services);
  await advanceTimers();
  return { ...services, services, stores, scan, uid: stores.account.getUser().uid };
}

/** The server records the next request, and its reply is lost. */
function loseNextReply(backend) {
  const recordRequest = backend.requestDeletion.getMockImplementation();
  backend.requestDeletion.mockImplementationOnce(async (...args) => {
    await recordRequest(...args);
    throw NETWORK_ERROR;
  });
}

test('signs out', async () => {
  const { stores } = await startApp();

  await stores.deletion.requestDeletion();
  await advanceTimers();

  expect(stores.account.getUser().isAnonymous).toBe(true);
});

test('leaves no record of the user or their scans', async () => {
  const { stores, keyValueStorage, uid, scan } = await startApp();
  await stores.palettes.createPalette('Kitchen');

  await stores.deletion.requestDeletion();
  await advanceTimers();

  const userData = new RegExp([uid, TEST_EMAIL, scan.id, 'Kitchen'].join('|'));
  expect(getStoredText(keyValueStorage)).not.toMatch(userData);
});

test('removes the stored target of an image import', async () => {
  const { stores, imagePicker, keyValueStorage } = await startApp();
  imagePicker.pickImages.mockReturnValue(new Promise(() => {}));
  stores.imageImport.pickImages({ limit: 1, target: { mode: 'document', draftId: 'draft-1' } });

  await stores.deletion.requestDeletion();

  expect(getStoredText(keyValueStorage)).not.toContain('draft-1');
});

test('discards the images of an interrupted import', async () => {
  const app = await startApp();
  app.imagePicker.pickImages.mockReturnValue(new Promise(() => {}));
  app.stores.imageImport.pickImages({ limit: 1, target: { mode: 'food' } });
  app.imagePicker.getPendingImages.mockResolvedValueOnce(['file:///cache/meal.jpg']);
  const { stores } = await restartStores(app);

  await stores.deletion.requestDeletion();

  expect(await stores.imageImport.takePendingImages('food')).toEqual([]);
});

test('removes the files of every scan', async () => {
  const { stores, files } = await startApp();

  await stores.deletion.requestDeletion();

  expect(await files.listFiles('scans')).toEqual([]);
});

test('removes exports from the cache', async () => {
  const { stores, files } = await startApp();
  const exportUri = await files.writeCacheFile('Lease.txt', new Uint8Array([1]));

  await stores.deletion.requestDeletion();

  await expect(files.readUri(exportUri)).rejects.toThrow();
});

test('removes the cloud files while still signed in', async () => {
  const { stores, uid } = await startApp();
  const removeCloudFiles = jest.spyOn(stores.backup, 'removeCloudFiles');
  removeCloudFiles.mockImplementation(async () => stores.account.getUser().uid);

  await stores.deletion.requestDeletion();

  expect(await removeCloudFiles.mock.results[0].value).toBe(uid);
});

test('finishes when the cloud files cannot be removed', async () => {
  const { stores } = await startApp();
  jest.spyOn(stores.backup, 'removeCloudFiles').mockRejectedValue(NETWORK_ERROR);

  await stores.deletion.requestDeletion();

  expect(getDeletionState(stores)).toBe(DeletionState.REQUESTED);
});

test("replaces a signed-out user's identity", async () => {
  const { stores, uid } = await startApp({ isSignedIn: false });

  await stores.deletion.requestDeletion();
  await advanceTimers();

  expect(stores.account.getAccount().authId).not.toBe(uid);
});

test.each([
  ['the phone is offline', ({ connectivity }) => connectivity.setOnline(false)],
  [
    'the server is unreachable',
    ({ backend }) => backend.getDeletionStatus.mockRejectedValue(NETWORK_ERROR),
  ],
])('changes nothing when %s', async (_description, disconnect) => {
  const app = await startApp();
  const storedText = getStoredText(app.keyValueStorage);
  disconnect(app);

  await expect(app.stores.deletion.requestDeletion()).rejects.toMatchObject({
    code: ErrorCode.NETWORK_UNAVAILABLE,
  });

  expect(getStoredText(app.keyValueStorage)).toBe(storedText);
});

test('finishes by itself after a lost reply', async () => {
  const { stores, backend } = await startApp();
  loseNextReply(backend);
  await expect(stores.deletion.requestDeletion()).rejects.toThrow();

  await advanceTimers(10_000);

  expect(getDeletionState(stores)).toBe(DeletionState.REQUESTED);
});

test('clears the phone at the next launch after a lost reply, though the session has ended', async () => {
  const app = await startApp();
  loseNextReply(app.backend);
  await expect(app.stores.deletion.requestDeletion()).rejects.toThrow();
  await app.backend.signOutUser(app.uid);

  const { stores } = await restartStores(app);
  await advanceTimers();

  expect(stores.scans.getState().scans).toEqual([]);
});

test('keeps a scan made while an interrupted request waits for a connection', async () => {
  const { stores, backend, connectivity } = await startApp();
  loseNextReply(backend);
  await expect(stores.deletion.requestDeletion()).rejects.toThrow();
  connectivity.setOnline(false);
  await advanceTimers(10_000);
  await stores.scans.createScan({ mode: 'food', title: 'Later', status: 'cancelled' });

  connectivity.setOnline(true);
  await advanceTimers();

  expect(getDeletionState(stores)).toBe(DeletionState.REQUESTED);
  expect(stores.scans.getState().scans).toMatchObject([{ title: 'Later' }]);
});

test("keeps another account's cloud files when it resumes", async () => {
  const { stores, backend } = await startApp();
  const removeCloudFiles = jest.spyOn(stores.backup, 'removeCloudFiles');
  loseNextReply(backend);
  await expect(stores.deletion.requestDeletion()).rejects.toThrow();
  backend.server.signIn({ email: 'other@example.com' });

  await stores.deletion.resumeRequest();

  expect(removeCloudFiles).not.toHaveBeenCalled();
});

test('sends the same id again after a kill before the server got it', async () => {
  const app = await startApp();
  app.backend.requestDeletion.mockReturnValueOnce(new Promise(() => {}));
  app.stores.deletion.requestDeletion();
  await advanceTimers();

  await restartStores(app);
  await advanceTimers();

  const [firstCall, secondCall] = app.backend.requestDeletion.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('keeps nothing from an analysis that was in flight', async () => {
  const { stores, backend, keyValueStorage, scan } = await startApp();
  let resolveModel;
  backend.server.runModel.mockReturnValue(new Promise((resolve) => (resolveModel = resolve)));
  stores.analysis.startAnalysis(scan.id);
  await advanceTimers();

  await stores.deletion.requestDeletion();
  resolveModel(createAnalysisResult('ocr'));
  await advanceTimers();

  expect([...keyValueStorage.entries.keys()].sort()).toEqual(['account', 'deletionRequest']);
});

test('sends no further draft of the queue', async () => {
  const services = createFakeServices();
  await seedScan(services, { status: 'draft' });
  await seedScan(services, { status: 'draft' });
  services.backend.server.runModel.mockReturnValue(new Promise(() => {}));
  services.connectivity.setOnline(false);
  const { stores } = await startStores(services);
  services.connectivity.setOnline(true);
  await advanceTimers();
  // Stands for a PDF that is being written, which the deletion waits for.
  jest.spyOn(stores.documents, 'reset').mockImplementation(advanceTimers);

  await stores.deletion.requestDeletion();
  await advanceTimers();

  expect(services.backend.analyze).toHaveBeenCalledTimes(1);
});

test('reads done at a later launch', async () => {
  const app = await startApp();
  await app.stores.deletion.requestDeletion();
  app.backend.server.completeDeletions();

  const { stores } = await restartStores(app);
  await advanceTimers();

  expect(getDeletionState(stores)).toBe(DeletionState.DONE);
});
