import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';

import { throwConvertedError } from './convertFirebaseError.js';
import { createBackupRecords } from './createBackupRecords.js';
import { createCallables } from './createCallables.js';
import { createFirebaseClient } from './createFirebaseClient.js';
import { createIdentities } from './createIdentities.js';

/** The emulators speak plain HTTP, and a `demo-` project has no production resources. */
function assertEncryptedTransport({ projectId, functionsOrigin }, emulator) {
  if (emulator && !projectId.startsWith('demo-')) {
    throw new Error(`emulator requires a projectId with prefix "demo-", got "${projectId}"`);
  }
  if (functionsOrigin && !functionsOrigin.startsWith('https://')) {
    throw new Error(`firebaseConfig.functionsOrigin must use HTTPS, got "${functionsOrigin}"`);
  }
}

/**
 * Creates the `backend` service. Every method rejects with an AppError.
 *
 * @param firebaseConfig Firebase's app options, and optionally `functionsOrigin` for functions that
 *   are deployed outside the default region or behind a custom domain.
 * @param emulator `{ host, authPort, firestorePort, functionsPort }`, or undefined in a release.
 */
export function createFirebaseBackend({ firebaseConfig, persistence, emulator }) {
  assertEncryptedTransport(firebaseConfig, emulator);

  const clientOptions = { firebaseConfig, persistence, emulator };
  const accountClient = createFirebaseClient('account', clientOptions);
  const anonymousClient = createFirebaseClient('anonymous', clientOptions);
  const identities = createIdentities({ accountClient, anonymousClient });

  return {
    ...createCallables({ identities, anonymousClient }),
    ...createBackupRecords(identities),
    getUser: identities.getUser,
    subscribeToUser: identities.subscribeToUser,
    signOutUser: identities.signOutUser,

    async signInWithPassword({ email, password }) {
      await signInWithEmailAndPassword(accountClient.auth, email, password).catch(
        throwConvertedError,
      );
    },

    async createUserWithPassword({ email, password }) {
      await createUserWithEmailAndPassword(accountClient.auth, email, password).catch(
        throwConvertedError,
      );
    },

    async signInWithToken(customToken) {
      await signInWithCustomToken(accountClient.auth, customToken).catch(throwConvertedError);
    },

    async setPassword(password, { uid }) {
      const { auth } = await identities.getAuthorizedClient(uid);
      const user = auth.currentUser;
      await updatePassword(user, password).catch(throwConvertedError);
      // A password change revokes every earlier session, this one included.
      await signInWithEmailAndPassword(auth, user.email, password).catch(throwConvertedError);
    },
  };
}
