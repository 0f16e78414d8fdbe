import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

const CACHE_URI = 'file:///cache/';

/** The files service in memory. `documents` maps relative paths, and `cache` URIs, to bytes. */
export function createFakeFiles({
  documentUri = 'file:///documents/',
  documents = new Map(),
} = {}) {
  const cache = new Map();
  let cacheFileCount = 0;

  const findPaths = (path) =>
    [...documents.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  function getBytes(uri) {
    const bytes = uri.startsWith(documentUri)
      ? documents.get(uri.slice(documentUri.length))
      : cache.get(uri);
    if (!bytes) {
      throw new AppError(ErrorCode.FILE_MISSING, `No file at uri=${uri}`);
    }
    return bytes;
  }

  function addCacheFile(fileName, bytes) {
    cacheFileCount += 1;
    const uri = `${CACHE_URI}${cacheFileCount}/${fileName}`;
    cache.set(uri, bytes);
    return uri;
  }

  async function movePath(fromPath, toPath) {
    for (const path of findPaths(fromPath)) {
      documents.set(toPath + path.slice(fromPath.length), documents.get(path));
      documents.delete(path);
    }
  }

  async function createCacheFileWriter(fileName) {
    const chunks = [];
    return {
      write: async (bytes) => void chunks.push(bytes.slice()),
      close: async () => addCacheFile(fileName, new Uint8Array(Buffer.concat(chunks))),
    };
  }

  async function createUriReader(uri) {
    const bytes = getBytes(uri);
    return {
      byteCount: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => {},
    };
  }

  return {
    documents,
    cache,
    getBytes,
    addCacheFile,
    movePath,
    createCacheFileWriter,
    createUriReader,
    writeFile: async (path, bytes) => void documents.set(path, bytes),
    readFile: async (path) => getBytes(documentUri + path),
    getFileSize: async (path) => documents.get(path)?.length ?? null,
    getFileUri: (path) => documentUri + path,
    listFiles: async (directoryPath) => findPaths(directoryPath),
    removePath: async (path) => findPaths(path).forEach((key) => documents.delete(key)),
    writeCacheFile: async (fileName, bytes) => addCacheFile(fileName, bytes),
    readUri: async (uri) => getBytes(uri),
    removeUri: async (uri) => void cache.delete(uri),
    clearCache: async () => cache.clear(),
  };
}
