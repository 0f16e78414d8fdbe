import { getNextQuotaResetAt } from '../../../functions/users/getNextQuotaResetAt.js';

test.each([
  ['UTC', '2027-03-10T15:00Z', '2027-03-11T00:00Z'],
  ['UTC', '2027-03-11T00:00Z', '2027-03-12T00:00Z'],
  ['Asia/Kathmandu', '2027-03-10T15:00Z', '2027-03-10T18:15Z'],
  ['America/New_York', '2027-03-14T06:00Z', '2027-03-15T04:00Z'],
  // Daylight saving time starts at 00:00 there, so that day begins at 01:00.
  ['America/Havana', '2027-03-13T17:00Z', '2027-03-14T05:00Z'],
])('returns the next midnight in %s after %s', (timeZone, now, expected) => {
  expect(getNextQuotaResetAt({ now: Date.parse(now), timeZone })).toBe(Date.parse(expected));
});

test('skips a midnight less than 12 hours after the previous reset', () => {
  const previousResetAt = Date.parse('2027-03-11T00:00Z');

  const resetAt = getNextQuotaResetAt({
    now: previousResetAt,
    timeZone: 'America/New_York',
    previousResetAt,
  });

  expect(resetAt).toBe(Date.parse('2027-03-12T05:00Z'));
});
