import { getRemainingCount } from '../../../utils/account/getRemainingCount';

test.each([
  ['subtracts usedToday', { usedToday: 3, now: 999 }, 7],
  ['stays at zero when usedToday exceeds an expired plan', { usedToday: 50, now: 999 }, 0],
  ['returns the whole quota at quotaResetAt', { usedToday: 10, now: 1000 }, 10],
])('%s', (_description, { usedToday, now }, expected) => {
  expect(getRemainingCount({ dailyQuota: 10, usedToday, quotaResetAt: 1000 }, now)).toBe(expected);
});
