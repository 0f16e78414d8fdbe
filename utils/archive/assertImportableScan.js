import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';
import { countDueCards } from '../flashcards/schedule.js';
import { getScanSearchText, getScanShareText, getScanSubtitle } from '../results/describeScan.js';
import { getScanDirectory, getScanFilePaths } from '../scans/scanFilePaths.js';
import { isScanRecord } from '../scans/scanRecord.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const FILE_NAME_PATTERN = /^[\w-]+\.\w+$/;

function isInScanDirectory(path, scanId) {
  const prefix = `${getScanDirectory(scanId)}/`;
  return (
    typeof path === 'string' &&
    path.startsWith(prefix) &&
    FILE_NAME_PATTERN.test(path.slice(prefix.length))
  );
}

/** Runs what lists and search run on every scan, so that a malformed result cannot break them. */
function assertDescribable(scan) {
  const returnKey = (key) => key;
  try {
    getScanSubtitle(scan, returnKey);
    getScanShareText(scan, returnKey);
    getScanSearchText(scan);
    countDueCards(scan, 0);
  } catch (error) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, `Malformed result of mode=${scan.mode}`, {
      cause: error,
    });
  }
}

/** Checks a record from outside the app. Its id becomes a directory name and a storage key. */
export function assertImportableScan(scan) {
  if (!isScanRecord(scan)) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, 'A scan record lacks a required field');
  }
  if (
    !UUID_PATTERN.test(scan.id) ||
    !getScanFilePaths(scan).every((path) => isInScanDirectory(path, scan.id))
  ) {
    throw new AppError(ErrorCode.ARCHIVE_UNSAFE_PATH, 'A scan names a path outside its directory');
  }
  assertDescribable(scan);
}
