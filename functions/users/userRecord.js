import { randomUUID } from 'node:crypto';
import { FREE_DAILY_ANALYSIS_COUNT, PREMIUM_DAILY_ANALYSIS_COUNT } from '../shared/limits.js';
import { getNextQuotaResetAt } from './getNextQuotaResetAt.js';

/** Returns the fields of a new `users/{uid}` document, which the app receives as `account`. */
export function createUserRecord({ caller, now, timeZone = 'UTC' }) {
  return {
    authId: caller.uid,
    email: caller.email,
    isEmailVerified: caller.isEmailVerified,
    plan: 'free',
    premiumUntil: null,
    dailyQuota: FREE_DAILY_ANALYSIS_COUNT,
    usedToday: 0,
    quotaResetAt: getNextQuotaResetAt({ now, timeZone }),
    backupEnabled: false,
    deletionState: 'none',
    accountToken: randomUUID(),
  };
}

/** Derives `plan` and `dailyQuota` from `premiumUntil`. */
export function applyPlan(user, now) {
  if (user.premiumUntil !== null && user.premiumUntil > now) {
    return { ...user, plan: 'premium', dailyQuota: PREMIUM_DAILY_ANALYSIS_COUNT };
  }
  return { ...user, plan: 'free', dailyQuota: FREE_DAILY_ANALYSIS_COUNT };
}

function applyQuotaReset(user, { now, timeZone }) {
  if (now < user.quotaResetAt) {
    return user;
  }
  const quotaResetAt = getNextQuotaResetAt({ now, timeZone, previousResetAt: user.quotaResetAt });
  return { ...user, usedToday: 0, quotaResetAt };
}

/** Applies the caller's current address, the midnight reset and Premium expiry. */
export function refreshUserRecord(user, { caller, now, timeZone = 'UTC' }) {
  const identifiedUser = { ...user, email: caller.email, isEmailVerified: caller.isEmailVerified };
  return applyPlan(applyQuotaReset(identifiedUser, { now, timeZone }), now);
}
