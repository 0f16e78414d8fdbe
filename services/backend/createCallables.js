import { httpsCallable } from 'firebase/functions';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { throwConvertedError } from './convertFirebaseError.js';
import { isIdentityRejection } from './createIdentities.js';

const AUTHENTICATED_CALLABLE_NAMES = [
  'getOrCreateAccount',
  'analyze',
  'translate',
  'decodeVin',
  'cancelAnalysis',
  'issueEmailCode',
  'verifyEmailCode',
  'verifyPurchase',
  'requestDeletion',
];

async function sendRequest(client, name, data) {
  const response = await httpsCallable(client.functions, name)(data).catch(throwConvertedError);
  return response.data;
}

/** Returns one method `(data, { uid })` per Cloud Function. With `uid`, it runs only as that user. */
export function createCallables({ identities, anonymousClient }) {
  async function callAsUser(uid, name, data, { shouldRefreshToken = false } = {}) {
    const client = await identities.getAuthorizedClient(uid, { shouldRefreshToken });
    try {
      return await sendRequest(client, name, data);
    } catch (error) {
      if (!isIdentityRejection(error)) {
        throw error;
      }
      // The token may only be stale. A rejected token means that the function did no work.
      if (error.code === ErrorCode.UNAUTHENTICATED && !shouldRefreshToken) {
        return callAsUser(uid, name, data, { shouldRefreshToken: true });
      }
      await identities.signOutUser(uid);
      throw new AppError(ErrorCode.IDENTITY_UNAVAILABLE, `name=${name} rejected the user`, {
        cause: error,
      });
    }
  }

  async function callAsActiveUser(name, data) {
    const user = await identities.getUser();
    try {
      return await callAsUser(user.uid, name, data);
    } catch (error) {
      if (!user.isAnonymous || error.code !== ErrorCode.IDENTITY_UNAVAILABLE) {
        throw error;
      }
      const replacementUser = await identities.getUser();
      return callAsUser(replacementUser.uid, name, data);
    }
  }

  function createCallable(name) {
    return (data, { uid } = {}) =>
      uid ? callAsUser(uid, name, data) : callAsActiveUser(name, data);
  }

  return {
    ...Object.fromEntries(AUTHENTICATED_CALLABLE_NAMES.map((name) => [name, createCallable(name)])),
    getDeletionStatus: (data) => sendRequest(anonymousClient, 'getDeletionStatus', data),
  };
}
