import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { timeZoneSchema } from '../users/timeZoneSchema.js';
import { isActive } from './purchaseRecord.js';
import { recordPurchase } from './recordPurchase.js';
import { retirePurchase } from './retirePurchase.js';

const MAX_RECEIPT_CHARACTERS = 20_000;

export const verifyPurchaseSchema = z.object({
  receipt: z.object({
    store: z.enum(['appStore', 'googlePlay'], ErrorCode.RECEIPT_INVALID),
    data: z
      .string(ErrorCode.RECEIPT_INVALID)
      .max(MAX_RECEIPT_CHARACTERS, ErrorCode.RECEIPT_INVALID),
  }),
  timeZone: timeZoneSchema,
});

export async function verifyPurchase(call) {
  const { services, caller, data } = call;
  if (caller.isAnonymous) {
    throw new ServerError(ErrorCode.SIGN_IN_REQUIRED, 'An anonymous user cannot hold a purchase');
  }

  const { store } = data.receipt;
  const verifier = services.receiptVerifiers[store];
  const now = services.clock.now();
  const receipt = await verifier.verifyReceipt(data.receipt.data, now);

  if (receipt.replacedSubscriptionId && receipt.validUntil > now) {
    await retirePurchase(store, receipt.replacedSubscriptionId, now);
  }
  const { purchase, account } = await recordPurchase(call, store, receipt);
  if (!isActive(purchase, now)) {
    const isRevoked = purchase.status === 'refunded';
    const errorCode = isRevoked ? ErrorCode.RECEIPT_REVOKED : ErrorCode.RECEIPT_EXPIRED;
    throw new ServerError(errorCode, `Purchase ${purchase.id} is not active`, { account });
  }

  if (receipt.needsAcknowledgement) {
    await verifier.acknowledgeReceipt(receipt);
  }
  const { id, userId, productId, status, createdAt } = purchase;
  return { purchase: { id, userId, productId, status, createdAt }, account };
}
