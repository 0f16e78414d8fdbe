import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { countDueCards } from '../flashcards/schedule.js';
import { getScanSearchText, getScanShareText, getScanSubtitle } from '../results/describeScan.js';
import { hasSafePaths } from './scanFilePaths.js';
import { isScanRecord } from './scanRecord.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Runs what lists and search run on every scan, so that a malformed result cannot break them. */
function isDescribable(scan) {
  const returnKey = (key) => key;
  try {
    getScanSubtitle(scan, returnKey);
    getScanShareText(scan, returnKey);
    getScanSearchText(scan);
    countDueCards(scan, 0);
    return true;
  } catch {
    return false;
  }
}

/** Returns the ErrorCode that refuses a record from an archive or a backup, or null. */
export function validateImportedScan(scan) {
  if (!isScanRecord(scan)) {
    return ErrorCode.ARCHIVE_DAMAGED;
  }
  // The id becomes a directory name and a storage key.
  if (!UUID_PATTERN.test(scan.id) || !hasSafePaths(scan)) {
    return ErrorCode.ARCHIVE_UNSAFE_PATH;
  }
  return isDescribable(scan) ? null : ErrorCode.ARCHIVE_DAMAGED;
}
