// An archive is a ZIP file with these entries:
//   kenlet.json         { app, formatVersion, palettes, recordEntryNames, missingFilePaths }
//   records/<n>.json    an array of scan records, as stored
//   scans/<id>/<file>   each file at the path that its record names
import { FORMAT_VERSION } from '../../constants/scans.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';

export const MANIFEST_NAME = 'kenlet.json';
export const ZIP_MIME_TYPE = 'application/zip';
export const SCANS_PER_RECORD_ENTRY = 50;

/** The limits of ZIP without its 64-bit extension. */
const MAX_ENTRY_COUNT = 65_000;
const MAX_ARCHIVE_BYTES = 4_000_000_000;
/** An entry is held in memory whole. A PDF of 30 pages of 5 MB stays below this. */
const MAX_ENTRY_BYTES = 200_000_000;
const APP_NAME = 'kenlet';

export function createManifest(fields) {
  return { app: APP_NAME, formatVersion: FORMAT_VERSION, ...fields };
}

export function assertManifest(manifest) {
  if (manifest?.app !== APP_NAME) {
    throw new AppError(ErrorCode.ARCHIVE_FOREIGN, `${MANIFEST_NAME} does not name app=${APP_NAME}`);
  }
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new AppError(ErrorCode.ARCHIVE_NEWER_VERSION, `formatVersion=${manifest.formatVersion}`);
  }
  if (
    ![manifest.palettes, manifest.recordEntryNames, manifest.missingFilePaths].every(Array.isArray)
  ) {
    throw new AppError(ErrorCode.ARCHIVE_DAMAGED, `${MANIFEST_NAME} lacks one of its lists`);
  }
}

export function assertArchiveSize({ entryCount = 0, totalBytes = 0, entryBytes = 0 }) {
  if (
    entryCount > MAX_ENTRY_COUNT ||
    totalBytes > MAX_ARCHIVE_BYTES ||
    entryBytes > MAX_ENTRY_BYTES
  ) {
    throw new AppError(
      ErrorCode.ARCHIVE_TOO_LARGE,
      `entryCount=${entryCount}, totalBytes=${totalBytes}, entryBytes=${entryBytes}`,
    );
  }
}
