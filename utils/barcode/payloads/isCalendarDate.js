/**
 * Whether `isoDate` (YYYY-MM-DD or YYYY-MM) exists. `Date.parse` alone cannot tell: Hermes rolls a
 * month or day that is out of range over into the next one.
 */
export function isCalendarDate(isoDate) {
  const timestamp = Date.parse(isoDate);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString().startsWith(isoDate);
}
