import { getDocumentAsync } from 'expo-document-picker';
import { rethrowStorageError } from './rethrowStorageError';

export function createFilePicker() {
  return {
    async pickFile({ mimeTypes }) {
      // Only a copy in the cache can be read at an offset on both platforms.
      const options = { type: mimeTypes, copyToCacheDirectory: true, base64: false };
      const result = await getDocumentAsync(options).catch(rethrowStorageError);
      return result.canceled ? null : result.assets[0].uri;
    },
  };
}
