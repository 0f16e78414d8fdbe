import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ErrorCode } from '../functions/shared/errorCodes.js';
import { AppError } from '../utils/AppError.js';
import { rethrowStorageError } from './rethrowStorageError';

/** Both systems refuse writes a little before the free space reaches zero. */
const MIN_FREE_BYTES = 1024 * 1024;
const OWN_CACHE_DIRECTORY_NAME = 'Kenlet';
/** Where this adapter and the Expo modules leave files. The rest of the cache holds fonts. */
const CACHE_DIRECTORY_NAMES = [
  OWN_CACHE_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function getDocumentFile(path) {
  return new File(Paths.document, path);
}

/** Returns a Directory if `path` names one, otherwise a File. */
function getDocumentEntry(path) {
  const directory = new Directory(Paths.document, path);
  return directory.exists ? directory : getDocumentFile(path);
}

function assertExists(entry) {
  if (!entry.exists) {
    throw new AppError(ErrorCode.FILE_MISSING, 'The file does not exist');
  }
}

function removeEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Runs `write`. The free space is checked first, because iOS localizes its error messages. */
async function runWrite(byteCount, write) {
  if (Paths.availableDiskSpace < byteCount + MIN_FREE_BYTES) {
    throw new AppError(ErrorCode.STORAGE_FULL, `No free storage for byteCount=${byteCount}`);
  }
  try {
    return await write();
  } catch (error) {
    return rethrowStorageError(error);
  }
}

/** A directory of its own lets two files have the same name, which a share sheet shows. */
function createCacheFile(fileName) {
  const file = new File(Paths.cache, OWN_CACHE_DIRECTORY_NAME, randomUUID(), fileName);
  file.create({ intermediates: true });
  return file;
}

/** `File.write` is not atomic, so the bytes reach `path` only through a move. */
async function writeFile(path, bytes) {
  const temporaryUri = new File(Paths.cache, OWN_CACHE_DIRECTORY_NAME, randomUUID()).uri;
  try {
    await runWrite(bytes.length, async () => {
      const temporaryFile = new File(temporaryUri);
      temporaryFile.create({ intermediates: true });
      temporaryFile.write(bytes);
      await moveFile(temporaryFile, path);
    });
  } finally {
    removeEntry(new File(temporaryUri));
  }
}

async function readUri(uri) {
  const file = new File(uri);
  assertExists(file);
  return file.bytes();
}

async function getFileSize(path) {
  const file = getDocumentFile(path);
  return file.exists ? file.size : null;
}

function listFilePaths(directoryPath) {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) {
    return [];
  }
  return directory.list().flatMap((entry) => {
    const entryPath = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(entryPath) : [entryPath];
  });
}

async function moveFile(file, toPath) {
  const destination = getDocumentFile(toPath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(destination, { overwrite: true });
}

/** Moves a file or directory, and replaces what is at `toPath`. */
async function movePath(fromPath, toPath) {
  const source = getDocumentEntry(fromPath);
  assertExists(source);
  if (source instanceof File) {
    await moveFile(source, toPath);
    return;
  }
  removeEntry(getDocumentEntry(toPath));
  for (const path of listFilePaths(fromPath)) {
    await moveFile(getDocumentFile(path), toPath + path.slice(fromPath.length));
  }
  source.delete();
}

function writeCacheFile(fileName, bytes) {
  return runWrite(bytes.length, () => {
    const file = createCacheFile(fileName);
    file.write(bytes);
    return file.uri;
  });
}

async function createCacheFileWriter(fileName) {
  const file = await runWrite(0, () => createCacheFile(fileName));
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => runWrite(bytes.length, () => handle.writeBytes(bytes)),
    async close() {
      handle.close();
      return file.uri;
    },
  };
}

async function createUriReader(uri) {
  const file = new File(uri);
  assertExists(file);
  const byteCount = file.size;
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, byteCount - offset)));
    },
    close: async () => handle.close(),
  };
}

async function clearCache() {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    removeEntry(new Directory(Paths.cache, directoryName));
  }
}

/**
 * A `path` is relative to the document directory, whose location changes across iOS updates.
 * A `uri` is absolute and names a temporary file.
 */
export function createFiles() {
  return {
    writeFile,
    readFile: (path) => readUri(getDocumentFile(path).uri),
    getFileSize,
    getFileUri: (path) => getDocumentFile(path).uri,
    listFiles: async (directoryPath) => listFilePaths(directoryPath),
    movePath,
    removePath: async (path) => removeEntry(getDocumentEntry(path)),
    writeCacheFile,
    createCacheFileWriter,
    readUri,
    createUriReader,
    removeUri: async (uri) => removeEntry(new File(uri)),
    clearCache,
  };
}
