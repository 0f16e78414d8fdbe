import { formatTimestamp } from '../formatDates.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Formatting in UTC shows a time that has no offset exactly as it was written. */
function formatAsWritten(timestamp, style, language) {
  return formatTimestamp(timestamp, style, language, 'UTC');
}

/** Formats a GS1 date: `isoDate` is YYYY-MM-DD, or YYYY-MM for a whole month. */
export function formatProductDate(isoDate, language) {
  const hasDay = isoDate.split('-').length === 3;
  return formatAsWritten(Date.parse(isoDate), hasDay ? 'date' : 'month', language);
}

/** A UTC time is shown in the phone's zone, and any other as written, with its zone's name. */
export function formatEventTime({ dateTime, isAllDay, timeZone }, language) {
  const timestamp = Date.parse(`${dateTime}Z`);
  if (isAllDay) {
    return formatAsWritten(timestamp, 'date', language);
  }
  if (timeZone === 'UTC') {
    return formatTimestamp(timestamp, 'dateTime', language);
  }
  const text = formatAsWritten(timestamp, 'dateTime', language);
  return timeZone ? `${text} (${timeZone})` : text;
}

/** iCalendar ends an all-day event on the day after its last day. */
export function formatEventEnd({ start, end }, language) {
  if (!end.isAllDay || end.dateTime === start?.dateTime) {
    return formatEventTime(end, language);
  }
  return formatAsWritten(Date.parse(`${end.dateTime}Z`) - DAY_MS, 'date', language);
}
