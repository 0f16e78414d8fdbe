import { ErrorCode } from '../functions/shared/errorCodes.js';
import { AppError } from '../utils/AppError.js';

/** The native modules have no error code for a full disk. iOS localizes all but the last number. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left|SQLITE_FULL|disk is full|out of space|enough space|QuotaExceeded|Code=640/i;

/** Throws `error`, as an AppError with the code STORAGE_FULL if it reports a full disk. */
export function rethrowStorageError(error) {
  if (STORAGE_FULL_PATTERN.test(`${error.name} ${error.message}`)) {
    throw new AppError(ErrorCode.STORAGE_FULL, 'The device has no free storage', { cause: error });
  }
  throw error;
}
