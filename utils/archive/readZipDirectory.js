// fflate reads a ZIP file either whole or as a stream that guesses where stored entries end.
// This reads the central directory instead, which allows one entry at a time in memory.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';
import { assertArchiveSize } from './archiveFormat.js';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;
const METHOD_STORED = 0;

function createFieldReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    readUint16: (offset) => view.getUint16(offset, true),
    readUint32: (offset) => view.getUint32(offset, true),
  };
}

function assertIntact(condition, message) {
  if (!condition) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, message);
  }
}

async function assertZipSignature(reader) {
  const bytes = await reader.read(0, LOCAL_HEADER.length);
  if (bytes.length < 4 || createFieldReader(bytes).readUint32(0) !== LOCAL_HEADER.signature) {
    throw new AppError(ErrorCode.ARCHIVE_FOREIGN, 'The file has no ZIP signature');
  }
}

async function readEndRecord(reader) {
  const tailLength = Math.min(reader.byteCount, END_RECORD.length + MAX_COMMENT_BYTES);
  const { readUint16, readUint32 } = createFieldReader(
    await reader.read(reader.byteCount - tailLength, tailLength),
  );
  let offset = tailLength - END_RECORD.length;
  while (offset >= 0 && readUint32(offset) !== END_RECORD.signature) {
    offset -= 1;
  }
  assertIntact(offset >= 0, 'The end of central directory record is missing');
  return {
    entryCount: readUint16(offset + 10),
    directoryLength: readUint32(offset + 12),
    directoryOffset: readUint32(offset + 16),
  };
}

function parseEntries(bytes, entryCount) {
  const { readUint16, readUint32 } = createFieldReader(bytes);
  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + CENTRAL_HEADER.length;
    assertIntact(
      nameOffset <= bytes.length && readUint32(offset) === CENTRAL_HEADER.signature,
      `No central header at offset=${offset}`,
    );
    const nameEnd = nameOffset + readUint16(offset + 28);
    entries.push({
      // Windows PowerShell writes backslashes.
      name: strFromU8(bytes.subarray(nameOffset, nameEnd)).replaceAll('\\', '/'),
      method: readUint16(offset + 10),
      crc: readUint32(offset + 16),
      storedLength: readUint32(offset + 20),
      byteCount: readUint32(offset + 24),
      headerOffset: readUint32(offset + 42),
    });
    offset = nameEnd + readUint16(offset + 30) + readUint16(offset + 32);
  }
  return entries;
}

/** Lists the entries of the ZIP file behind `reader`, a `{ byteCount, read(offset, length) }`. */
export async function readZipDirectory(reader) {
  await assertZipSignature(reader);
  assertArchiveSize({ totalBytes: reader.byteCount });
  const { entryCount, directoryLength, directoryOffset } = await readEndRecord(reader);
  assertArchiveSize({ entryCount });
  assertIntact(directoryLength <= MAX_DIRECTORY_BYTES, `directoryLength=${directoryLength}`);

  const entries = parseEntries(await reader.read(directoryOffset, directoryLength), entryCount);
  let totalBytes = 0;
  for (const { byteCount, storedLength } of entries) {
    totalBytes += byteCount;
    assertArchiveSize({ totalBytes, entryBytes: Math.max(byteCount, storedLength) });
  }
  return entries;
}

/** fflate exposes its CRC-32 only through an entry stream. */
function computeCrc(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateEntry(storedBytes, byteCount) {
  try {
    // A fixed output buffer keeps an entry that lies about its size from growing.
    return inflateSync(storedBytes, { out: new Uint8Array(byteCount) });
  } catch (error) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'The entry does not inflate', { cause: error });
  }
}

export async function readZipEntry(reader, { method, crc, storedLength, byteCount, headerOffset }) {
  const header = await reader.read(headerOffset, LOCAL_HEADER.length);
  assertIntact(header.length === LOCAL_HEADER.length, `No local header at offset=${headerOffset}`);
  const { readUint16 } = createFieldReader(header);
  const dataOffset = headerOffset + LOCAL_HEADER.length + readUint16(26) + readUint16(28);

  const storedBytes = await reader.read(dataOffset, storedLength);
  const bytes = method === METHOD_STORED ? storedBytes : inflateEntry(storedBytes, byteCount);
  assertIntact(computeCrc(bytes) === crc, `CRC mismatch in the entry at offset=${headerOffset}`);
  return bytes;
}
