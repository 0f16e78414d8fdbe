import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { updateUser } from '../users/updateUser.js';
import {
  createRequestRecord,
  getRequestReference,
  getUsageReference,
  readUsage,
  RequestState,
} from './quotaDocuments.js';

const MINUTE_MS = 60_000;

function assertCanStart({ request, user, usage, abuseLimits }) {
  function createRefusal(errorCode, message) {
    return new ServerError(errorCode, message, { account: user });
  }
  const { maxStartsPerMinute, maxCompletedRefundPercent } = abuseLimits;
  const maxRefundCount = (user.dailyQuota * maxCompletedRefundPercent) / 100;

  if (request?.chargedQuotaResetAt === null) {
    throw createRefusal(ErrorCode.CANCELLED, 'requestId was cancelled before it started');
  }
  if (request) {
    throw createRefusal(ErrorCode.DUPLICATE_REQUEST, `requestId has state=${request.state}`);
  }
  if (user.usedToday >= user.dailyQuota) {
    throw createRefusal(ErrorCode.QUOTA_EXCEEDED, `usedToday reached ${user.dailyQuota}`);
  }
  if (usage.startTimes.length >= maxStartsPerMinute) {
    throw createRefusal(ErrorCode.RATE_LIMITED, `Starts per minute reached ${maxStartsPerMinute}`);
  }
  if (usage.completedRefundCount >= maxRefundCount) {
    throw createRefusal(ErrorCode.RATE_LIMITED, `completedRefundCount reached ${maxRefundCount}`);
  }
}

/** Charges one analysis to `call.data.requestId`. A refusal changes nothing. */
export function reserveRequest(call) {
  const requestReference = getRequestReference(call);
  const usageReference = getUsageReference(call);

  function reserveCount({ transaction, user, snapshots: [requestSnapshot, usageSnapshot], now }) {
    const storedUsage = readUsage(usageSnapshot, user);
    const startTimes = storedUsage.startTimes.filter((startTime) => startTime > now - MINUTE_MS);
    const usage = { ...storedUsage, startTimes };
    const abuseLimits = call.services.getAbuseLimits();
    assertCanStart({ request: requestSnapshot.data(), user, usage, abuseLimits });

    const chargedQuotaResetAt = user.quotaResetAt;
    transaction.set(
      requestReference,
      createRequestRecord({ state: RequestState.RESERVED, chargedQuotaResetAt, now }),
    );
    transaction.set(usageReference, { ...usage, startTimes: [...startTimes, now] });
    return { usedToday: user.usedToday + 1 };
  }

  return updateUser(call, reserveCount, { references: [requestReference, usageReference] });
}
