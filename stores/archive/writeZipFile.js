import { Zip } from 'fflate';
import { assertArchiveSize } from '../../utils/archive/archiveFormat.js';
import { computeCrc32 } from '../../utils/archive/computeCrc32.js';
import { createTaskPacer } from '../../utils/createTaskPacer.js';

/** A ZipInputFile of fflate, which installs its `ondata`, with a checksum computed here. */
function addStoredEntry(zip, filename, bytes) {
  const entry = { filename, compression: 0, size: bytes.length, crc: computeCrc32(bytes) };
  zip.add(entry);
  entry.ondata(null, bytes, true);
}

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
        addStoredEntry(zip, name, bytes);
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
