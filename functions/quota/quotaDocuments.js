import { getUserReference } from '../users/getUserReference.js';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export const RequestState = Object.freeze({
  RESERVED: 'reserved',
  COMPLETED: 'completed',
  /** Also the state of a request whose cancel arrived first. */
  REFUNDED: 'refunded',
});

/** `{ state, chargedQuotaResetAt, expiresAt }`, where `chargedQuotaResetAt` identifies the day. */
export function getRequestReference({ caller, data }) {
  return getUserReference(caller.uid).collection('quotaRequests').doc(data.requestId);
}

export function createRequestRecord({ state, chargedQuotaResetAt, now }) {
  return { state, chargedQuotaResetAt, expiresAt: new Date(now + RETENTION_MS) };
}

/** The counters of the per-user abuse limits, which the user's own record must not expose. */
export function getUsageReference({ caller }) {
  return getUserReference(caller.uid).collection('rateLimits').doc('analysis');
}

export function readUsage(usageSnapshot, user) {
  const usage = usageSnapshot.data();
  const isSameDay = usage?.quotaResetAt === user.quotaResetAt;
  return {
    startTimes: usage?.startTimes ?? [],
    completedRefundCount: isSameDay ? usage.completedRefundCount : 0,
    quotaResetAt: user.quotaResetAt,
  };
}
