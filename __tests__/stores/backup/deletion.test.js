import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { PREMIUM_DURATION_MS } from '../../support/createFakeBackend';
import { createFakeCloud, waitForUploads } from '../../support/createFakeCloud';
import { restartStores } from '../../support/startStores';
import { backUpScan, signInAsOtherUser, startPhone } from './backupTestPhone';

let cloud;
let phone;

async function purgeScan(scanId) {
  await phone.stores.scans.deleteScans([scanId]);
  await phone.stores.scans.purgeDeletedScans();
  await waitForUploads();
}

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  phone = await startPhone(cloud);
});

describe('a deleted scan', () => {
  test('becomes a tombstone without files', async () => {
    const { id } = await backUpScan(phone);

    await purgeScan(id);

    expect(cloud.listRecords()).toEqual([{ id, revision: 2, fileNames: [], isDeleted: true }]);
    expect(cloud.listKeys()).toEqual([]);
  });

  test('is removed from the backup after Premium has expired', async () => {
    const { id } = await backUpScan(phone);
    phone.services.clock.advanceTime(PREMIUM_DURATION_MS);

    await purgeScan(id);

    expect(cloud.listKeys()).toEqual([]);
  });

  test('stays backed up when the deletion is undone', async () => {
    const { id } = await backUpScan(phone);
    const { undo } = await phone.stores.scans.deleteScans([id]);
    await waitForUploads();

    await undo();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(cloud.listRecords()).toMatchObject([{ revision: 1, isDeleted: false }]);
  });

  test('is purged from the phone when the disk is full', async () => {
    const { id } = await backUpScan(phone);
    jest
      .spyOn(phone.services.keyValueStorage, 'setItem')
      .mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));

    await purgeScan(id);

    expect(phone.services.files.documents.size).toBe(0);
  });
});

test('an unreadable scan record keeps its backup', async () => {
  const { id } = await backUpScan(phone);
  const { entries } = phone.services.keyValueStorage;
  entries.set(
    [...entries.keys()].find((key) => key.startsWith('scan:')),
    '{',
  );

  phone = await restartStores(phone);
  await waitForUploads();

  expect(cloud.listRecords()).toMatchObject([{ id, isDeleted: false }]);
});

test('a deleted palette becomes a tombstone', async () => {
  const { id } = await phone.stores.palettes.createPalette('Kitchen');
  await waitForUploads();

  await phone.stores.palettes.deletePalette(id);
  await waitForUploads();

  expect(cloud.listRecords()).toMatchObject([{ isDeleted: true }]);
});

test.each([
  ['before', () => undefined],
  ['after', waitForUploads],
])('a palette restored %s its tombstone is uploaded stays backed up', async (_order, wait) => {
  const { id } = await phone.stores.palettes.createPalette('Kitchen');
  await waitForUploads();
  const { undo } = await phone.stores.palettes.deletePalette(id);
  await wait();

  await undo();
  await waitForUploads();

  expect(cloud.listRecords()).toMatchObject([{ isDeleted: false }]);
});

describe('data deletion', () => {
  test("removes the cloud files, also another phone's", async () => {
    await backUpScan(phone, 'Lease');
    phone = await startPhone(cloud);
    await backUpScan(phone, 'Receipt');

    await phone.stores.deletion.requestDeletion();

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is not delayed by a pending put, and leaves no backup state', async () => {
    phone.services.mediaStorage.put.mockReturnValue(new Promise(() => {}));
    await backUpScan(phone);

    await phone.stores.deletion.requestDeletion();
    await waitForUploads();

    const keys = await phone.services.keyValueStorage.getAllKeys();
    expect(keys.filter((key) => /^(backup|scan):/.test(key))).toEqual([]);
  });

  test('leaves backup usable for the next account', async () => {
    await phone.stores.deletion.requestDeletion();
    await signInAsOtherUser(phone);

    expect((await backUpScan(phone)).syncState).toBe('synced');
  });
});
