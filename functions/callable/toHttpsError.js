import { HttpsError } from 'firebase-functions/https';
import { ErrorCode } from '../shared/errorCodes.js';

const GRPC_ABORTED = 10;

// The app reads HTTP 429 as the daily quota, so no other code may map to resource-exhausted.
const STATUS_BY_ERROR_CODE = {
  [ErrorCode.QUOTA_EXCEEDED]: 'resource-exhausted',
  [ErrorCode.INVALID_REQUEST]: 'invalid-argument',
  [ErrorCode.TEXT_EMPTY]: 'invalid-argument',
  [ErrorCode.TEXT_TOO_LONG]: 'invalid-argument',
  [ErrorCode.SAME_LANGUAGE]: 'invalid-argument',
  [ErrorCode.EMAIL_INVALID]: 'invalid-argument',
  [ErrorCode.RECEIPT_INVALID]: 'invalid-argument',
  [ErrorCode.UNAUTHENTICATED]: 'unauthenticated',
  [ErrorCode.ACCOUNT_DELETED]: 'unauthenticated',
  [ErrorCode.SIGN_IN_REQUIRED]: 'permission-denied',
  [ErrorCode.RECEIPT_OTHER_ACCOUNT]: 'permission-denied',
  [ErrorCode.DUPLICATE_REQUEST]: 'already-exists',
  [ErrorCode.CANCELLED]: 'cancelled',
  [ErrorCode.TIMEOUT]: 'deadline-exceeded',
  [ErrorCode.MODEL_UNAVAILABLE]: 'unavailable',
  [ErrorCode.MAIL_UNAVAILABLE]: 'unavailable',
  [ErrorCode.STORE_UNAVAILABLE]: 'unavailable',
  [ErrorCode.MODEL_OUTPUT_INVALID]: 'internal',
  [ErrorCode.SERVER_ERROR]: 'internal',
};

function getStatus({ code, cause }) {
  if (cause?.code === GRPC_ABORTED) {
    return 'unavailable';
  }
  return STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
}

export function toHttpsError(serverError) {
  const { code, message, account } = serverError;
  const details = account ? { errorCode: code, account } : { errorCode: code };
  return new HttpsError(getStatus(serverError), message, details);
}
