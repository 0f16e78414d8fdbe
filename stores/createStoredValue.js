import { parseStoredJson } from './parseStoredJson.js';

/** One JSON value under `key`. `read` resolves with null when the value is missing or corrupt. */
export function createStoredValue(keyValueStorage, key) {
  return {
    read: async () => parseStoredJson(await keyValueStorage.getItem(key)),
    write: (value) => keyValueStorage.setItem(key, JSON.stringify(value)),
    remove: () => keyValueStorage.removeItem(key),
  };
}
