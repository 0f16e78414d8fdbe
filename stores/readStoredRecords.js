import { parseStoredJson } from './parseStoredJson.js';

/** One unreadable row rejects a whole `multiGet`, so a rejected batch is read key by key. */
async function readBatch(keyValueStorage, keys) {
  try {
    const entries = await keyValueStorage.multiGet(keys);
    return entries.map(([, json]) => json);
  } catch {
    const outcomes = await Promise.allSettled(keys.map((key) => keyValueStorage.getItem(key)));
    return outcomes.map((outcome) => outcome.value ?? null);
  }
}

/** The parsed values of `keys`. A missing, corrupt or unreadable value is left out. */
export async function readStoredValues(keyValueStorage, keys) {
  const jsonValues = keys.length > 0 ? await readBatch(keyValueStorage, keys) : [];
  return jsonValues.map(parseStoredJson).filter(Boolean);
}

/** The readable values of all keys that start with `keyPrefix`. */
export async function readStoredRecords(keyValueStorage, keyPrefix) {
  const allKeys = await keyValueStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
  return readStoredValues(keyValueStorage, keys);
}
