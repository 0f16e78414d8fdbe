import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

const ERROR_CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': ErrorCode.NETWORK_UNAVAILABLE,
  'auth/timeout': ErrorCode.NETWORK_UNAVAILABLE,
  'auth/too-many-requests': ErrorCode.RATE_LIMITED,
  'auth/invalid-email': ErrorCode.EMAIL_INVALID,
  'auth/email-already-in-use': ErrorCode.EMAIL_IN_USE,
  'auth/invalid-credential': ErrorCode.CREDENTIALS_INVALID,
  'auth/user-not-found': ErrorCode.CREDENTIALS_INVALID,
  'auth/wrong-password': ErrorCode.CREDENTIALS_INVALID,
  'auth/weak-password': ErrorCode.PASSWORD_TOO_WEAK,
  'auth/password-does-not-meet-requirements': ErrorCode.PASSWORD_TOO_WEAK,
  'auth/requires-recent-login': ErrorCode.SIGN_IN_REQUIRED,
  'auth/user-disabled': ErrorCode.ACCOUNT_DELETED,
  'auth/user-token-expired': ErrorCode.UNAUTHENTICATED,
  'auth/invalid-user-token': ErrorCode.UNAUTHENTICATED,
  'auth/invalid-refresh-token': ErrorCode.UNAUTHENTICATED,
  'functions/deadline-exceeded': ErrorCode.TIMEOUT,
  'functions/invalid-argument': ErrorCode.INVALID_REQUEST,
  'functions/unauthenticated': ErrorCode.UNAUTHENTICATED,
  // A 429 without `details.errorCode` comes from the infrastructure, not from the daily quota.
  'functions/resource-exhausted': ErrorCode.RATE_LIMITED,
  // Firestore's codes have no prefix. The rules deny the app's own writes only without Premium.
  'permission-denied': ErrorCode.PREMIUM_REQUIRED,
  unauthenticated: ErrorCode.UNAUTHENTICATED,
  unavailable: ErrorCode.NETWORK_UNAVAILABLE,
  // firestore/lite reports a failed fetch with this code.
  unknown: ErrorCode.NETWORK_UNAVAILABLE,
};

/** The SDK reports a transport failure as `functions/internal` with HTTP status 0 in the message. */
function isTransportFailure(error) {
  return error.code === 'functions/internal' && error.message.endsWith('[0]');
}

function findErrorCode(error) {
  if (isTransportFailure(error)) {
    return ErrorCode.NETWORK_UNAVAILABLE;
  }
  return (
    error.details?.errorCode ?? ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? ErrorCode.SERVER_ERROR
  );
}

/** Converts a Firebase SDK error to an AppError. Returns any other error unchanged. */
export function convertFirebaseError(error) {
  if (error.name !== 'FirebaseError') {
    return error;
  }
  return new AppError(findErrorCode(error), `Firebase request failed with code=${error.code}`, {
    cause: error,
    account: error.details?.account,
  });
}

export function throwConvertedError(error) {
  throw convertFirebaseError(error);
}
