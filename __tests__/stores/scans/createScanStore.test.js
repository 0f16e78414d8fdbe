import { createStores } from '../../../stores/createStores';
import { AppError } from '../../../utils/AppError';
import { createFakeServices } from '../../support/createFakeServices';
import { createPhotoUri, seedScan } from '../../support/seedScan';
import { restartStores, startStores } from '../../support/startStores';

beforeEach(() => jest.useFakeTimers());

async function startWithScan(fields) {
  const services = createFakeServices();
  const scan = await seedScan(services, fields);
  return { ...(await startStores(services)), scan };
}

describe('createScan', () => {
  test('stores the photo under a path relative to the document directory', async () => {
    const { services, scan } = await startWithScan();

    expect(scan.imageUris[0]).toMatch(new RegExp(`^scans/${scan.id}/[\\w-]+\\.jpg$`));
    expect(await services.files.getFileSize(scan.imageUris[0])).toBeGreaterThan(0);
  });

  test('cuts the title to 80 characters', async () => {
    const { scan } = await startWithScan({ title: 'x'.repeat(200) });

    expect(scan.title).toHaveLength(80);
  });

  test('leaves no file when the record cannot be written', async () => {
    const { services, stores } = await startStores();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new AppError('STORAGE_FULL'));

    const creation = stores.scans.createScan(
      { mode: 'food', title: 'Soup' },
      { sourceUris: [createPhotoUri(services)] },
    );

    await expect(creation).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect(services.files.documents.size).toBe(0);
  });
});

describe('updateScan', () => {
  test('applies parallel updates in order', async () => {
    const { stores, scan } = await startWithScan();

    await Promise.all([
      stores.scans.updateScan(scan.id, () => ({ title: 'Renamed' })),
      stores.scans.updateScan(scan.id, () => ({ favorite: true })),
    ]);

    expect(stores.scans.getScan(scan.id)).toMatchObject({ title: 'Renamed', favorite: true });
  });

  test('does not restore a deleted scan', async () => {
    const { stores, scan } = await startWithScan();
    await stores.scans.deleteScans([scan.id]);

    await stores.scans.updateScan(scan.id, () => ({ title: 'Late reply' }));

    expect(stores.scans.getState().scans).toEqual([]);
  });

  test('removes a file that the scan no longer references', async () => {
    const { services, stores, scan } = await startWithScan();

    await stores.scans.updateScan(scan.id, () => ({ imageUris: [] }));

    expect([...services.files.documents.keys()]).toEqual([scan.thumbnailUri]);
  });

  test('refuses a record that Android could not read back', async () => {
    const { stores, scan } = await startWithScan();

    const update = stores.scans.updateScan(scan.id, () => ({
      result: { text: 'x'.repeat(700_000) },
    }));

    await expect(update).rejects.toMatchObject({ code: 'RECORD_TOO_LARGE' });
  });
});

describe('deleteScans', () => {
  test('restores the scan on undo', async () => {
    const { stores, scan } = await startWithScan();
    const { undo } = await stores.scans.deleteScans([scan.id]);

    await undo();

    expect(stores.scans.getScan(scan.id)).toEqual(scan);
  });

  test('keeps the files while Undo is offered', async () => {
    const { services, stores, scan } = await startWithScan();

    await stores.scans.deleteScans([scan.id]);
    await jest.advanceTimersByTimeAsync(6000);

    expect(services.files.documents.size).toBe(2);
  });

  test('removes the files after Undo expires', async () => {
    const { services, stores, scan } = await startWithScan();

    await stores.scans.deleteScans([scan.id]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(services.files.documents.size).toBe(0);
  });

  test('finishes at the next launch', async () => {
    const app = await startWithScan();
    await app.stores.scans.deleteScans([app.scan.id]);

    const { services, stores } = await restartStores(app);

    expect(stores.scans.getState().scans).toEqual([]);
    expect(services.files.documents.size).toBe(0);
  });

  test('frees space on a full disk', async () => {
    const { services, stores, scan } = await startWithScan();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new AppError('STORAGE_FULL'));

    await stores.scans.deleteScans([scan.id]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(services.files.documents.size).toBe(0);
  });
});

describe('importScan', () => {
  test('does not add a scan whose purge is pending', async () => {
    const { stores, scan } = await startWithScan();
    await stores.scans.deleteScans([scan.id]);

    await stores.scans.importScan(scan, () => true);

    expect(stores.scans.getState().scans).toEqual([]);
  });
});

describe('loading', () => {
  test('reads only the newest scans before the first screen', async () => {
    const services = createFakeServices();
    for (let index = 0; index < 60; index += 1) {
      await seedScan(services, { title: `Scan ${index}` });
    }
    const stores = createStores(services);

    await stores.load();

    const { scans } = stores.scans.getState();
    expect(scans.length).toBeLessThanOrEqual(50);
    expect(scans[0].title).toBe('Scan 59');
  });

  test('keeps, skips and counts an unreadable record', async () => {
    const services = createFakeServices();
    await seedScan(services);
    await services.keyValueStorage.setItem('scan:000000000000001:broken', '{"id":');

    const { stores } = await startStores(services);

    expect(stores.scans.getState()).toMatchObject({
      scans: [expect.anything()],
      unreadableCount: 1,
    });
    expect(await services.keyValueStorage.getItem('scan:000000000000001:broken')).toBe('{"id":');
  });
});
