import { isSameBarcode } from '../../utils/barcode/barcodeFormats.js';
import { createBarcodeScanFields } from '../../utils/barcode/createBarcodeScanFields.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';

/** Selector for the scan store: the collected scans, newest first. */
export function selectCollectedScans({ scans }) {
  return scans.filter((scan) => scan.collection);
}

/**
 * The list of continuous scanning. Each distinct code is an ordinary scan with a
 * `collection: { count, lastScannedAt }`, so it is saved at once and survives a restart.
 */
export function createBarcodeCollection({ services, scans }) {
  const enqueueChange = createSerialQueue();

  async function readCollectedScans() {
    await scans.waitUntilLoaded();
    return selectCollectedScans(scans.getState());
  }

  /** Counts `barcode` once more and resolves to its scan. */
  function addBarcode(barcode) {
    const lastScannedAt = services.clock.now();
    return enqueueChange(async () => {
      const collectedScans = await readCollectedScans();
      const scan = collectedScans.find(({ result }) => isSameBarcode(result, barcode));
      if (!scan) {
        const collection = { count: 1, lastScannedAt };
        return scans.createScan({ ...createBarcodeScanFields(barcode), collection });
      }
      return scans.updateScan(scan.id, ({ collection }) => ({
        collection: { count: collection.count + 1, lastScannedAt },
      }));
    });
  }

  /** Adds `difference` to the count of a collected scan. The count stays at 1 or more. */
  function changeCount(scanId, difference) {
    return scans.updateScan(
      scanId,
      ({ collection }) =>
        collection && {
          collection: { ...collection, count: Math.max(1, collection.count + difference) },
        },
    );
  }

  function clearCollection() {
    return enqueueChange(async () => {
      for (const scan of await readCollectedScans()) {
        await scans.updateScan(scan.id, () => ({ collection: null }));
      }
    });
  }

  return { addBarcode, changeCount, clearCollection };
}
