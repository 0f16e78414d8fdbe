import { ScanStatus } from '../../constants/scans.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';

/** The analysis never ran, so it can be tried later as it is. */
const POSTPONING_ERROR_CODES = [
  ErrorCode.NETWORK_UNAVAILABLE,
  ErrorCode.UNAUTHENTICATED,
  ErrorCode.IDENTITY_UNAVAILABLE,
  ErrorCode.QUOTA_EXCEEDED,
  ErrorCode.RATE_LIMITED,
];

/** The fields of `scan` that change when its analysis ends with `errorCode`. The result stays. */
export function getFailureChanges(scan, errorCode) {
  if (errorCode === ErrorCode.CANCELLED) {
    return { status: ScanStatus.CANCELLED, errorCode };
  }
  if (!POSTPONING_ERROR_CODES.includes(errorCode)) {
    return { status: ScanStatus.FAILED, errorCode };
  }
  // A re-analysis is never queued: it would later replace edits without asking.
  return { status: scan.result ? ScanStatus.DONE : ScanStatus.DRAFT, errorCode };
}
