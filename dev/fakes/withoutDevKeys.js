const DEV_KEY_PREFIX = 'dev:';

/** Hides the keys of the control panel and the fakes, so that the app's data deletion keeps them. */
export function withoutDevKeys(keyValueStorage) {
  async function getAllKeys() {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => !key.startsWith(DEV_KEY_PREFIX));
  }

  return { ...keyValueStorage, getAllKeys };
}
