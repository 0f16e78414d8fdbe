import { hasSafePaths } from '../../utils/scans/scanFilePaths.js';
import { validateImportedScan } from '../../utils/scans/validateImportedScan.js';
import { isPaletteRecord } from '../palettes/isPaletteRecord.js';

const PALETTE_PREFIX = 'palette-';

export function getPaletteRecordId(paletteId) {
  return PALETTE_PREFIX + paletteId;
}

export function isPaletteRecordId(recordId) {
  return recordId.startsWith(PALETTE_PREFIX);
}

/** Scans and palettes behind one interface, addressed by the id of their backup record. */
export function createBackupItems({ scans, palettes }) {
  const waitUntilLoaded = () => Promise.all([scans.waitUntilLoaded(), palettes.ensureLoaded()]);

  function listItems() {
    return [
      ...scans.getState().scans.map((scan) => [scan.id, scan]),
      ...palettes.getState().palettes.map((palette) => [getPaletteRecordId(palette.id), palette]),
    ];
  }

  function getItem(recordId) {
    return isPaletteRecordId(recordId)
      ? palettes.getPalette(recordId.slice(PALETTE_PREFIX.length))
      : scans.getScan(recordId);
  }

  /** The record id of an item with `itemId` that is of the same kind as `recordId`. */
  function getSiblingRecordId(recordId, itemId) {
    return isPaletteRecordId(recordId) ? getPaletteRecordId(itemId) : itemId;
  }

  function isValidItem(recordId, value) {
    const isValid = isPaletteRecordId(recordId)
      ? isPaletteRecord(value) && hasSafePaths(value)
      : validateImportedScan(value) === null;
    return isValid && getSiblingRecordId(recordId, value.id) === recordId;
  }

  /** Resolves to null when an existing item is kept. Only a scan stores `syncFields`. */
  function importItem(recordId, item, { syncFields, shouldReplace }) {
    return isPaletteRecordId(recordId)
      ? palettes.importPalette(item, shouldReplace)
      : scans.importScan({ ...item, ...syncFields }, shouldReplace);
  }

  /** Saves `getSyncFields(scan)` without counting it as an edit. Does nothing for a palette. */
  async function updateSyncFields(recordId, getSyncFields) {
    await scans.updateScan(recordId, (scan) => ({
      updatedAt: scan.updatedAt,
      ...getSyncFields(scan),
    }));
  }

  return {
    waitUntilLoaded,
    listItems,
    getItem,
    getSiblingRecordId,
    isValidItem,
    importItem,
    updateSyncFields,
  };
}
