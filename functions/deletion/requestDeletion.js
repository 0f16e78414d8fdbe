import { authenticateCaller } from '../callable/authenticateCaller.js';
import { getAdminAuth, getDatabase } from '../firebaseAdmin.js';
import { getUserReference } from '../users/getUserReference.js';
import { getDeletionRequests } from './deletionRequests.js';

async function recordRequest({ services, auth }, reference) {
  const { uid } = await authenticateCaller(auth);
  const userReference = getUserReference(uid);

  return getDatabase().runTransaction(async (transaction) => {
    const [storedRequest, user] = await transaction.getAll(reference, userReference);
    if (storedRequest.exists) {
      return storedRequest.data();
    }
    const request = { uid, deletionState: 'requested', requestedAt: services.clock.now() };
    transaction.create(reference, request);
    if (user.exists) {
      transaction.update(userReference, { deletionState: 'requested', backupEnabled: false });
    }
    return request;
  });
}

async function disableAuthUser(uid) {
  try {
    await getAdminAuth().updateUser(uid, { disabled: true });
  } catch (error) {
    // An erasure that failed at its last step leaves a request without a user.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/**
 * Records the request and disables the caller. A repeated `deletionRequestId` needs no token,
 * since its user can no longer get one, and completes whatever the first call left undone.
 */
export async function requestDeletion(call) {
  const reference = getDeletionRequests().doc(call.data.deletionRequestId);
  const request = (await reference.get()).data() ?? (await recordRequest(call, reference));
  if (request.deletionState === 'requested') {
    await disableAuthUser(request.uid);
  }
  return { deletionState: request.deletionState };
}
