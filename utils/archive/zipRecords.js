// The fixed-length records of a ZIP file. Field offsets are those of PKWARE's APPNOTE, section 4.3.
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };

export function assertIntact(condition, message) {
  if (!condition) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, message);
  }
}

export function createFieldReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint32 = (offset) => view.getUint32(offset, true);
  return {
    readUint16: (offset) => view.getUint16(offset, true),
    readUint32,
    readUint64: (offset) => readUint32(offset) + readUint32(offset + 4) * 2 ** 32,
  };
}

/** Returns a field reader for the record with `signature` and `length` at `offset`. */
export async function readZipRecord(reader, offset, { signature, length }) {
  assertIntact(offset + length <= reader.byteCount, `The file ends before offset=${offset}`);
  const fieldReader = createFieldReader(await reader.read(offset, length));
  assertIntact(fieldReader.readUint32(0) === signature, `Wrong signature at offset=${offset}`);
  return fieldReader;
}
