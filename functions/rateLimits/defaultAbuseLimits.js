export const DEFAULT_ABUSE_LIMITS = Object.freeze({
  maxStartsPerMinute: 20,
  /** Refunds of completed requests in one day, as a percentage of the user's dailyQuota. */
  maxCompletedRefundPercent: 100,
  maxNewUsersPerIpPerDay: 200,
});
