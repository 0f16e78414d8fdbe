import ICAL from 'ical.js';

/** ical.js writes a rule without escaping it, so a line break in one would add a property. */
const RECURRENCE_RULE_PATTERN = /^[\w=;,+-]+$/;

function createTimeProperty(name, { dateTime, isAllDay, timeZone }) {
  if (isAllDay) {
    return [name, {}, 'date', dateTime.slice(0, 10)];
  }
  if (timeZone === 'UTC') {
    return [name, {}, 'date-time', `${dateTime}Z`];
  }
  return [name, timeZone ? { tzid: timeZone } : {}, 'date-time', dateTime];
}

function createEndProperty({ end, duration }) {
  if (end) {
    return createTimeProperty('dtend', end);
  }
  return /^P[\dTWDHMS]+$/.test(duration ?? '') && ['duration', {}, 'duration', duration];
}

/** A calendar would reject the whole file for an invalid rule, so that rule is omitted. */
function createRecurrenceProperty(recurrenceRule) {
  if (!RECURRENCE_RULE_PATTERN.test(recurrenceRule)) {
    return null;
  }
  try {
    return ICAL.parse.property(`RRULE:${recurrenceRule}`);
  } catch {
    return null;
  }
}

/** Returns the text of an .ics file. Calendars require the UID and DTSTAMP that codes omit. */
export function createEventFile(event, { id, createdAt }) {
  const timestamp = `${new Date(createdAt).toISOString().slice(0, 19)}Z`;
  const eventProperties = [
    ['uid', {}, 'text', id],
    ['dtstamp', {}, 'date-time', timestamp],
    event.start && createTimeProperty('dtstart', event.start),
    createEndProperty(event),
    event.recurrenceRule && createRecurrenceProperty(event.recurrenceRule),
    ...['summary', 'location', 'description'].map(
      (name) => event[name] && [name, {}, 'text', event[name]],
    ),
  ].filter(Boolean);
  const calendarProperties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Kenlet//Kenlet//EN'],
  ];
  return ICAL.stringify(['vcalendar', calendarProperties, [['vevent', eventProperties, []]]]);
}
