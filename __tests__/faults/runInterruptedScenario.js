import { AppError } from '../../utils/AppError';
import { getScanFilePaths } from '../../utils/scans/scanFilePaths';
import { createFakeServices } from '../support/createFakeServices';
import { createFaultInjector } from '../support/createFaultInjector';
import { startStores } from '../support/startStores';

/** Longer than the Undo period and the first retries. */
const SETTLE_DURATION_MS = 20_000;
const IMAGE = {
  bytes: Uint8Array.of(1, 2, 3),
  thumbnailBytes: Uint8Array.of(4),
  width: 1,
  height: 1,
};

function createServices() {
  const images = { createJpeg: async () => IMAGE, createJpegWithThumbnail: async () => IMAGE };
  const services = createFakeServices({ images });
  const savedRequestIds = new Set();
  const { setItem } = services.keyValueStorage;
  services.keyValueStorage.setItem = (key, value) => {
    savedRequestIds.add(key.startsWith('scan:') && JSON.parse(value).savedRequestId);
    return setItem(key, value);
  };
  return { services, countSavedResults: () => [...savedRequestIds].filter(Boolean).length };
}

function createScan(stores) {
  return stores.scans.createScan(
    { mode: 'nature', title: 'Draft' },
    { sourceUris: ['file:///photo.jpg'] },
  );
}

async function createArchive() {
  const { services, stores } = await startStores(createServices().services);
  const scans = [await createScan(stores), await createScan(stores)];
  await Promise.all(
    scans.map(({ id }) => stores.scans.updateScan(id, () => ({ status: 'cancelled' }))),
  );
  const { uri } = await stores.archive.exportLibrary({ fileName: 'library.zip' });
  stores.stop();
  return { bytes: services.files.getBytes(uri), scanIds: scans.map((scan) => scan.id) };
}

/** Each records in `acknowledged` what the app confirmed: a scan's id, and its edited title. */
const OPERATIONS = {
  async save({ stores, acknowledged }) {
    acknowledged.set((await createScan(stores)).id, {});
  },
  async edit({ stores, acknowledged, scanId }) {
    const fields = { title: 'Edited', hasCustomTitle: true };
    await stores.scans.updateScan(scanId, () => fields);
    acknowledged.set(scanId, fields);
  },
  async replacePhoto({ stores, scanId }) {
    const imageUris = await stores.scans.storePhotos(scanId, ['file:///photo.jpg']);
    await stores.scans.updateScan(scanId, () => ({ imageUris }));
  },
  async delete({ stores, acknowledged, scanId }) {
    acknowledged.delete(scanId);
    await stores.scans.deleteScans([scanId]);
  },
  async deleteAndUndo({ stores, acknowledged, scanId }) {
    const fields = acknowledged.get(scanId);
    acknowledged.delete(scanId);
    const { undo } = await stores.scans.deleteScans([scanId]);
    await undo();
    acknowledged.set(scanId, fields);
  },
  analyze: ({ stores, scanId }) => stores.analysis.startAnalysis(scanId),
  async import({ services, stores, acknowledged, archive }) {
    await stores.archive.importLibrary(services.files.addCacheFile('library.zip', archive.bytes));
    archive.scanIds.forEach((id) => acknowledged.set(id, acknowledged.get(id) ?? {}));
  },
};

export const OPERATION_NAMES = Object.keys(OPERATIONS);

async function runOperations(operationNames, context) {
  for (const name of operationNames) {
    const scanId = [...context.acknowledged.keys()].at(-1);
    try {
      await OPERATIONS[scanId ? name : 'save']({ ...context, scanId });
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  }
}

async function awaitWithTimers(promise) {
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return promise;
}

/** Runs the operations until `fault` strikes, restarts the app, and lists the broken invariants. */
export async function runInterruptedScenario(operationNames, fault) {
  const archive = await awaitWithTimers(createArchive());
  const { services, countSavedResults } = createServices();
  const injector = createFaultInjector(services, fault);
  const firstRun = await startStores(injector.services);
  const acknowledged = new Map();
  let unexpectedError = null;

  injector.arm();
  runOperations(operationNames, { ...firstRun, acknowledged, archive }).catch(
    (error) => (unexpectedError = error),
  );
  await awaitWithTimers();
  injector.killApp();
  firstRun.stores.stop();

  const { stores } = await awaitWithTimers(startStores(services));
  const { scans } = stores.scans.getState();
  stores.stop();
  const isKept = ([id, fields]) =>
    stores.scans.getScan(id) && (!fields.title || stores.scans.getScan(id).title === fields.title);

  return {
    callCount: injector.state.callCount,
    violations: {
      unexpectedError,
      lostScanCount: [...acknowledged].filter((entry) => !isKept(entry)).length,
      missingFileCount: scans
        .flatMap(getScanFilePaths)
        .filter((path) => !services.files.documents.has(path)).length,
      analyzingCount: scans.filter((scan) => scan.status === 'analyzing').length,
      quotaDifference: services.backend.server.getAccount().usedToday - countSavedResults(),
    },
  };
}
