const DAY_MS = 24 * 60 * 60 * 1000;
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' };

/** Formatting in UTC shows a time that has no offset exactly as it was written. */
function formatAsWritten(timestamp, language, options) {
  return new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }).format(timestamp);
}

/** Formats a GS1 date: `isoDate` is YYYY-MM-DD, or YYYY-MM for a whole month. */
export function formatProductDate(isoDate, language) {
  const hasDay = isoDate.split('-').length === 3;
  const options = hasDay ? DATE_OPTIONS : { year: 'numeric', month: 'long' };
  return formatAsWritten(Date.parse(isoDate), language, options);
}

/** A UTC time is shown in the phone's zone, and any other as written, with its zone's name. */
export function formatEventTime({ dateTime, isAllDay, timeZone }, language) {
  const timestamp = Date.parse(`${dateTime}Z`);
  if (isAllDay) {
    return formatAsWritten(timestamp, language, DATE_OPTIONS);
  }
  if (timeZone === 'UTC') {
    return new Intl.DateTimeFormat(language, DATE_TIME_OPTIONS).format(timestamp);
  }
  const text = formatAsWritten(timestamp, language, DATE_TIME_OPTIONS);
  return timeZone ? `${text} (${timeZone})` : text;
}

/** iCalendar ends an all-day event on the day after its last day. */
export function formatEventEnd({ start, end }, language) {
  if (!end.isAllDay || end.dateTime === start?.dateTime) {
    return formatEventTime(end, language);
  }
  return formatAsWritten(Date.parse(`${end.dateTime}Z`) - DAY_MS, language, DATE_OPTIONS);
}
