import { Zip, ZipPassThrough } from 'fflate';
import { assertArchiveSize } from '../../utils/archive/archiveFormat.js';
import { createTaskPacer } from '../../utils/createTaskPacer.js';

/**
 * Streams `entries`, each a `{ name, readBytes() }`, into a cache file and resolves to its URI. An
 * entry whose bytes are null is left out. Nothing is compressed: JPEG and PDF already are.
 */
export async function writeZipFile({ files, fileName, entries, onProgress, signal }) {
  assertArchiveSize({ entryCount: entries.length });
  const writer = await files.createCacheFileWriter(fileName);
  const reportProgress = createTaskPacer({ totalCount: entries.length, onProgress, signal });
  const pendingChunks = [];
  let totalBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      totalBytes += chunk.length;
      assertArchiveSize({ totalBytes });
      await writer.write(chunk);
    }
  }

  try {
    for (const [index, { name, readBytes }] of entries.entries()) {
      await reportProgress(index);
      const bytes = await readBytes();
      if (bytes) {
        const stream = new ZipPassThrough(name);
        zip.add(stream);
        stream.push(bytes, true);
        await flushChunks();
      }
    }
    zip.end();
    await flushChunks();
  } catch (error) {
    await files.removeUri(await writer.close());
    throw error;
  }
  return writer.close();
}
