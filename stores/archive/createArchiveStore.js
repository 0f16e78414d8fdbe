import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { exportArchive } from './exportArchive.js';
import { importArchive, STAGING_DIRECTORY } from './importArchive.js';

/** Export and import, one at a time. Both take `onProgress({ completedCount, totalCount })` and `signal`. */
export function createArchiveStore(parts) {
  const { files } = parts.services;
  const enqueue = createSerialQueue();
  let lastExportUri = null;

  /** Only the latest export stays in the cache, since each is as large as the library. */
  function exportLibrary(options) {
    return enqueue(async () => {
      if (lastExportUri) {
        await files.removeUri(lastExportUri);
      }
      const summary = await exportArchive(parts, options);
      lastExportUri = summary.uri;
      return summary;
    });
  }

  return {
    exportLibrary,
    importLibrary: (uri, options = {}) => enqueue(() => importArchive(parts, uri, options)),
    start: () => enqueue(() => files.removePath(STAGING_DIRECTORY)),
    // Waits for a running import, so that it brings nothing back after a data deletion.
    reset: () => enqueue(() => {}),
  };
}
