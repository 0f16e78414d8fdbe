import { getTextValues, readComponentLines } from './contentLines.js';
import { parseEventTime } from './parseEventTime.js';

const CALENDAR_START_PATTERN = /^BEGIN:\s*(VEVENT|VCALENDAR)/i;

/** Parses the first VEVENT, bare or inside a VCALENDAR. */
export function parseEvent(text) {
  const lines = CALENDAR_START_PATTERN.test(text) && readComponentLines(text, 'VEVENT');
  if (!lines) {
    return null;
  }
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
