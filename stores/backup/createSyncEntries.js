import { readStoredRecords } from '../readStoredRecords.js';

const KEY_PREFIX = 'backup:';

/**
 * What this phone knows about the backup of one item. Comparing the entries with the items gives
 * the queue, which therefore survives a restart.
 *
 * @typedef {object} SyncEntry
 * @property {string} recordId
 * @property {string} uid The item's owner.
 * @property {number | null} updatedAt That of the backed-up version; null during an upload.
 * @property {number | null} syncedAt
 * @property {string[]} fileNames The files of every version that this phone has written or read.
 * @property {string[]} staleFileNames Files that no revision can list any more.
 * @property {{ id: string, updatedAt: number } | null} upload The unfinished upload.
 * @property {boolean} isDeleted The item is gone and its tombstone is not yet written.
 */
const NEW_ENTRY = {
  updatedAt: null,
  syncedAt: null,
  fileNames: [],
  staleFileNames: [],
  upload: null,
  isDeleted: false,
};

function mergeNames(firstNames, secondNames) {
  return [...new Set([...firstNames, ...secondNames])];
}

export function createSyncEntries({ clock, keyValueStorage }) {
  const entriesById = new Map();
  let loading;

  const getEntry = (recordId) => entriesById.get(recordId);

  async function readEntries() {
    const entries = await readStoredRecords(keyValueStorage, KEY_PREFIX);
    entries.forEach((entry) => entriesById.set(entry.recordId, entry));
  }

  function load() {
    loading ??= readEntries().catch((error) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  /** Changes the entry in memory at once, so that concurrent updates cannot drop each other. */
  function updateEntry(recordId, changes) {
    const entry = { ...NEW_ENTRY, ...getEntry(recordId), ...changes, recordId };
    entriesById.set(recordId, entry);
    return keyValueStorage.setItem(KEY_PREFIX + recordId, JSON.stringify(entry));
  }

  /** Records `fileNames` as this phone's to remove later, and the item as not backed up. */
  function markPending(recordId, { fileNames, ...changes }) {
    const knownFileNames = mergeNames(getEntry(recordId)?.fileNames ?? [], fileNames);
    return updateEntry(recordId, { ...changes, fileNames: knownFileNames, updatedAt: null });
  }

  /** Records that the server's current revision lists `fileNames` and holds version `updatedAt`. */
  function markSynced(recordId, { uid, fileNames, updatedAt }) {
    const entry = getEntry(recordId) ?? NEW_ENTRY;
    const replacedFileNames = entry.fileNames.filter((fileName) => !fileNames.includes(fileName));
    return updateEntry(recordId, {
      uid,
      updatedAt,
      syncedAt: clock.now(),
      fileNames,
      staleFileNames: mergeNames(entry.staleFileNames, replacedFileNames),
      upload: null,
    });
  }

  async function removeEntry(recordId) {
    await keyValueStorage.removeItem(KEY_PREFIX + recordId);
    entriesById.delete(recordId);
  }

  return {
    load,
    getEntry,
    updateEntry,
    markPending,
    markSynced,
    removeEntry,
    listEntries: (uid) => [...entriesById.values()].filter((entry) => entry.uid === uid),
    clearMemory: () => entriesById.clear(),
  };
}
