import { getDatabase } from '../firebaseAdmin.js';
import { getUserReference } from '../users/getUserReference.js';
import { getPremiumUntil, getPurchaseReference, listOtherPurchases } from './purchaseRecord.js';

/** Withdraws a subscription that a newer one replaces, from whichever account holds it. */
export async function retirePurchase(store, subscriptionId, now) {
  const reference = getPurchaseReference(store, subscriptionId);

  await getDatabase().runTransaction(async (transaction) => {
    const purchase = (await transaction.get(reference)).data();
    if (purchase?.isReplaced) {
      return;
    }
    if (!purchase?.userId) {
      transaction.set(reference, { userId: null, isReplaced: true }, { merge: true });
      return;
    }
    const otherPurchases = await listOtherPurchases(transaction, purchase.userId, reference);
    transaction.update(reference, { isReplaced: true });
    transaction.update(getUserReference(purchase.userId), {
      premiumUntil: getPremiumUntil(otherPurchases, now),
    });
  });
}
