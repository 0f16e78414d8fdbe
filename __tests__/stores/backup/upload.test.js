import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { PREMIUM_DURATION_MS } from '../../support/createFakeBackend';
import { createFakeCloud, saveScan, waitForUploads } from '../../support/createFakeCloud';
import { restartStores, startStores } from '../../support/startStores';

let cloud;
let phone;

async function startPhone(accountFields) {
  phone = await startStores(cloud.createPhoneServices(accountFields));
  await waitForUploads();
}

async function backUpScan(title = 'Lease') {
  const { id } = await saveScan(phone, title);
  await waitForUploads();
  return getScan(id);
}

const getScan = (scanId) => phone.stores.scans.getScan(scanId);
const renameScan = (scanId, title) => phone.stores.scans.updateScan(scanId, () => ({ title }));

async function purgeScan(scanId) {
  await phone.stores.scans.deleteScans([scanId]);
  await phone.stores.scans.purgeDeletedScans();
  await waitForUploads();
}

async function signInAsOtherUser() {
  const accountFields = { email: 'other@example.com', plan: 'premium', backupEnabled: true };
  const user = phone.services.backend.server.signIn(accountFields);
  // The fake signs in before it sets the plan, so the app's first request gets the free plan.
  await jest.advanceTimersByTimeAsync(0);
  await phone.stores.account.refreshAccount();
  return user;
}

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  await startPhone();
});

describe('a new scan', () => {
  test('is synced, with its owner and the keys of its record and files', async () => {
    const scan = await backUpScan();

    expect(scan).toMatchObject({ syncState: 'synced', userId: phone.stores.account.getUser().uid });
    expect([...scan.cloudKeys].sort()).toEqual(cloud.listKeys());
  });

  test('has keys that derive from uid, scan id and revision', async () => {
    const { userId, id } = await backUpScan();

    const keyPrefix = expect.stringMatching(`^users/${userId}/${id}/1/`);
    expect(cloud.listKeys()).toEqual([keyPrefix, keyPrefix, keyPrefix]);
  });

  test('keeps its updatedAt', async () => {
    const scan = await backUpScan();

    expect(scan.updatedAt).toBe(scan.createdAt);
  });

  test('is uploading while put is pending', async () => {
    phone.services.mediaStorage.put.mockReturnValue(new Promise(() => {}));

    expect((await backUpScan()).syncState).toBe('uploading');
  });

  test.each([
    ['the toggle is off', { backupEnabled: false }],
    ['the plan is free', { plan: 'free' }],
  ])('is not uploaded when %s', async (_description, accountFields) => {
    await startPhone(accountFields);

    await backUpScan();

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is not uploaded when the cached Premium has expired', async () => {
    phone.services.clock.advanceTime(PREMIUM_DURATION_MS);

    await backUpScan();

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is uploaded once the toggle is turned on', async () => {
    await startPhone({ backupEnabled: false });
    const { id } = await backUpScan();

    await phone.stores.backup.setBackupEnabled(true);
    await waitForUploads();

    expect(getScan(id).syncState).toBe('synced');
  });

  test('is uploaded on reconnect', async () => {
    phone.services.connectivity.setOnline(false);
    const { id } = await backUpScan();

    phone.services.connectivity.setOnline(true);
    await waitForUploads();

    expect(getScan(id).syncState).toBe('synced');
  });
});

describe('an edit', () => {
  test('commits the next revision and removes the replaced keys', async () => {
    const { id } = await backUpScan();

    await renameScan(id, 'Signed lease');
    await waitForUploads();

    expect(cloud.listRecords()).toMatchObject([{ id, revision: 2 }]);
    expect(cloud.listKeys()).toEqual(cloud.listReferencedKeys());
  });

  test('does not upload unchanged files again', async () => {
    const { id } = await backUpScan();
    phone.services.mediaStorage.put.mockClear();

    await renameScan(id, 'Signed lease');
    await waitForUploads();

    expect(phone.services.mediaStorage.put).toHaveBeenCalledTimes(1);
  });

  test('that is made during an upload is uploaded after it', async () => {
    const { id } = await saveScan(phone, 'Lease');
    phone.services.mediaStorage.put.mockImplementationOnce(async (key, bytes) => {
      cloud.objects.set(key, bytes);
      await renameScan(id, 'Signed lease');
    });

    await waitForUploads();
    await waitForUploads();

    expect(cloud.listRecords()).toMatchObject([{ revision: 2 }]);
  });
});

