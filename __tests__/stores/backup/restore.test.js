import { ErrorCode } from '../../../functions/shared/errorCodes';
import {
  addExtractions,
  createExtractionSource,
  getExtractedText,
} from '../../../utils/results/extractions';
import {
  createFakeCloud,
  describeScans,
  listTitles,
  saveScan,
  waitForUploads,
} from '../../support/createFakeCloud';
import { startStores } from '../../support/startStores';

let cloud;
let firstPhone;
let secondPhone;
let scanId;

async function startPhone(accountFields) {
  const phone = await startStores(cloud.createPhoneServices(accountFields));
  await waitForUploads();
  return phone;
}

async function restore(phone) {
  await phone.stores.backup.restoreBackup();
  return phone.stores.backup.getState().restore;
}

async function updateAndUpload(phone, updater) {
  await phone.stores.scans.updateScan(scanId, updater);
  // A conflict's copy is uploaded by a second run.
  await waitForUploads();
  await waitForUploads();
}

function renameAndUpload(phone, title) {
  return updateAndUpload(phone, () => ({ title }));
}

function extractTextAndUpload(phone, text) {
  return updateAndUpload(phone, (scan) => {
    const { pageKeys } = createExtractionSource(scan, 0, 1);
    return addExtractions(scan, [{ id: 'text-scan', pageKeys, text }]);
  });
}

async function deleteAndUpload(phone) {
  await phone.stores.scans.deleteScans([scanId]);
  await phone.stores.scans.purgeDeletedScans();
  await waitForUploads();
}

async function restoreToNewPhone() {
  const phone = await startPhone();
  await restore(phone);
  return phone;
}

function findItemKey() {
  return cloud.listKeys().find((key) => key.includes(scanId) && key.endsWith('item.json'));
}

function changeStoredItem(changes) {
  const item = JSON.parse(new TextDecoder().decode(cloud.objects.get(findItemKey())));
  cloud.objects.set(findItemKey(), Buffer.from(JSON.stringify({ ...item, ...changes })));
}

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  firstPhone = await startPhone();
  scanId = (await saveScan(firstPhone, 'Lease')).id;
  await saveScan(firstPhone, 'Receipt');
  await waitForUploads();
  secondPhone = await startPhone();
});

describe('restore', () => {
  test('brings every scan and its files to an empty app', async () => {
    await restore(secondPhone);

    expect(secondPhone.stores.scans.getState().scans).toEqual(
      firstPhone.stores.scans.getState().scans,
    );
    expect(secondPhone.services.files.documents).toEqual(firstPhone.services.files.documents);
  });

  test('brings palettes', async () => {
    const colors = [{ id: 'color-1', scanId, hex: '#D8432F' }];
    const palette = await firstPhone.stores.palettes.createPalette('Kitchen', colors);
    await waitForUploads();

    await restore(secondPhone);

    expect(secondPhone.stores.palettes.getState().palettes).toEqual([palette]);
  });

  test('works without Premium', async () => {
    const freePhone = await startPhone({ plan: 'free' });

    await restore(freePhone);

    expect(describeScans(freePhone)).toEqual(describeScans(firstPhone));
  });

  test('adds nothing the second time', async () => {
    await restore(secondPhone);

    expect(await restore(secondPhone)).toMatchObject({ scanCount: 0, skippedCount: 2 });
  });

  test('causes no upload', async () => {
    await restore(secondPhone);
    await waitForUploads();

    expect(secondPhone.services.mediaStorage.put).not.toHaveBeenCalled();
  });

  test('updates an unchanged scan that another phone has edited', async () => {
    await restore(secondPhone);
    await renameAndUpload(firstPhone, 'Lease, signed');

    await restore(secondPhone);

    expect(listTitles(secondPhone)).toEqual(['Lease, signed', 'Receipt']);
  });

  test('leaves out a deleted scan', async () => {
    await deleteAndUpload(firstPhone);

    await restore(secondPhone);

    expect(listTitles(secondPhone)).toEqual(['Receipt']);
  });

  test('does not bring back a scan that waits for Undo', async () => {
    await firstPhone.stores.scans.deleteScans([scanId]);

    await restore(firstPhone);

    expect(listTitles(firstPhone)).toEqual(['Receipt']);
  });

  test.each([
    [
      'a missing file',
      () => cloud.objects.delete(cloud.listKeys().find((key) => key.includes(scanId))),
    ],
    ['corrupt JSON', () => cloud.objects.set(findItemKey(), Buffer.from('{'))],
    ['a newer formatVersion', () => changeStoredItem({ formatVersion: 2 })],
    ['a malformed result', () => changeStoredItem({ mode: 'food', result: {} })],
    ['another id', () => changeStoredItem({ id: 'other-scan' })],
    [
      'a path outside its directory',
      () => changeStoredItem({ thumbnailUri: `scans/${scanId}/../a.jpg` }),
    ],
  ])('counts a backup with %s as damaged and restores the others', async (_name, damageBackup) => {
    damageBackup();

    expect(await restore(secondPhone)).toMatchObject({ status: 'done', damagedCount: 1 });

    expect(listTitles(secondPhone)).toEqual(['Receipt']);
  });

  test('fails with NETWORK_UNAVAILABLE while offline', async () => {
    secondPhone.services.connectivity.setOnline(false);

    expect(await restore(secondPhone)).toMatchObject({ errorCode: ErrorCode.NETWORK_UNAVAILABLE });
  });

  test('can be cancelled while get is pending', async () => {
    secondPhone.services.mediaStorage.get.mockReturnValue(new Promise(() => {}));
    const restoration = restore(secondPhone);
    await waitForUploads();

    await secondPhone.stores.backup.cancelRestore();

    expect(await restoration).toMatchObject({ errorCode: ErrorCode.CANCELLED });
  });
});

