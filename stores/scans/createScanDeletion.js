import { UNDO_TIMEOUT_MS } from '../../constants/scans.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { recoverInterruptedScan } from '../../utils/scans/scanRecord.js';

/** Outlasts the Undo toast, so that a tap in its last moment still restores the scan. */
const PURGE_DELAY_MS = UNDO_TIMEOUT_MS + 2000;

/** Deletion in two steps: a stored mark that Undo removes, then the purge of record and files. */
export function createScanDeletion({
  list,
  repository,
  scanFiles,
  enqueueWrite,
  emitChange,
  crashReporter,
}) {
  const deletedScansById = new Map();
  const purgeTimers = new Set();
  const purgeHandlers = [];

  async function markDeleted(scan) {
    try {
      await repository.markDeleted(scan);
    } catch (error) {
      // Deleting is how a user frees space, so it goes on without the mark.
      if (error.code !== ErrorCode.STORAGE_FULL) {
        throw error;
      }
    }
  }

  async function purgeScan(scan) {
    for (const handlePurge of purgeHandlers) {
      await handlePurge(scan);
    }
    // The mark goes last, so that the next launch finishes an interrupted purge.
    await repository.removeRecord(scan);
    await scanFiles.removeDirectory(scan.id);
    await repository.unmarkDeleted(scan);
    deletedScansById.delete(scan.id);
  }

  /** Purges `scanIds`, or every deleted scan, without waiting for Undo to expire. */
  function purgeDeletedScans(scanIds = [...deletedScansById.keys()]) {
    return enqueueWrite(async () => {
      for (const scanId of scanIds.filter((id) => deletedScansById.has(id))) {
        await purgeScan(deletedScansById.get(scanId));
      }
    });
  }

  function restoreScans(scanIds) {
    return enqueueWrite(async () => {
      const scans = scanIds.map((scanId) => deletedScansById.get(scanId)).filter(Boolean);
      for (const scan of scans) {
        await repository.unmarkDeleted(scan);
        deletedScansById.delete(scan.id);
      }
      list.addScans(scans.map(recoverInterruptedScan));
      scans.forEach((scan) => emitChange({ type: 'saved', scan: list.getScan(scan.id) }));
    });
  }

  async function deleteScans(scanIds) {
    await enqueueWrite(async () => {
      const scans = scanIds.map(list.getScan).filter(Boolean);
      for (const scan of scans) {
        await markDeleted(scan);
      }
      scans.forEach((scan) => deletedScansById.set(scan.id, scan));
      list.removeScans(scanIds);
      scans.forEach((scan) => emitChange({ type: 'deleted', scan }));
    });

    const timer = setTimeout(() => {
      purgeTimers.delete(timer);
      purgeDeletedScans(scanIds).catch(crashReporter.reportError);
    }, PURGE_DELAY_MS);
    purgeTimers.add(timer);

    function undo() {
      clearTimeout(timer);
      purgeTimers.delete(timer);
      return restoreScans(scanIds);
    }
    return { undo };
  }

  async function resumeDeletions(deletedKeys) {
    const scans = await repository.readDeletedRecords(deletedKeys);
    scans.forEach((scan) => deletedScansById.set(scan.id, scan));
    await purgeDeletedScans(scans.map((scan) => scan.id));
  }

  function cancelPurges() {
    purgeTimers.forEach((timer) => clearTimeout(timer));
    purgeTimers.clear();
    deletedScansById.clear();
  }

  return {
    deleteScans,
    purgeDeletedScans,
    resumeDeletions,
    cancelPurges,
    isPurgePending: (scanId) => deletedScansById.has(scanId),
    /** `handler(scan)` is awaited before each purge; `scan` may hold only `id` and `createdAt`. */
    addPurgeHandler: (handler) => purgeHandlers.push(handler),
  };
}
