import { updateUser } from '../users/updateUser.js';
import {
  createRequestRecord,
  getRequestReference,
  getUsageReference,
  readUsage,
  RequestState,
} from './quotaDocuments.js';

/**
 * Refunds `call.data.requestId` at most once, and only against the day that was charged. An
 * unknown requestId is recorded, which blocks its request. Returns the account.
 */
export function refundRequest(call, { canCreate = false } = {}) {
  const requestReference = getRequestReference(call);
  const usageReference = getUsageReference(call);

  function refundCount({ transaction, user, snapshots: [requestSnapshot, usageSnapshot], now }) {
    const request = requestSnapshot.data();
    if (request?.state === RequestState.REFUNDED) {
      return {};
    }
    const chargedQuotaResetAt = request?.chargedQuotaResetAt ?? null;
    transaction.set(
      requestReference,
      createRequestRecord({ state: RequestState.REFUNDED, chargedQuotaResetAt, now }),
    );
    if (chargedQuotaResetAt !== user.quotaResetAt) {
      return {};
    }
    if (request.state === RequestState.COMPLETED) {
      const usage = readUsage(usageSnapshot, user);
      const completedRefundCount = usage.completedRefundCount + 1;
      transaction.set(usageReference, { ...usage, completedRefundCount });
    }
    return { usedToday: Math.max(0, user.usedToday - 1) };
  }

  return updateUser(call, refundCount, {
    references: [requestReference, usageReference],
    canCreate,
  });
}
