import { createHash } from 'node:crypto';
import { getDatabase } from '../firebaseAdmin.js';

/**
 * What a store's verifier returns for a genuine receipt of this app.
 *
 * @typedef {object} VerifiedReceipt
 * @property {string} subscriptionId Stays the same across renewals.
 * @property {string} productId
 * @property {string | null} accountToken The token of the account that made the purchase.
 * @property {number} validUntil
 * @property {boolean} isRevoked
 * @property {number | null} signedAt Null when the store itself was just asked for the state.
 * @property {string | null} replacedSubscriptionId
 * @property {boolean} [needsAcknowledgement]
 */

/** One record per subscription. The id is a hash, so the record does not hold the store's token. */
export function getPurchaseReference(store, subscriptionId) {
  const purchaseId = createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
  return getDatabase().collection('purchases').doc(purchaseId);
}

export function createUserPurchasesQuery(uid) {
  return getDatabase().collection('purchases').where('userId', '==', uid);
}

export async function listOtherPurchases(transaction, uid, excludedReference) {
  const { docs } = await transaction.get(createUserPurchasesQuery(uid));
  return docs.filter(({ id }) => id !== excludedReference.id).map((snapshot) => snapshot.data());
}

function isReceiptNewer(receipt, purchase) {
  if (receipt.signedAt === null) {
    return true;
  }
  if (receipt.validUntil < purchase.validUntil) {
    return false;
  }
  if (purchase.status === 'refunded') {
    return receipt.signedAt > purchase.signedAt;
  }
  return receipt.validUntil > purchase.validUntil || receipt.signedAt >= purchase.signedAt;
}

/**
 * Returns the record after `receipt`, owned by `userId`. `purchase` is the stored record, if any.
 * A signed receipt can be replayed, so one that is older than the record changes only the owner.
 */
export function mergeReceipt(purchase, { store, receipt, userId, now }) {
  const receiptFields = {
    status: receipt.isRevoked ? 'refunded' : 'succeeded',
    validUntil: receipt.validUntil,
    signedAt: receipt.signedAt,
  };
  const initialFields = { store, productId: receipt.productId, createdAt: now, isReplaced: false };
  const isNewer = !purchase || isReceiptNewer(receipt, purchase);
  return { ...initialFields, ...purchase, ...(isNewer ? receiptFields : {}), userId };
}

/** True when the store took the purchase back, whatever its `validUntil`. */
export function isWithdrawn(purchase) {
  return purchase.status === 'refunded' || purchase.isReplaced;
}

export function isActive(purchase, now) {
  return !isWithdrawn(purchase) && purchase.validUntil > now;
}

export function getPremiumUntil(purchases, now) {
  const activePurchases = purchases.filter((purchase) => isActive(purchase, now));
  if (activePurchases.length === 0) {
    return null;
  }
  return Math.max(...activePurchases.map((purchase) => purchase.validUntil));
}
