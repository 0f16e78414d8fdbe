import AsyncStorage from '@react-native-async-storage/async-storage';
import { rethrowStorageError } from './rethrowStorageError';

export function createKeyValueStorage() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value).catch(rethrowStorageError),
    removeItem: (key) => AsyncStorage.removeItem(key).catch(rethrowStorageError),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    async multiRemove(keys) {
      // Android rejects an empty key list.
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys).catch(rethrowStorageError);
      }
    },
  };
}
