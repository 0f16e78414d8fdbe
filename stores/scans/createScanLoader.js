import { recoverInterruptedScan } from '../../utils/scans/scanRecord.js';

const RECENT_SCAN_COUNT = 20;
/** Stays below the 999 variables that one SQLite query takes on Android. */
const BATCH_SCAN_COUNT = 900;

/** Loads the newest scans before Home shows, and the others in batches afterwards. */
export function createScanLoader({ list, repository, deletion, enqueueWrite }) {
  let remainingKeys = [];
  let deletedKeys = [];
  let hasListedKeys = false;

  function loadBatch(scanCount) {
    return enqueueWrite(async () => {
      const keys = remainingKeys.splice(0, scanCount);
      const scans = await repository.readRecords(keys);
      list.addScans(scans.map(recoverInterruptedScan));
      list.store.setState((state) => ({
        unreadableCount: state.unreadableCount + keys.length - scans.length,
        isLoaded: remainingKeys.length === 0,
      }));
    });
  }

  async function loadRecentScans() {
    ({ liveKeys: remainingKeys, deletedKeys } = await repository.listRecordKeys());
    hasListedKeys = true;
    await loadBatch(RECENT_SCAN_COUNT);
  }

  async function loadRemainingScans() {
    if (!hasListedKeys) {
      await loadRecentScans();
    }
    while (remainingKeys.length > 0) {
      await loadBatch(BATCH_SCAN_COUNT);
    }
    await deletion.resumeDeletions(deletedKeys.splice(0));
  }

  function waitUntilLoaded() {
    return new Promise((resolve) => {
      const resolveIfLoaded = ({ isLoaded }) => {
        if (isLoaded) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = list.store.subscribe(resolveIfLoaded);
      resolveIfLoaded(list.store.getState());
    });
  }

  function cancelLoading() {
    remainingKeys = [];
  }

  return { loadRecentScans, loadRemainingScans, waitUntilLoaded, cancelLoading };
}
