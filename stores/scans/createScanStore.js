import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createScanRecord, recoverInterruptedScan } from '../../utils/scans/scanRecord.js';
import { createScanDeletion } from './createScanDeletion.js';
import { createScanFiles } from './createScanFiles.js';
import { createScanList } from './createScanList.js';
import { createScanLoader } from './createScanLoader.js';
import { createScanRepository } from './createScanRepository.js';

/** The only owner of scan state. Record writes run one at a time, and memory follows storage. */
export function createScanStore({ services }) {
  const { clock, crashReporter, createId, keyValueStorage } = services;
  const list = createScanList();
  const repository = createScanRepository(keyValueStorage);
  const scanFiles = createScanFiles(services);
  const enqueueWrite = createSerialQueue();
  const changeListeners = new Set();
  const emitChange = (change) => changeListeners.forEach((listener) => listener(change));
  const parts = { list, repository, scanFiles, enqueueWrite, emitChange, crashReporter };
  const deletion = createScanDeletion(parts);
  const loader = createScanLoader({ ...parts, deletion });

  async function commitScan(scan, previousScan) {
    await repository.writeRecord(scan);
    if (previousScan) {
      list.replaceScan(scan);
      await scanFiles.removeUnreferencedFiles(previousScan, scan);
    } else {
      list.addScans([scan]);
    }
    emitChange({ type: 'saved', scan });
    return scan;
  }

  /** Stores `sourceUris`, then the record. Pass `id` when files were stored under it beforehand. */
  async function createScan({ id = createId(), ...fields }, { sourceUris = [] } = {}) {
    try {
      const imageFields = await scanFiles.storeScanImages(id, sourceUris);
      const scan = createScanRecord({ id, createdAt: clock.now(), ...imageFields, ...fields });
      return await enqueueWrite(() => commitScan(scan));
    } catch (error) {
      await scanFiles.removeDirectory(id);
      throw error;
    }
  }

  /**
   * Applies the fields that `updater(scan)` returns; null changes nothing. Resolves to null for a
   * missing scan. Bookkeeping that is no edit returns `updatedAt` and `syncState` itself.
   */
  function updateScan(scanId, updater) {
    return enqueueWrite(() => {
      const scan = list.getScan(scanId);
      const changes = scan && updater(scan);
      if (!changes) {
        return scan;
      }
      const updatedAt = Math.max(clock.now(), scan.updatedAt + 1);
      return commitScan({ ...scan, updatedAt, syncState: 'local', ...changes }, scan);
    });
  }

  /** Shows `changes` that storage refused. They last until the next launch or saved update. */
  function updateScanInMemory(scanId, changes) {
    const scan = list.getScan(scanId);
    if (scan) {
      list.replaceScan({ ...scan, ...changes });
    }
  }

  /**
   * Saves a record from an archive or a backup, whose files are already in place. An existing scan
   * is replaced only if `shouldReplace(existingScan)`. A deleted scan comes back only after its
   * purge, so call `purgeDeletedScans` before writing the files.
   */
  async function importScan(record, shouldReplace) {
    await loader.waitUntilLoaded();
    return enqueueWrite(() => {
      const existingScan = list.getScan(record.id);
      const keepsExistingScan = existingScan && !shouldReplace(existingScan);
      if (keepsExistingScan || deletion.isPurgePending(record.id)) {
        return null;
      }
      // `createdAt` is part of the storage key, so it never changes.
      const { createdAt } = existingScan ?? record;
      return commitScan(recoverInterruptedScan({ ...record, createdAt }), existingScan);
    });
  }

  /** `listener({ type: 'saved' | 'deleted', scan })` gets each change without a search for it. */
  function subscribeToChanges(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  }

  function reset() {
    loader.cancelLoading();
    deletion.cancelPurges();
    return enqueueWrite(list.clearScans);
  }

  return {
    ...list.store,
    getScan: list.getScan,
    createScan,
    updateScan,
    updateScanInMemory,
    importScan,
    subscribeToChanges,
    storeFile: scanFiles.storeFile,
    storeImage: scanFiles.storeImage,
    storePhotos: scanFiles.storePhotos,
    deleteScans: deletion.deleteScans,
    purgeDeletedScans: deletion.purgeDeletedScans,
    addPurgeHandler: deletion.addPurgeHandler,
    waitUntilLoaded: loader.waitUntilLoaded,
    load: loader.loadRecentScans,
    start: loader.loadRemainingScans,
    stop: deletion.cancelPurges,
    reset,
  };
}
