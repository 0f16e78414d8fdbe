import { ErrorCode } from '../../functions/shared/errorCodes.js';
import {
  FREE_DAILY_ANALYSIS_COUNT,
  PREMIUM_DAILY_ANALYSIS_COUNT,
} from '../../functions/shared/limits.js';
import { AppError } from '../../utils/AppError.js';

function getNextMidnight(now) {
  return new Date(now).setHours(24, 0, 0, 0);
}

/** The server's user records and its quota protocol, in memory. */
export function createFakeQuota({ clock }) {
  const recordsByUid = new Map();
  const requestsByKey = new Map();

  function getRecord({ uid }) {
    if (!recordsByUid.has(uid)) {
      recordsByUid.set(uid, { premiumUntil: null, quotaResetAt: 0, backupEnabled: false });
    }
    const record = recordsByUid.get(uid);
    if (clock.now() >= record.quotaResetAt) {
      Object.assign(record, { usedToday: 0, quotaResetAt: getNextMidnight(clock.now()) });
    }
    return record;
  }

  function getAccount(user) {
    const record = getRecord(user);
    const isPremium = record.premiumUntil > clock.now();
    return {
      authId: user.uid,
      email: user.email,
      isEmailVerified: user.isEmailVerified,
      plan: isPremium ? 'premium' : 'free',
      dailyQuota: isPremium ? PREMIUM_DAILY_ANALYSIS_COUNT : FREE_DAILY_ANALYSIS_COUNT,
      deletionState: 'none',
      accountToken: `token-${user.uid}`,
      ...record,
    };
  }

  function createRefusal(user, errorCode) {
    return new AppError(errorCode, `Refused with ${errorCode}`, { account: getAccount(user) });
  }

  function reserveRequest(user, requestId) {
    const key = `${user.uid}/${requestId}`;
    if (requestsByKey.has(key)) {
      const { isRefunded } = requestsByKey.get(key);
      throw createRefusal(user, isRefunded ? ErrorCode.CANCELLED : ErrorCode.DUPLICATE_REQUEST);
    }
    const { usedToday, dailyQuota, quotaResetAt } = getAccount(user);
    if (usedToday >= dailyQuota) {
      throw createRefusal(user, ErrorCode.QUOTA_EXCEEDED);
    }
    getRecord(user).usedToday += 1;
    requestsByKey.set(key, { chargedDay: quotaResetAt, isRefunded: false });
    return requestsByKey.get(key);
  }

  function refundRequest(user, requestId) {
    const key = `${user.uid}/${requestId}`;
    const request = requestsByKey.get(key) ?? {};
    const record = getRecord(user);
    if (!request.isRefunded && request.chargedDay === record.quotaResetAt) {
      record.usedToday -= 1;
    }
    requestsByKey.set(key, Object.assign(request, { isRefunded: true }));
  }

  async function runMetered(user, requestId, createResult) {
    const request = reserveRequest(user, requestId);
    let result;
    try {
      result = await createResult();
    } catch (error) {
      refundRequest(user, requestId);
      throw createRefusal(user, error.code ?? ErrorCode.SERVER_ERROR);
    }
    if (request.isRefunded) {
      throw createRefusal(user, ErrorCode.CANCELLED);
    }
    return { result, account: getAccount(user) };
  }

  function updateAccount(user, changes) {
    Object.assign(getRecord(user), changes);
  }

  return { getAccount, updateAccount, runMetered, refundRequest };
}
