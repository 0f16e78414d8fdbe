import { createStore, del, entries, set } from 'idb-keyval';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { rethrowStorageError } from '../../../services/rethrowStorageError';
import { AppError } from '../../../utils/AppError.js';

/** Fails to load as an image or a PDF, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

function createMissingFileError(cause) {
  return new AppError(ErrorCode.FILE_MISSING, 'The file does not exist', { cause });
}

async function readBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** The document directory: blobs in IndexedDB, mirrored in a Map because getFileUri is synchronous. */
async function createDocumentFiles() {
  const database = createStore('kenlet-files', 'files');
  const blobsByPath = new Map(await entries(database));
  const urisByBlob = new WeakMap();

  /** `path` itself if it names a file, otherwise the files below it. */
  function findPaths(path) {
    return [...blobsByPath.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  async function saveBlob(path, blob) {
    await set(path, blob, database).catch(rethrowStorageError);
    blobsByPath.set(path, blob);
  }

  async function removeFile(path) {
    blobsByPath.delete(path);
    await del(path, database);
  }

  async function removePath(path) {
    await Promise.all(findPaths(path).map(removeFile));
  }

  return {
    writeFile: (path, bytes) => saveBlob(path, new Blob([bytes])),
    async readFile(path) {
      if (!blobsByPath.has(path)) {
        throw createMissingFileError();
      }
      return readBytes(blobsByPath.get(path));
    },
    getFileSize: async (path) => blobsByPath.get(path)?.size ?? null,
    getFileUri(path) {
      const blob = blobsByPath.get(path);
      if (blob && !urisByBlob.has(blob)) {
        urisByBlob.set(blob, URL.createObjectURL(blob));
      }
      return urisByBlob.get(blob) ?? MISSING_FILE_URI;
    },
    listFiles: async (directoryPath) => findPaths(directoryPath),
    async movePath(fromPath, toPath) {
      const sourcePaths = findPaths(fromPath);
      if (sourcePaths.length === 0) {
        throw createMissingFileError();
      }
      await removePath(toPath);
      for (const path of sourcePaths) {
        await saveBlob(toPath + path.slice(fromPath.length), blobsByPath.get(path));
        await removeFile(path);
      }
    },
    removePath,
  };
}

/** The cache: object URLs, which a reload discards. */
function createCacheFiles() {
  const fileNamesByUri = new Map();

  function createCacheUri(fileName, chunks) {
    const uri = URL.createObjectURL(new Blob(chunks));
    fileNamesByUri.set(uri, fileName);
    return uri;
  }

  async function fetchBlob(uri) {
    if (uri === MISSING_FILE_URI) {
      throw createMissingFileError();
    }
    try {
      return await (await fetch(uri)).blob();
    } catch (error) {
      throw createMissingFileError(error);
    }
  }

  async function removeUri(uri) {
    fileNamesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  return {
    writeCacheFile: async (fileName, bytes) => createCacheUri(fileName, [bytes]),
    async createCacheFileWriter(fileName) {
      const chunks = [];
      return {
        async write(bytes) {
          chunks.push(new Blob([bytes]));
        },
        close: async () => createCacheUri(fileName, chunks),
      };
    },
    readUri: async (uri) => readBytes(await fetchBlob(uri)),
    async createUriReader(uri) {
      const blob = await fetchBlob(uri);
      return {
        byteCount: blob.size,
        read: (offset, length) => readBytes(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    removeUri,
    async clearCache() {
      await Promise.all([...fileNamesByUri.keys()].map(removeUri));
    },
    /** Not part of the `files` service: an object URL has no name, and a download needs one. */
    getCacheFileName: (uri) => fileNamesByUri.get(uri),
  };
}

export async function createBrowserFiles() {
  return { ...(await createDocumentFiles()), ...createCacheFiles() };
}
