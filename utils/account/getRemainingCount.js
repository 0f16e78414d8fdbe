/** A cached account whose `quotaResetAt` has passed has its whole quota again. */
export function getRemainingCount({ dailyQuota, usedToday, quotaResetAt }, now) {
  return now >= quotaResetAt ? dailyQuota : Math.max(0, dailyQuota - usedToday);
}
