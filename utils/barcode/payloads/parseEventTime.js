import { isCalendarDate } from './isCalendarDate.js';

/** iCalendar allows only 20270306T100000Z, but generators also write other ISO 8601 forms. */
const DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const TIME_PATTERN = /^([01]\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d))?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;
const TIME_ZONE_PARAMETER_PATTERN = /;TZID="?([^;"]+)/i;

function parseDate(text) {
  const date = DATE_PATTERN.exec(text)?.slice(1).join('-');
  return date && isCalendarDate(date) ? date : null;
}

function convertToUtc(dateTime, offset) {
  const timestamp = Date.parse(dateTime + offset.replace(/(\d\d)(\d\d)/, '$1:$2'));
  if (Number.isNaN(timestamp)) {
    return null;
  }
  const [utcDateTime] = new Date(timestamp).toISOString().split('.');
  return { dateTime: utcDateTime, isAllDay: false, timeZone: 'UTC' };
}

/**
 * Returns `{ dateTime, isAllDay, timeZone }` for a DTSTART or DTEND `line`, or null. `dateTime` is
 * ISO 8601 without an offset; `timeZone` is 'UTC', a TZID, or null for local time.
 */
export function parseEventTime(line) {
  const [dateText, timeText] = (line?.value ?? '').trim().toUpperCase().split(/[T ]/);
  const date = parseDate(dateText);
  const timeMatch = TIME_PATTERN.exec(timeText ?? '0000');
  if (!date || !timeMatch) {
    return null;
  }
  const [, hour, minute, second = '00', offset] = timeMatch;
  const dateTime = `${date}T${hour}:${minute}:${second}`;
  if (offset) {
    return convertToUtc(dateTime, offset);
  }
  const timeZone = TIME_ZONE_PARAMETER_PATTERN.exec(line.parameters)?.[1] ?? null;
  return { dateTime, isAllDay: timeText === undefined, timeZone };
}
