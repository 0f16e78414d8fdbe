import { parseStoredJson } from './parseStoredJson.js';

/** The parsed values of all keys that start with `keyPrefix`; a corrupt value is null. */
export async function readStoredRecords(keyValueStorage, keyPrefix) {
  const allKeys = await keyValueStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await keyValueStorage.multiGet(keys) : [];
  return entries.map(([, json]) => parseStoredJson(json));
}
