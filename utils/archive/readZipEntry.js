import { inflateSync } from 'fflate';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';
import { computeCrc32 } from './computeCrc32.js';
import { assertIntact, LOCAL_HEADER, readZipRecord } from './zipRecords.js';

const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

function inflateEntry(storedBytes, byteCount) {
  try {
    // A fixed output buffer keeps an entry that lies about its size from growing.
    return inflateSync(storedBytes, { out: new Uint8Array(byteCount) });
  } catch (error) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'The entry does not inflate', { cause: error });
  }
}

/** Returns the content of `entry`, which comes from readZipDirectory, after checking its CRC. */
export async function readZipEntry(reader, entry) {
  const { isEncrypted, method, crc, storedLength, byteCount, headerOffset } = entry;
  if (isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(method)) {
    throw new AppError(ErrorCode.ARCHIVE_FOREIGN, `isEncrypted=${isEncrypted}, method=${method}`);
  }
  const { readUint16 } = await readZipRecord(reader, headerOffset, LOCAL_HEADER);
  const dataOffset = headerOffset + LOCAL_HEADER.length + readUint16(26) + readUint16(28);

  const storedBytes = await reader.read(dataOffset, storedLength);
  const bytes = method === METHOD_STORED ? storedBytes : inflateEntry(storedBytes, byteCount);
  assertIntact(computeCrc32(bytes) === crc, `CRC mismatch in the entry at offset=${headerOffset}`);
  return bytes;
}
