import AsyncStorage from '@react-native-async-storage/async-storage';
import { rethrowStorageError } from './rethrowStorageError';

/** Firebase keeps its users in the same storage. Data deletion removes every listed key. */
const FIREBASE_KEY_PREFIX = 'firebase:';

export function createKeyValueStorage() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(rethrowStorageError),
    removeItem: (key) => AsyncStorage.removeItem(key).catch(rethrowStorageError),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => !key.startsWith(FIREBASE_KEY_PREFIX));
    },
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    async multiRemove(keys) {
      // Android rejects an empty key list.
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys).catch(rethrowStorageError);
      }
    },
  };
}
