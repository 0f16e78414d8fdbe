import { MODE_IDS } from '../../constants/modes.js';
import { FORMAT_VERSION, ScanStatus } from '../../constants/scans.js';
import { MAX_TITLE_CHARACTERS } from '../../functions/shared/limits.js';
import { truncateText } from '../truncateText.js';

const STATUSES = Object.values(ScanStatus);

export function createScanTitle(text) {
  return truncateText(text, MAX_TITLE_CHARACTERS);
}

export function createScanRecord({ title, createdAt, ...fields }) {
  return {
    formatVersion: FORMAT_VERSION,
    userId: null,
    title: createScanTitle(title),
    hasCustomTitle: false,
    createdAt,
    updatedAt: createdAt,
    favorite: false,
    status: ScanStatus.DRAFT,
    errorCode: null,
    imageUris: [],
    thumbnailUri: null,
    cloudKeys: [],
    syncState: 'local',
    result: null,
    ...fields,
  };
}

/** Whether `value` has the fields that lists and the Result frame read. */
export function isScanRecord(value) {
  return (
    value?.formatVersion === FORMAT_VERSION &&
    typeof value.id === 'string' &&
    typeof value.title === 'string' &&
    Number.isSafeInteger(value.createdAt) &&
    Number.isSafeInteger(value.updatedAt) &&
    MODE_IDS.includes(value.mode) &&
    STATUSES.includes(value.status) &&
    Array.isArray(value.imageUris)
  );
}

/** A record that enters memory has no request in flight, so it cannot be `analyzing`. */
export function recoverInterruptedScan(scan) {
  if (scan.status !== ScanStatus.ANALYZING) {
    return scan;
  }
  return { ...scan, status: scan.result ? ScanStatus.DONE : ScanStatus.DRAFT };
}