describe('two phones that hold the same scan', () => {
  beforeEach(() => restore(secondPhone));

  test('keep both versions when both edit it', async () => {
    await renameAndUpload(firstPhone, 'Lease A');

    await renameAndUpload(secondPhone, 'Lease B');

    const files = ['Lease image', 'Lease thumbnail'];
    expect(describeScans(await restoreToNewPhone())).toMatchObject([
      { title: 'Lease A', files },
      { title: 'Lease B', files },
      { title: 'Receipt' },
    ]);
  });

  test('keep the extracted text of each version', async () => {
    await extractTextAndUpload(firstPhone, 'Text A');

    await extractTextAndUpload(secondPhone, 'Text B');

    const { scans } = (await restoreToNewPhone()).stores.scans.getState();
    expect(scans.map(getExtractedText).filter(Boolean).sort()).toEqual(['Text A', 'Text B']);
  });

  test('keep both versions when they upload the same revision at once', async () => {
    await firstPhone.stores.scans.updateScan(scanId, () => ({ title: 'Lease A' }));
    await secondPhone.stores.scans.updateScan(scanId, () => ({ title: 'Lease B' }));

    await Promise.all([firstPhone, secondPhone].map(({ stores }) => stores.backup.runUploads()));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listTitles(await restoreToNewPhone())).toEqual(['Lease A', 'Lease B', 'Receipt']);
    expect(cloud.listKeys()).toEqual(cloud.listReferencedKeys());
  });

  test('keep both versions when a restore meets a local edit', async () => {
    await secondPhone.stores.backup.setBackupEnabled(false);
    await renameAndUpload(secondPhone, 'Lease B');
    await renameAndUpload(firstPhone, 'Lease A');

    await restore(secondPhone);

    expect(listTitles(secondPhone)).toEqual(['Lease A', 'Lease B', 'Receipt']);
  });

  test('keep an edit when the other phone deletes the earlier version', async () => {
    await renameAndUpload(firstPhone, 'Lease A');

    await deleteAndUpload(secondPhone);

    expect(describeScans(await restoreToNewPhone())).toEqual(describeScans(firstPhone));
  });

  test('back up an edit that follows the deletion on the other phone', async () => {
    await deleteAndUpload(firstPhone);

    await renameAndUpload(secondPhone, 'Lease B');

    expect(describeScans(await restoreToNewPhone())).toEqual(describeScans(secondPhone));
  });
});

test('two phones that edit one palette keep both versions', async () => {
  const { id } = await firstPhone.stores.palettes.createPalette('Kitchen');
  await waitForUploads();
  await restore(secondPhone);
  await firstPhone.stores.palettes.updatePalette(id, () => ({ name: 'Kitchen A' }));
  await waitForUploads();

  await secondPhone.stores.palettes.updatePalette(id, () => ({ name: 'Kitchen B' }));
  await waitForUploads();

  const { palettes } = secondPhone.stores.palettes.getState();
  expect(palettes.map(({ name }) => name).sort()).toEqual(['Kitchen A', 'Kitchen B']);
});
