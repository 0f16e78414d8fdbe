import { ServerError } from '../callable/ServerError.js';
import { getDatabase } from '../firebaseAdmin.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { getUserReference } from '../users/getUserReference.js';
import { updateUser } from '../users/updateUser.js';
import {
  getPremiumUntil,
  getPurchaseReference,
  isActive,
  isWithdrawn,
  listOtherPurchases,
  mergeReceipt,
} from './purchaseRecord.js';

/** An account that is erased, or about to be, releases its subscriptions. */
function isExistingAccount(userSnapshot) {
  return userSnapshot.get('deletionState') === 'none';
}

async function isOwnedByOtherAccount(transaction, { uid, user, purchase, receipt, now }) {
  if (purchase?.userId === uid) {
    return false;
  }

  const isBoughtByCaller = receipt.accountToken === user.accountToken;
  if (purchase?.userId) {
    // The App Store keeps the id when a lapsed subscription is bought again from a new account.
    const isBoughtAgain = isBoughtByCaller && !isActive(purchase, now);
    const owner = await transaction.get(getUserReference(purchase.userId));
    if (isExistingAccount(owner) && !isBoughtAgain) {
      return true;
    }
  }

  if (isBoughtByCaller || receipt.accountToken === null) {
    return false;
  }
  const buyers = await transaction.get(
    getDatabase().collection('users').where('accountToken', '==', receipt.accountToken),
  );
  return buyers.docs.some(isExistingAccount);
}

/** A past `premiumUntil` makes the app submit the store's receipt again, until it is renewed. */
function getLapsedPremiumUntil(user, purchase, now) {
  const canRenew = user.premiumUntil !== null && !isWithdrawn(purchase);
  return canRenew ? Math.min(user.premiumUntil, now) : null;
}

/**
 * Binds a VerifiedReceipt to the caller and derives `premiumUntil` from all of the caller's
 * purchases. Expired and revoked receipts are recorded too, since they can end Premium.
 */
export async function recordPurchase(call, store, receipt) {
  const { uid } = call.caller;
  const reference = getPurchaseReference(store, receipt.subscriptionId);
  let mergedPurchase;

  const account = await updateUser(call, async ({ transaction, user, now }) => {
    const purchase = (await transaction.get(reference)).data();
    if (await isOwnedByOtherAccount(transaction, { uid, user, purchase, receipt, now })) {
      throw new ServerError(
        ErrorCode.RECEIPT_OTHER_ACCOUNT,
        `Purchase ${reference.id} belongs to another account`,
      );
    }
    const otherPurchases = await listOtherPurchases(transaction, uid, reference);

    mergedPurchase = mergeReceipt(purchase, { store, receipt, userId: uid, now });
    transaction.set(reference, mergedPurchase);
    const premiumUntil = getPremiumUntil([...otherPurchases, mergedPurchase], now);
    return { premiumUntil: premiumUntil ?? getLapsedPremiumUntil(user, mergedPurchase, now) };
  });

  return { purchase: { id: reference.id, ...mergedPurchase }, account };
}
