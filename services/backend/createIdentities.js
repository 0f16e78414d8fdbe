import { onAuthStateChanged, signInAnonymously, signOut } from 'firebase/auth';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { convertFirebaseError, throwConvertedError } from './convertFirebaseError.js';

export function isIdentityRejection(error) {
  return error.code === ErrorCode.UNAUTHENTICATED || error.code === ErrorCode.ACCOUNT_DELETED;
}

/**
 * Holds the account on `accountClient` and the anonymous user on `anonymousClient`, so that signing
 * out returns to the same anonymous user and its own quota.
 */
export function createIdentities({ accountClient, anonymousClient }) {
  const clients = [accountClient, anonymousClient];
  const enqueueAnonymousSignIn = createSerialQueue();

  function waitUntilReady() {
    return Promise.all(clients.map((client) => client.auth.authStateReady()));
  }

  function findClient(uid) {
    return clients.find((client) => client.auth.currentUser?.uid === uid);
  }

  function findActiveUser() {
    const user = accountClient.auth.currentUser ?? anonymousClient.auth.currentUser;
    if (!user) {
      return null;
    }
    const { uid, email, isAnonymous, emailVerified } = user;
    return { uid, email, isAnonymous, isEmailVerified: emailVerified };
  }

  async function getUser() {
    await waitUntilReady();
    if (!findActiveUser()) {
      // signInAnonymously reuses the current anonymous user, so queued calls create only one.
      await enqueueAnonymousSignIn(() => signInAnonymously(anonymousClient.auth)).catch(
        throwConvertedError,
      );
    }
    return findActiveUser();
  }

  function subscribeToUser(listener) {
    let isSubscribed = true;
    async function notifyListener() {
      await waitUntilReady();
      if (isSubscribed) {
        listener(findActiveUser());
      }
    }
    const unsubscribers = clients.map((client) => onAuthStateChanged(client.auth, notifyListener));
    return () => {
      isSubscribed = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  async function signOutUser(uid) {
    await waitUntilReady();
    const client = findClient(uid);
    if (client) {
      await signOut(client.auth);
    }
  }

  /**
   * Returns the client that holds `uid`, with a current ID token. The Functions SDK would otherwise
   * send the request without one. A refresh that fails in transit keeps the identity.
   */
  async function getAuthorizedClient(uid, { shouldRefreshToken = false } = {}) {
    await waitUntilReady();
    const client = findClient(uid);
    if (!client) {
      throw new AppError(ErrorCode.IDENTITY_UNAVAILABLE, 'The requested uid is not signed in');
    }
    try {
      await client.auth.currentUser.getIdToken(shouldRefreshToken);
      return client;
    } catch (cause) {
      if (!isIdentityRejection(convertFirebaseError(cause))) {
        throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'ID token refresh failed', { cause });
      }
      await signOutUser(uid);
      throw new AppError(ErrorCode.IDENTITY_UNAVAILABLE, 'Auth rejected the user', { cause });
    }
  }

  return { getUser, subscribeToUser, signOutUser, getAuthorizedClient };
}
