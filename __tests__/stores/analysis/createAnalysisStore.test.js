import { MAX_IMAGE_BYTES } from '../../../functions/shared/limits';
import { AppError } from '../../../utils/AppError';
import { advanceTimers, restartStores, startStores } from '../../support/startStores';
import { createDraft, getUsedCount, startHeldAnalysis } from './analysisTestApp';

let app;
let scanId;
const getScan = () => app.stores.scans.getScan(scanId);
const failModel = () =>
  app.services.backend.server.runModel.mockRejectedValueOnce(new AppError('MODEL_UNAVAILABLE'));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startStores();
  scanId = await createDraft(app);
});

test('saves the result and counts one analysis', async () => {
  await app.stores.analysis.startAnalysis(scanId);
  await advanceTimers();

  expect(getScan()).toMatchObject({ status: 'done', title: getScan().result.label });
  expect(getUsedCount(app)).toBe(1);
});

test('sends one request when started twice', async () => {
  await Promise.all([
    app.stores.analysis.startAnalysis(scanId),
    app.stores.analysis.startAnalysis(scanId),
  ]);

  expect(app.services.backend.analyze).toHaveBeenCalledTimes(1);
});

test('asks for the answer in the language of the app', async () => {
  await app.stores.settings.updateSettings({ language: 'es' });

  await app.stores.analysis.startAnalysis(scanId);

  expect(app.services.backend.analyze.mock.calls[0][0].lang).toBe('es');
});

test('reports only the errorCode of a failure', async () => {
  failModel();

  await app.stores.analysis.startAnalysis(scanId);

  expect(app.services.crashReporter.reportErrorCode.mock.calls).toEqual([['MODEL_UNAVAILABLE']]);
});

test('refuses five pages of 5 MB without sending them', async () => {
  await app.stores.scans.updateScan(scanId, ({ imageUris }) => ({
    imageUris: Array(5).fill(imageUris[0]),
  }));
  await app.services.files.writeFile(getScan().imageUris[0], new Uint8Array(MAX_IMAGE_BYTES));

  await app.stores.analysis.startAnalysis(scanId);

  expect(getScan()).toMatchObject({ status: 'failed', errorCode: 'IMAGES_TOO_LARGE' });
  expect(app.services.backend.analyze).not.toHaveBeenCalled();
});

test('fails with TIMEOUT after 45 s and refunds', async () => {
  await startHeldAnalysis(app, scanId);

  await advanceTimers(45_000);

  expect(getScan()).toMatchObject({ status: 'failed', errorCode: 'TIMEOUT' });
  expect(getUsedCount(app)).toBe(0);
});

test('refunds a cancelled analysis', async () => {
  await startHeldAnalysis(app, scanId);

  app.stores.analysis.cancelAnalysis(scanId);
  await advanceTimers();

  expect(getScan().status).toBe('cancelled');
  expect(getUsedCount(app)).toBe(0);
});

test('cancels when the scan is deleted in flight', async () => {
  await startHeldAnalysis(app, scanId);

  await app.stores.scans.deleteScans([scanId]);
  await advanceTimers();

  expect(getUsedCount(app)).toBe(0);
});

test('sends a cancel again until the server acknowledges it', async () => {
  await startHeldAnalysis(app, scanId);
  app.services.backend.cancelAnalysis.mockRejectedValueOnce(new AppError('NETWORK_UNAVAILABLE'));

  app.stores.analysis.cancelAnalysis(scanId);
  await advanceTimers(60_000);

  expect(getUsedCount(app)).toBe(0);
});

test('refunds a result that a full disk could not save', async () => {
  const releaseAnswer = await startHeldAnalysis(app, scanId);
  jest
    .spyOn(app.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new AppError('STORAGE_FULL'));

  releaseAnswer();
  await advanceTimers();

  expect(getScan()).toMatchObject({ status: 'failed', errorCode: 'STORAGE_FULL' });
  expect(getUsedCount(app)).toBe(0);
});

test('keeps a rename made during the analysis', async () => {
  const releaseAnswer = await startHeldAnalysis(app, scanId);
  await app.stores.scans.updateScan(scanId, () => ({ title: 'Mine', hasCustomTitle: true }));

  releaseAnswer();
  await advanceTimers();

  expect(getScan()).toMatchObject({ status: 'done', title: 'Mine' });
});

test('keeps the previous result when a re-analysis fails', async () => {
  await app.stores.analysis.startAnalysis(scanId);
  const { result } = getScan();
  failModel();

  await app.stores.analysis.startAnalysis(scanId);

  expect(getScan()).toMatchObject({ status: 'failed', result });
});

test('does not queue a re-analysis that was started offline', async () => {
  await app.stores.analysis.startAnalysis(scanId);
  app.services.connectivity.setOnline(false);
  await app.stores.analysis.startAnalysis(scanId);

  app.services.connectivity.setOnline(true);
  await advanceTimers(60_000);

  expect(app.services.backend.analyze).toHaveBeenCalledTimes(1);
});

test('analyzes a scan that a killed app left analyzing, for one count', async () => {
  await startHeldAnalysis(app, scanId);

  app = await restartStores(app);

  expect(getScan().status).toBe('done');
  expect(getUsedCount(app)).toBe(1);
});

test('field report 22: a late reply does not attach to another scan', async () => {
  const releaseAnswer = await startHeldAnalysis(app, scanId);
  const otherScanId = await createDraft(app);
  await app.stores.analysis.startAnalysis(otherScanId);

  releaseAnswer();
  await advanceTimers();

  expect(getScan().title).toBe('Held answer');
  expect(app.stores.scans.getScan(otherScanId).title).not.toBe('Held answer');
});

test('field report 22: the reply to a timed-out request does not replace the retry', async () => {
  const releaseAnswer = await startHeldAnalysis(app, scanId);
  await advanceTimers(45_000);
  await app.stores.analysis.startAnalysis(scanId);

  releaseAnswer();
  await advanceTimers();

  expect(getScan().title).not.toBe('Held answer');
});
