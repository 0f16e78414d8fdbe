import { getEmailCodeReference } from '../auth/emailCodes.js';
import { findAuthUser } from '../auth/findAuthUser.js';
import { getAdminAuth, getDatabase } from '../firebaseAdmin.js';
import { createUserPurchasesQuery, isWithdrawn } from '../purchases/purchaseRecord.js';
import { deleteRateLimits } from '../rateLimits/rateLimitCounters.js';
import { getUserReference } from '../users/getUserReference.js';

async function eraseFiles({ mediaStorage }, uid) {
  if (mediaStorage) {
    await mediaStorage.removeByPrefix(`users/${uid}/`);
    return;
  }
  const backups = await getUserReference(uid).collection('backups').limit(1).get();
  if (!backups.empty) {
    throw new Error('The user has backups, but mediaStorage is not configured');
  }
}

/** A withdrawn purchase stays, without its owner, so that its earlier receipt cannot be replayed. */
function erasePurchases(uid) {
  return getDatabase().runTransaction(async (transaction) => {
    const purchases = await transaction.get(createUserPurchasesQuery(uid));
    for (const purchase of purchases.docs) {
      if (isWithdrawn(purchase.data())) {
        transaction.update(purchase.ref, { userId: null });
      } else {
        transaction.delete(purchase.ref);
      }
    }
  });
}

/** Every step can be repeated. The Auth user goes last, because a repeat needs its address. */
export async function eraseUser(services, uid) {
  await eraseFiles(services, uid);
  await erasePurchases(uid);
  await getDatabase().recursiveDelete(getUserReference(uid));
  await deleteRateLimits(services, uid);

  const authUser = await findAuthUser({ uid });
  if (authUser?.email) {
    await deleteRateLimits(services, authUser.email);
    await getEmailCodeReference(services, authUser.email).delete();
  }
  if (authUser) {
    await getAdminAuth().deleteUser(uid);
  }
}
