import { getTextValues, readContentLines } from './contentLines.js';
import { isCalendarDate } from './isCalendarDate.js';

const CALENDAR_START_PATTERN = /^BEGIN:\s*(VEVENT|VCALENDAR)/i;
const EVENT_BODY_PATTERN = /^BEGIN:\s*VEVENT([^]*?)(?:^END:VEVENT|$(?![^]))/im;
const ALARM_PATTERN = /^BEGIN:VALARM[^]*?^END:VALARM/gim;
const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(Z)?)?$/i;

/** `dateTime` is ISO 8601 without an offset; `timeZone` is 'UTC', a TZID, or null for local time. */
function parseEventTime(line) {
  const match = line && TIME_PATTERN.exec(line.value.trim());
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute = '00', second = '00', utcSuffix] = match;
  const date = `${year}-${month}-${day}`;
  const dateTime = `${date}T${hour ?? '00'}:${minute}:${second}`;
  if (!isCalendarDate(date) || Number.isNaN(Date.parse(`${dateTime}Z`))) {
    return null;
  }
  const timeZoneId = /;TZID="?([^;"]+)/i.exec(line.parameters)?.[1] ?? null;
  return { dateTime, isAllDay: hour === undefined, timeZone: utcSuffix ? 'UTC' : timeZoneId };
}

/** Parses the first VEVENT, bare or inside a VCALENDAR. */
export function parseEvent(text) {
  const eventBody = CALENDAR_START_PATTERN.test(text) && EVENT_BODY_PATTERN.exec(text)?.[1];
  if (!eventBody) {
    return null;
  }
  const lines = readContentLines(eventBody.replace(ALARM_PATTERN, ''));
  const getText = (name) => getTextValues(lines, name)[0] ?? null;
  return {
    contentType: 'text',
    subtype: 'event',
    summary: getText('SUMMARY'),
    location: getText('LOCATION'),
    description: getText('DESCRIPTION'),
    start: parseEventTime(lines.find((line) => line.name === 'DTSTART')),
    end: parseEventTime(lines.find((line) => line.name === 'DTEND')),
    duration: getText('DURATION'),
    recurrenceRule: getText('RRULE'),
  };
}
