// fflate reads a ZIP file either whole or as a stream that guesses where stored entries end.
// This reads the central directory instead, which allows one entry at a time in memory.
import { strFromU8 } from 'fflate';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';
import { assertArchiveSize } from './archiveFormat.js';
import { assertIntact, createFieldReader, LOCAL_HEADER, readZipRecord } from './zipRecords.js';

const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;

async function assertZipSignature(reader) {
  const bytes = await reader.read(0, LOCAL_HEADER.length);
  if (bytes.length < 4 || createFieldReader(bytes).readUint32(0) !== LOCAL_HEADER.signature) {
    throw new AppError(ErrorCode.ARCHIVE_FOREIGN, 'The file has no ZIP signature');
  }
}

async function readZip64EndRecord(reader, offset) {
  const { readUint64 } = await readZipRecord(reader, offset, ZIP64_END_RECORD);
  return {
    entryCount: readUint64(32),
    directoryLength: readUint64(40),
    directoryOffset: readUint64(48),
  };
}

/** Streaming ZIP tools use ZIP64 also for a small archive. */
async function readEndRecord(reader) {
  const tailLength = Math.min(reader.byteCount, END_RECORD.length + MAX_COMMENT_BYTES);
  const { readUint16, readUint32, readUint64 } = createFieldReader(
    await reader.read(reader.byteCount - tailLength, tailLength),
  );
  let offset = tailLength - END_RECORD.length;
  while (offset >= 0 && readUint32(offset) !== END_RECORD.signature) {
    offset -= 1;
  }
  assertIntact(offset >= 0, 'The end of central directory record is missing');
  const locatorOffset = offset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && readUint32(locatorOffset) === ZIP64_LOCATOR.signature) {
    return readZip64EndRecord(reader, readUint64(locatorOffset + 8));
  }
  return {
    entryCount: readUint16(offset + 10),
    directoryLength: readUint32(offset + 12),
    directoryOffset: readUint32(offset + 16),
  };
}

/** Replaces each ZIP64_MARKER in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(values, extraFieldBytes) {
  const { readUint16, readUint64 } = createFieldReader(extraFieldBytes);
  let offset = 0;
  while (offset + 4 <= extraFieldBytes.length && readUint16(offset) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint16(offset + 2);
  }
  offset += 4;
  return values.map((value) => {
    if (value !== ZIP64_MARKER) {
      return value;
    }
    const valueOffset = offset;
    offset += 8;
    assertIntact(offset <= extraFieldBytes.length, 'The ZIP64 extra field lacks a value');
    return readUint64(valueOffset);
  });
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
    const extraFieldEnd = nameEnd + readUint16(offset + 30);
    const [byteCount, storedLength, headerOffset] = resolveZip64Values(
      [readUint32(offset + 24), readUint32(offset + 20), readUint32(offset + 42)],
      bytes.subarray(nameEnd, extraFieldEnd),
    );
    entries.push({
      // Windows PowerShell writes backslashes.
      name: strFromU8(bytes.subarray(nameOffset, nameEnd)).replaceAll('\\', '/'),
      isEncrypted: (readUint16(offset + 8) & ENCRYPTED_FLAG) !== 0,
      method: readUint16(offset + 10),
      crc: readUint32(offset + 16),
      storedLength,
      byteCount,
      headerOffset,
    });
    offset = extraFieldEnd + readUint16(offset + 32);
  }
  return entries;
}

/** Lists the entries of the ZIP file behind `reader`, a `{ byteCount, read(offset, length) }`. */
export async function readZipDirectory(reader) {
  await assertZipSignature(reader);
  assertArchiveSize({ totalBytes: reader.byteCount });
  const { entryCount, directoryLength, directoryOffset } = await readEndRecord(reader);
  assertArchiveSize({ entryCount });
  assertIntact(directoryOffset <= reader.byteCount, `directoryOffset=${directoryOffset}`);
  assertIntact(directoryLength <= MAX_DIRECTORY_BYTES, `directoryLength=${directoryLength}`);

  const entries = parseEntries(await reader.read(directoryOffset, directoryLength), entryCount);
  let totalBytes = 0;
  for (const { byteCount, storedLength } of entries) {
    totalBytes += byteCount;
    assertArchiveSize({ totalBytes, entryBytes: Math.max(byteCount, storedLength) });
  }
  return entries;
}
