import { createStore } from 'zustand/vanilla';
import { FORMAT_VERSION } from '../../constants/scans.js';
import { MAX_PALETTE_NAME_CHARACTERS } from '../../functions/shared/limits.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { truncateText } from '../../utils/truncateText.js';
import { readStoredRecords } from '../readStoredRecords.js';
import { createColorActions } from './createColorActions.js';
import { isPaletteRecord } from './isPaletteRecord.js';

const KEY_PREFIX = 'palette:';

/** One key per palette. A palette holds its own copy of each color, so it outlives the scan. */
export function createPaletteStore({ services }) {
  const { clock, createId, keyValueStorage } = services;
  const store = createStore(() => ({ palettes: [], isLoaded: false }));
  const enqueueWrite = createSerialQueue();

  const getPalette = (paletteId) => store.getState().palettes.find(({ id }) => id === paletteId);
  const getOtherPalettes = (paletteId) =>
    store.getState().palettes.filter(({ id }) => id !== paletteId);

  function setPalettes(palettes) {
    palettes.sort((first, second) => second.createdAt - first.createdAt);
    store.setState({ palettes });
  }

  async function commitPalette(fields) {
    const palette = { ...fields, name: truncateText(fields.name, MAX_PALETTE_NAME_CHARACTERS) };
    await keyValueStorage.setItem(KEY_PREFIX + palette.id, JSON.stringify(palette));
    setPalettes([palette, ...getOtherPalettes(palette.id)]);
    return palette;
  }

  async function loadPalettes() {
    if (!store.getState().isLoaded) {
      const records = await readStoredRecords(keyValueStorage, KEY_PREFIX);
      setPalettes(records.filter(isPaletteRecord));
      store.setState({ isLoaded: true });
    }
  }

  const ensureLoaded = () => enqueueWrite(loadPalettes);

  function createPalette(name, colors = []) {
    const createdAt = clock.now();
    const fields = { id: createId(), name, createdAt, updatedAt: createdAt, colors };
    return enqueueWrite(() => commitPalette({ formatVersion: FORMAT_VERSION, ...fields }));
  }

  /** Applies the fields that `updater(palette)` returns. Resolves to null for a missing palette. */
  function updatePalette(paletteId, updater) {
    return enqueueWrite(() => {
      const palette = getPalette(paletteId);
      if (!palette) {
        return null;
      }
      const updatedAt = Math.max(clock.now(), palette.updatedAt + 1);
      return commitPalette({ ...palette, updatedAt, ...updater(palette) });
    });
  }

  /** Saves `record`; an existing palette is replaced only if `shouldReplace(existingPalette)`. */
  function importPalette(record, shouldReplace) {
    return enqueueWrite(async () => {
      await loadPalettes();
      const existingPalette = getPalette(record.id);
      return existingPalette && !shouldReplace(existingPalette) ? null : commitPalette(record);
    });
  }

  /** Resolves to `{ undo }`. */
  function deletePalette(paletteId) {
    return enqueueWrite(async () => {
      const palette = getPalette(paletteId);
      await keyValueStorage.removeItem(KEY_PREFIX + paletteId);
      setPalettes(getOtherPalettes(paletteId));
      return { undo: () => palette && importPalette(palette, () => false) };
    });
  }

  const reset = () => enqueueWrite(() => setPalettes([]));

  return {
    ...store,
    start: ensureLoaded,
    ensureLoaded,
    reset,
    getPalette,
    createPalette,
    updatePalette,
    importPalette,
    deletePalette,
    ...createColorActions({ createId, updatePalette }),
  };
}
