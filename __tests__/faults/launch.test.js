import { createStores } from '../../stores/createStores';
import { createDraft } from '../stores/analysis/analysisTestApp';
import { seedPalette } from '../support/colors';
import { createFakeServices } from '../support/createFakeServices';
import { seedScan } from '../support/seedScan';
import { advanceTimers } from '../support/startStores';

/** More than the scans that load before the first screen. */
const SCAN_COUNT = 25;
const RETRY_DURATION_MS = 10_000;
const READ_ERROR = new Error('SQLiteDiskIOException');

let services;
let storage;
let stores;
let oldestScan;

async function launchApp() {
  await stores.load();
  stores.start();
  await advanceTimers();
}

/** One unreadable row also rejects the `multiGet` that includes it. */
function rejectReadsOfScan(scanId) {
  const { getItem, multiGet } = storage;
  const isUnreadable = (key) => key.includes(scanId);
  storage.getItem = (key) => (isUnreadable(key) ? Promise.reject(READ_ERROR) : getItem(key));
  storage.multiGet = (keys) =>
    keys.some(isUnreadable) ? Promise.reject(READ_ERROR) : multiGet(keys);
}

async function launchWithFailedKeyListing() {
  const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(READ_ERROR);
  await launchApp();
  getAllKeys.mockRestore();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  storage = services.keyValueStorage;
  oldestScan = await seedScan(services);
  for (let index = 1; index < SCAN_COUNT; index += 1) {
    await seedScan(services);
  }
  stores = createStores(services);
});

afterEach(() => stores.stop());

test('loads every scan when the settings cannot be read', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(READ_ERROR);

  await launchApp();

  expect(stores.scans.getState().scans).toHaveLength(SCAN_COUNT);
});

test('skips only the record whose read rejects', async () => {
  rejectReadsOfScan(oldestScan.id);

  await launchApp();

  expect(stores.scans.getState()).toMatchObject({ isLoaded: true, unreadableCount: 1 });
  expect(stores.scans.getState().scans).toHaveLength(SCAN_COUNT - 1);
});

describe('after getAllKeys rejects at launch', () => {
  test('loads every scan on a retry', async () => {
    await launchWithFailedKeyListing();

    await advanceTimers(RETRY_DURATION_MS);

    expect(stores.scans.getState().scans).toHaveLength(SCAN_COUNT);
  });

  test('loads the palettes on a retry', async () => {
    await seedPalette(services, 'Kitchen');
    await launchWithFailedKeyListing();

    await advanceTimers(RETRY_DURATION_MS);

    expect(stores.palettes.getState().palettes).toHaveLength(1);
  });

  test('analyzes a waiting draft on a retry', async () => {
    const { id } = await seedScan(services, { status: 'draft' });
    await launchWithFailedKeyListing();

    await advanceTimers(RETRY_DURATION_MS);

    expect(stores.scans.getScan(id).status).toBe('done');
  });

  test('analyzes a new scan before the library is loaded', async () => {
    await launchWithFailedKeyListing();
    const scanId = await createDraft({ services, stores });

    stores.analysis.startAnalysis(scanId);
    await advanceTimers();

    expect(stores.scans.getScan(scanId).status).toBe('done');
  });
});

test('exports palettes that are not loaded yet', async () => {
  await seedPalette(services, 'Kitchen');
  await stores.load();
  await stores.scans.start();

  const summary = stores.archive.exportLibrary({ fileName: 'library.zip' });
  await advanceTimers(RETRY_DURATION_MS);

  expect((await summary).paletteCount).toBe(1);
});
