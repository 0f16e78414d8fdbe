import { DateTime } from 'luxon';

/** Bounds what a user gains by changing the time zone. */
const MIN_RESET_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** Returns the first midnight in `timeZone` after `now` and at least 12 hours after the last. */
export function getNextQuotaResetAt({ now, timeZone, previousResetAt = 0 }) {
  const lastExcludedTime = Math.max(now, previousResetAt + MIN_RESET_INTERVAL_MS - 1);
  return DateTime.fromMillis(lastExcludedTime, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day')
    .toMillis();
}
