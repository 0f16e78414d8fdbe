import { getAdminAuth } from '../firebaseAdmin.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { ServerError } from './ServerError.js';

const ERROR_CODE_BY_AUTH_CODE = {
  'auth/user-not-found': ErrorCode.ACCOUNT_DELETED,
  'auth/user-disabled': ErrorCode.ACCOUNT_DELETED,
  'auth/id-token-revoked': ErrorCode.UNAUTHENTICATED,
  'auth/id-token-expired': ErrorCode.UNAUTHENTICATED,
  'auth/argument-error': ErrorCode.UNAUTHENTICATED,
};

async function verifyIdToken(rawToken) {
  // The callable protocol still accepts the token of a deleted, disabled or revoked user.
  const checkRevoked = true;
  try {
    return await getAdminAuth().verifyIdToken(rawToken, checkRevoked);
  } catch (error) {
    const errorCode = ERROR_CODE_BY_AUTH_CODE[error.code] ?? ErrorCode.SERVER_ERROR;
    throw new ServerError(errorCode, `verifyIdToken failed with ${error.code}`, { cause: error });
  }
}

/** Returns the identity behind a callable's `request.auth`, or throws a ServerError. */
export async function authenticateCaller(auth) {
  if (!auth) {
    throw new ServerError(ErrorCode.UNAUTHENTICATED, 'The request has no ID token');
  }
  const token = await verifyIdToken(auth.rawToken);
  return {
    uid: token.uid,
    email: token.email ?? null,
    isEmailVerified: token.email_verified === true,
    isAnonymous: token.firebase.sign_in_provider === 'anonymous',
  };
}
