import { createContactFile } from '../../../utils/barcode/createContactFile';
import { parseQr } from '../../support/parseQr';

test('converts a MECARD to a vCard with the same fields', () => {
  const rawValue = 'MECARD:N:Okoro,Dana;ORG:A\\;B;TEL:+1202;ADR:1 Quay St,Cork;NOTE:a\nTEL:9;;';
  const contact = parseQr(rawValue);
  expect(parseQr(createContactFile(contact, rawValue))).toEqual(contact);
});

test('starts no property at a carriage return inside a value', () => {
  const rawValue = 'MECARD:N:Dana;NOTE:a\rTEL:9;;';
  expect(parseQr(createContactFile(parseQr(rawValue), rawValue)).phoneNumbers).toEqual([]);
});

test('removes the indentation of a scanned vCard', () => {
  const rawValue = 'BEGIN:VCARD\n  FN:Ada\n  END:VCARD';
  expect(createContactFile(parseQr(rawValue), rawValue)).toBe(
    'BEGIN:VCARD\r\nFN:Ada\r\nEND:VCARD\r\n',
  );
});

test('keeps the properties of a scanned vCard that the result omits', () => {
  const rawValue = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ada\nBDAY:19800102\nEND:VCARD';
  expect(createContactFile(parseQr(rawValue), rawValue)).toContain('\r\nBDAY:19800102\r\n');
});

test.each([
  ['its END line', '\nEND:VCARD'],
  ['no END line', ''],
  ['text after its END line', '\nEND:VCARD\nThank you'],
])('keeps the undecodable bytes of a vCard with %s', (_description, suffix) => {
  const nameLine = 'FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c';
  const rawValue = `BEGIN:VCARD\n${nameLine}${suffix}`;
  expect(createContactFile(parseQr(rawValue), rawValue)).toBe(
    `BEGIN:VCARD\r\n${nameLine}\r\nEND:VCARD\r\n`,
  );
});
