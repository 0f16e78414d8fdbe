import ICAL from 'ical.js';
import Papa from 'papaparse';

import {
  createEmailUrl,
  createMapUrl,
  createPhoneUrl,
  createSmsUrl,
} from '../../../utils/barcode/createAppUrl';
import { createCollectionCsv } from '../../../utils/barcode/createCollectionCsv';
import { createContactFile } from '../../../utils/barcode/createContactFile';
import { createEventFile } from '../../../utils/barcode/createEventFile';
import { parseBarcodePayload } from '../../../utils/barcode/parseBarcodePayload';

function parseQr(rawValue) {
  return parseBarcodePayload({ format: 'qr', rawValue });
}

describe('app URLs', () => {
  test.each([
    ['+1 (202) 555-0108', 'tel:+12025550108'],
    ['+12025550108;ext=42', 'tel:+12025550108,42'],
    ['*100#', 'tel:*100%23'],
  ])('dials %s as %s', (phoneNumber, expectedUrl) => {
    expect(createPhoneUrl(phoneNumber)).toBe(expectedUrl);
  });

  test.each([
    ['ios', 'sms:+1202&body=20%25%20off'],
    ['android', 'sms:+1202?body=20%25%20off'],
  ])('writes the SMS body for %s', (platform, expectedUrl) => {
    expect(createSmsUrl({ phoneNumber: '+1202', body: '20% off' }, platform)).toBe(expectedUrl);
  });

  test.each([
    ['ios', 'maps://?ll=46.5%2C7.9&q=Hut'],
    ['android', 'geo:46.5,7.9?q=Hut'],
  ])('opens the map app of %s', (platform, expectedUrl) => {
    expect(createMapUrl({ coordinates: '46.5,7.9', query: 'Hut' }, platform)).toBe(expectedUrl);
  });

  test('adds no mail header that the result does not show', () => {
    const email = parseQr('mailto:a@example.com?subject=Hi%0D%0ABcc:x&bcc=b@example.net');
    expect(createEmailUrl(email)).toBe('mailto:a@example.com?subject=Hi%20Bcc%3Ax');
  });
});

describe('createContactFile', () => {
  test('converts a MECARD to a vCard with the same fields', () => {
    const rawValue = 'MECARD:N:Okoro,Dana;ORG:A\\;B;TEL:+1202;ADR:1 Quay St,Cork;NOTE:a\nTEL:9;;';
    const contact = parseQr(rawValue);
    expect(parseQr(createContactFile(contact, rawValue))).toEqual(contact);
  });

  test('keeps the properties of a scanned vCard that the result omits', () => {
    const rawValue = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ada\nBDAY:19800102\nEND:VCARD';
    expect(createContactFile(parseQr(rawValue), rawValue)).toContain('\r\nBDAY:19800102\r\n');
  });
});

describe('createEventFile', () => {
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
    ['DURATION:PT1H', 'DURATION:PT1H'],
    ['RRULE:FREQ=WEEKLY;BYDAY=MO,TU', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TU'],
  ])('writes %s as %s', (line, expectedLine) => {
    expect(createFile(line).split('\r\n')).toContain(expectedLine);
  });

  test('omits an invalid recurrence rule', () => {
    expect(createFile('RRULE:FREQ=SOMETIMES')).not.toContain('RRULE');
  });
});

describe('createCollectionCsv', () => {
  function createCsv(rawValue) {
    const scan = {
      createdAt: 0,
      result: { format: 'qr', rawValue },
      collection: { count: 3, lastScannedAt: 1000 },
    };
    return createCollectionCsv([scan], (key) => key);
  }

  test.each([
    ['a formula', '=SUM(A1:A9)', "'=SUM(A1:A9)"],
    ['a formula after a space', ' @SUM(1)', "' @SUM(1)"],
    ['a phone number', '+12025550108', "'+12025550108"],
    ['leading zeros', '00731', '="00731"'],
    ['a long number', '395212340000007181', '="395212340000007181"'],
    ['an exponent', '12E4', '="12E4"'],
    ['a date', 'MAR-1', '="MAR-1"'],
    ['a number beyond the literal limit', '1'.repeat(256), `'${'1'.repeat(256)}`],
    ['a link', 'https://example.com/14', 'https://example.com/14'],
    ['quotes, commas and line breaks', 'a "b", c\n=1', 'a "b", c\n=1'],
  ])('keeps %s as text', (_description, rawValue, expectedCell) => {
    expect(Papa.parse(createCsv(rawValue)).data[1][0]).toBe(expectedCell);
  });

  test('writes the count', () => {
    expect(Papa.parse(createCsv('Hello'), { header: true }).data[0]['barcode.csv.count']).toBe('3');
  });

  test('starts with the UTF-8 byte order mark', () => {
    expect(createCsv('Hello')[0]).toBe('\ufeff');
  });
});
