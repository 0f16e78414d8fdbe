import ICAL from 'ical.js';

import { createEventFile } from '../../../utils/barcode/createEventFile';
import { parseQr } from '../../support/parseQr';

function createFile(line) {
  const event = parseQr(`BEGIN:VEVENT\nSUMMARY:Repair cafe\n${line}\nEND:VEVENT`);
  return createEventFile(event, { id: 'scan-1', createdAt: 0 });
}

test('wraps a bare event in a calendar with a UID', () => {
  const calendar = ICAL.Component.fromString(createFile('DTSTART:20270306T100000Z'));
  expect(calendar.getFirstSubcomponent('vevent').getFirstPropertyValue('uid')).toBe('scan-1');
});

test.each([
  ['DTSTART:20270306T100000Z', 'DTSTART:20270306T100000Z'],
  ['DTSTART:20270306', 'DTSTART;VALUE=DATE:20270306'],
  ['DTEND;TZID=Europe/Berlin:20270306T1000', 'DTEND;TZID=Europe/Berlin:20270306T100000'],
  ['DTSTART:2027-03-06T10:00:00.000Z', 'DTSTART:20270306T100000Z'],
  ['DTSTART:20270306T003000+0100', 'DTSTART:20270305T233000Z'],
  ['DTSTART:2027-03-06 10:00', 'DTSTART:20270306T100000'],
  ['DURATION:PT1H', 'DURATION:PT1H'],
  ['RRULE:FREQ=WEEKLY;BYDAY=MO,TU', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TU'],
])('writes %s as %s', (line, expectedLine) => {
  expect(createFile(line).split('\r\n')).toContain(expectedLine);
});

test('starts no property at a line break inside a recurrence rule', () => {
  expect(createFile('RRULE:FREQ=DAILY;X=a\\nATTENDEE:x')).not.toContain('ATTENDEE');
});

test('omits an invalid recurrence rule', () => {
  expect(createFile('RRULE:FREQ=SOMETIMES')).not.toContain('RRULE');
});
