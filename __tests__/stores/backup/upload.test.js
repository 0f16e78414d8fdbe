import { PREMIUM_DURATION_MS } from '../../support/createFakeBackend';
import { createFakeCloud, saveScan, waitForUploads } from '../../support/createFakeCloud';
import { restartStores } from '../../support/startStores';
import { backUpScan, signInAsOtherUser, startPhone } from './backupTestPhone';

let cloud;
let phone;

const getScan = (scanId) => phone.stores.scans.getScan(scanId);
const renameScan = (scanId, title) => phone.stores.scans.updateScan(scanId, () => ({ title }));

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  phone = await startPhone(cloud);
});

describe('a new scan', () => {
  test('is synced, with its owner and the keys of its record and files', async () => {
    const scan = await backUpScan(phone);

    expect(scan).toMatchObject({ syncState: 'synced', userId: phone.stores.account.getUser().uid });
    expect([...scan.cloudKeys].sort()).toEqual(cloud.listKeys());
  });

  test('has keys that derive from uid, scan id and revision', async () => {
    const { userId, id } = await backUpScan(phone);

    const keyPrefix = expect.stringMatching(`^users/${userId}/${id}/1/`);
    expect(cloud.listKeys()).toEqual([keyPrefix, keyPrefix, keyPrefix]);
  });

  test('keeps its updatedAt', async () => {
    const scan = await backUpScan(phone);

    expect(scan.updatedAt).toBe(scan.createdAt);
  });

  test('is uploading while put is pending', async () => {
    phone.services.mediaStorage.put.mockReturnValue(new Promise(() => {}));

    expect((await backUpScan(phone)).syncState).toBe('uploading');
  });

  test.each([
    ['the toggle is off', { backupEnabled: false }],
    ['the plan is free', { plan: 'free' }],
  ])('is not uploaded when %s', async (_description, accountFields) => {
    phone = await startPhone(cloud, accountFields);

    await backUpScan(phone);

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is not uploaded when the cached Premium has expired', async () => {
    phone.services.clock.advanceTime(PREMIUM_DURATION_MS);

    await backUpScan(phone);

    expect(cloud.listKeys()).toEqual([]);
  });

  test('is uploaded once the toggle is turned on', async () => {
    phone = await startPhone(cloud, { backupEnabled: false });
    const { id } = await backUpScan(phone);

    await phone.stores.backup.setBackupEnabled(true);
    await waitForUploads();

    expect(getScan(id).syncState).toBe('synced');
  });

  test('is uploaded on reconnect', async () => {
    phone.services.connectivity.setOnline(false);
    const { id } = await backUpScan(phone);

    phone.services.connectivity.setOnline(true);
    await waitForUploads();

    expect(getScan(id).syncState).toBe('synced');
  });
});

describe('an edit', () => {
  test('commits the next revision and removes the replaced keys', async () => {
    const { id } = await backUpScan(phone);

    await renameScan(id, 'Signed lease');
    await waitForUploads();

    expect(cloud.listRecords()).toMatchObject([{ id, revision: 2 }]);
    expect(cloud.listKeys()).toEqual(cloud.listReferencedKeys());
  });

  test('does not upload unchanged files again', async () => {
    const { id } = await backUpScan(phone);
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

    expect((await backUpScan(phone)).syncState).toBe('error');

    expect(cloud.listRecords()).toEqual([]);
  });

  test('is retried after 2, 4 and 8 seconds', async () => {
    const attemptTimes = [];
    phone.services.mediaStorage.put.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('Unavailable');
    });
    await backUpScan(phone);

    await jest.advanceTimersByTimeAsync(14_000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  test('is retried after a restart', async () => {
    phone.services.mediaStorage.put.mockRejectedValueOnce(new Error('Unavailable'));
    const { id } = await backUpScan(phone);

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

describe('after a change of account', () => {
  test("the first account's scans and palettes are not uploaded", async () => {
    const { id } = await backUpScan(phone);
    await phone.stores.palettes.createPalette('Kitchen');
    await waitForUploads();

    const otherUser = await signInAsOtherUser(phone);
    await renameScan(id, 'Signed lease');
    await waitForUploads();

    expect(cloud.listKeys().filter((key) => key.includes(otherUser.uid))).toEqual([]);
    expect(phone.stores.backup.getState().otherAccountCount).toBe(2);
  });

  test('an upload in flight sends no further file', async () => {
    const { put } = phone.services.mediaStorage;
    const pendingPut = {};
    put.mockReturnValueOnce(new Promise((resolve) => (pendingPut.resolve = resolve)));
    await backUpScan(phone);

    await signInAsOtherUser(phone);
    pendingPut.resolve();
    await waitForUploads();

    expect(put).toHaveBeenCalledTimes(1);
  });
});