describe('a failed put', () => {
  test('sets syncState to error and commits nothing', async () => {
    phone.services.mediaStorage.put.mockRejectedValue(new Error('Unavailable'));

    expect((await backUpScan()).syncState).toBe('error');

    expect(cloud.listRecords()).toEqual([]);
  });

  test('is retried after 2, 4 and 8 seconds', async () => {
    const attemptTimes = [];
    phone.services.mediaStorage.put.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('Unavailable');
    });
    await backUpScan();

    await jest.advanceTimersByTimeAsync(14_000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  test('is retried after a restart', async () => {
    phone.services.mediaStorage.put.mockRejectedValueOnce(new Error('Unavailable'));
    const { id } = await backUpScan();

    phone = await restartStores(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(getScan(id).syncState).toBe('synced');
  });
});

test('a scan with a missing file does not block the other scans', async () => {
  const olderScan = await saveScan(phone, 'Lease');
  const damagedScan = await saveScan(phone, 'Receipt');
  await phone.services.files.removePath(damagedScan.thumbnailUri);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(cloud.listRecords()).toMatchObject([{ id: olderScan.id }]);
});

describe('a deleted scan', () => {
  test('becomes a tombstone without files', async () => {
    const { id } = await backUpScan();

    await purgeScan(id);

    expect(cloud.listRecords()).toEqual([{ id, revision: 2, fileNames: [], isDeleted: true }]);
    expect(cloud.listKeys()).toEqual([]);
  });

  test('is removed from the backup after Premium has expired', async () => {
    const { id } = await backUpScan();
    phone.services.clock.advanceTime(PREMIUM_DURATION_MS);

    await purgeScan(id);

    expect(cloud.listKeys()).toEqual([]);
  });

  test('stays backed up when the deletion is undone', async () => {
    const { id } = await backUpScan();
    const { undo } = await phone.stores.scans.deleteScans([id]);
    await waitForUploads();

    await undo();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(cloud.listRecords()).toMatchObject([{ revision: 1, isDeleted: false }]);
  });

  test('is purged from the phone when the disk is full', async () => {
    const { id } = await backUpScan();
    jest
      .spyOn(phone.services.keyValueStorage, 'setItem')
      .mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));

    await purgeScan(id);

    expect(phone.services.files.documents.size).toBe(0);
  });
});

test('an unreadable scan record keeps its backup', async () => {
  const { id } = await backUpScan();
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

describe('after a change of account', () => {
  test("the first account's scans and palettes are not uploaded", async () => {
    const { id } = await backUpScan();
    await phone.stores.palettes.createPalette('Kitchen');
    await waitForUploads();

    const otherUser = await signInAsOtherUser();
    await renameScan(id, 'Signed lease');
    await waitForUploads();

    expect(cloud.listKeys().filter((key) => key.includes(otherUser.uid))).toEqual([]);
    expect(phone.stores.backup.getState().otherAccountCount).toBe(2);
  });

  test('an upload in flight sends no further file', async () => {
    const { put } = phone.services.mediaStorage;
    const pendingPut = {};
    put.mockReturnValueOnce(new Promise((resolve) => (pendingPut.resolve = resolve)));
    await backUpScan();

    await signInAsOtherUser();
    pendingPut.resolve();
    await waitForUploads();

    expect(put).toHaveBeenCalledTimes(1);
  });
});

describe('data deletion', () => {
  test("removes the cloud files, also another phone's", async () => {
    await backUpScan('Lease');
    await startPhone();
    await backUpScan('Receipt');

    await phone.stores.deletion.requestDeletion();

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is not delayed by a pending put, and leaves no backup state', async () => {
    phone.services.mediaStorage.put.mockReturnValue(new Promise(() => {}));
    await backUpScan();

    await phone.stores.deletion.requestDeletion();
    await waitForUploads();

    const keys = await phone.services.keyValueStorage.getAllKeys();
    expect(keys.filter((key) => /^(backup|scan):/.test(key))).toEqual([]);
  });

  test('leaves backup usable for the next account', async () => {
    await phone.stores.deletion.requestDeletion();
    await signInAsOtherUser();

    expect((await backUpScan()).syncState).toBe('synced');
  });
});
