import { URL as PhoneUrl } from 'expo/src/winter/url';
import fc from 'fast-check';

import { BARCODE_FORMATS } from '../../../utils/barcode/barcodeFormats';
import { describeBarcode } from '../../../utils/barcode/describeBarcode';
import { parseBarcodePayload } from '../../../utils/barcode/parseBarcodePayload';
import modelLabelledCases from '../../fixtures/barcodePayloads.json';
import { parseQr } from '../../support/parseQr';

const PLAIN_TEXT = { contentType: 'text', subtype: 'plain' };

function parseVCard(...lines) {
  return parseQr(['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n'));
}

beforeAll(() => {
  global.URL = PhoneUrl;
});

test.each(modelLabelledCases)('$name', ({ format, rawValue, expected }) => {
  expect(parseBarcodePayload({ format, rawValue })).toMatchObject(expected);
});

test('never throws, and yields a title of one line', () => {
  const prefixes = modelLabelledCases.flatMap(({ rawValue }) => [rawValue, rawValue.slice(0, 14)]);
  const syntax = fc.constantFrom(...';:,\\%="(/?&\n\u001d\ud800', '\nN:', '\nADR;', '=C3', '01');
  const suffix = fc.string({ unit: fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 2 })) });
  const property = fc.property(
    fc.constantFrom(...Object.keys(BARCODE_FORMATS)),
    fc.constantFrom('', ...prefixes),
    suffix,
    (format, prefix, text) => {
      expect(describeBarcode({ format, rawValue: prefix + text }).title).toMatch(/^.{1,80}$/u);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

describe('links', () => {
  test.each([
    ['URLTO::https://example.com/a', 'https://example.com/a'],
    ['URLTO:https://example.com/a', 'https://example.com/a'],
    ['URLTO:Open at 9:00:https://example.com/a', 'https://example.com/a'],
    ['URLTO:Shop:example.com/a', 'https://example.com/a'],
    ['https:example.com/a', 'https://example.com/a'],
    ['MEBKM:URL:example.com/a;;', 'https://example.com/a'],
    ['URL:https://example.com/a', 'https://example.com/a'],
    ['\ufeff WWW.EXAMPLE.COM:8443/A', 'https://www.example.com:8443/A'],
  ])('reads %j', (rawValue, url) => {
    expect(parseQr(rawValue)).toMatchObject({ contentType: 'url', url });
  });

  test.each([
    'MEBKM:URL:javascript\\:alert(1);;',
    'URLTO:Notes:file:///notes.txt',
    'www.example',
    'HTTP:404',
  ])('treats %s as plain text', (rawValue) => {
    expect(parseQr(rawValue)).toEqual(PLAIN_TEXT);
  });

  test('adds the product fields to a GS1 Digital Link', () => {
    expect(parseQr('https://id.example.com/01/9521048733169/10/A%2F1?17=271130')).toMatchObject({
      contentType: 'url',
      gtin: '09521048733169',
      batch: 'A/1',
      expiryDate: '2027-11-30',
    });
  });
});

describe('Wi-Fi', () => {
  test('field report 4: removes every backslash escape once', () => {
    const { password } = parseQr(String.raw`WIFI:S:Box;P:a\;b\'c\/d\\\\e;;`);
    expect(password).toBe(String.raw`a;b'c/d\\e`);
  });

  test('field report 5: reads a payload without a terminator', () => {
    const payload = parseQr('WIFI:T:WPA;S:Studio;P:easel;H:0');
    expect(payload).toMatchObject({ contentType: 'wifi', isHidden: false });
  });

  test.each([
    ['an unescaped semicolon', 'WIFI:S:Loft;P:one;two;H:true;;', 'one;two'],
    ['text after the terminator', 'WIFI:S:Loft;P:one;;Welcome', 'one'],
    ['commas between fields', 'WIFI:S:Loft,P:one,T:WPA;;', 'one'],
    ['one field per line', 'WIFI:S:Loft\r\nP:one\r\nT:WPA', 'one'],
    ['a trailing space', 'WIFI:S:Loft;P:one ', 'one '],
    ['a percent sign', 'WIFI:S:Loft;P:100%25;;', '100%25'],
    ['an escaped key inside the SSID', 'WIFI:S:a\\;P:b;P:one;;', 'one'],
  ])('reads the password of a payload with %s', (_description, rawValue, expectedPassword) => {
    expect(parseQr(rawValue).password).toBe(expectedPassword);
  });

  test('accepts lower-case keys', () => {
    expect(parseQr('wifi:s:Loft;p:key;h:TRUE;;')).toMatchObject({ ssid: 'Loft', isHidden: true });
  });

  test('removes the quotes around a value that resembles hexadecimal', () => {
    expect(parseQr('WIFI:S:"CAFE";P:"12345678";;')).toMatchObject({
      ssid: 'CAFE',
      password: '12345678',
    });
  });
});

describe('contacts', () => {
  test.each([
    ['lower-case names', ['fn:Ada Fenwick'], 'Ada Fenwick'],
    ['an empty FN', ['FN:', 'N:Fenwick;Ada;;;'], 'Ada Fenwick'],
    ['a line folded with a tab', ['FN:Ada Fen', '\twick'], 'Ada Fenwick'],
    ['indented lines', ['  VERSION:3.0', '  FN:Ada'], 'Ada'],
    ['a nested card', ['AGENT:', 'BEGIN:VCARD', 'FN:Bo', 'END:VCARD', 'FN:Ada'], 'Ada'],
    ['a second card', ['N:;Ada', 'END:VCARD', 'BEGIN:VCARD', 'FN:Bo'], 'Ada'],
    ['a malformed line', ['no separator', 'FN:Ada'], 'Ada'],
    ['a colon in a quoted parameter', ['FN;X-NOTE="a:b":Ada'], 'Ada'],
    ['an escaped semicolon in N', ['N:Fen\\;wick;Ada'], 'Ada Fen;wick'],
    ['a bare encoding parameter', ['N;QUOTED-PRINTABLE:Br=C3=A4ndle;Zo=C3=AB'], 'Zoë Brändle'],
    ['Latin-1', ['FN;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Zo=EB'], 'Zoë'],
  ])('reads the name of a vCard with %s', (_description, lines, expectedName) => {
    expect(parseVCard(...lines).name).toBe(expectedName);
  });

  test('joins the components of an address', () => {
    expect(parseVCard('ADR;TYPE=WORK:;;1 Quay St;Cork;;T12;Ireland').addresses).toEqual([
      '1 Quay St, Cork, T12, Ireland',
    ]);
  });

  test('keeps an escaped comma inside a MECARD name', () => {
    expect(parseQr('MECARD:N:Acme\\, Inc.;;').name).toBe('Acme, Inc.');
  });

  test('treats a card without fields as plain text', () => {
    expect(parseVCard('VERSION:3.0')).toEqual(PLAIN_TEXT);
  });
});

describe('products', () => {
  test.each([
    ['upc_a', '614141207336'],
    ['ean13', '614141207336'],
    ['ean13', '0614141207336'],
  ])('field report 6: %s %s has the same 14-digit gtin', (format, rawValue) => {
    expect(parseBarcodePayload({ format, rawValue }).gtin).toBe('00614141207336');
  });

  test.each([
    ['upc_e', '00012345000065'],
    ['ean8', '00000001234565'],
  ])('field report 6: expands 8 digits by format %s', (format, expectedGtin) => {
    expect(parseBarcodePayload({ format, rawValue: '01234565' }).gtin).toBe(expectedGtin);
  });

  test.each([
    ']d20109528455019275',
    '\u001d0109528455019275',
    '(01)09528455019275',
    '[01]09528455019275[10]L55',
    '\u00e80109528455019275',
    '10L55<GS>0109528455019275',
    '(17)271231(01)09528455019275',
    '10L55\u001d0109528455019275',
    ']Q3003952123400000071810109528455019275',
  ])('field report 8: the element string %j is a product', (rawValue) => {
    expect(parseBarcodePayload({ format: 'datamatrix', rawValue })).toMatchObject({
      contentType: 'product',
      gtin: '09528455019275',
    });
  });

  test('reads the batch, serial number and expiry date', () => {
    expect(parseQr('01095284550192751727120010L55\u001d21S8830')).toMatchObject({
      batch: 'L55',
      serialNumber: 'S8830',
      expiryDate: '2027-12',
    });
  });

  test.each([
    ['ean13', '9521048733160'],
    ['itf14', '30712345'],
    ['code128', '9521048733169'],
    ['code128', ']C10209528455019275'],
  ])('treats %s %s as plain text', (format, rawValue) => {
    expect(parseBarcodePayload({ format, rawValue })).toEqual(PLAIN_TEXT);
  });
});

describe('text subtypes', () => {
  test.each([
    ['MAILTO:a%2Bb@example.com?Subject=Hi%21', { recipient: 'a+b@example.com', subject: 'Hi!' }],
    ['SMTP:a@example.com:Hi:At 9:30', { subtype: 'email', subject: 'Hi', body: 'At 9:30' }],
    ['help@example.com', { subtype: 'email', recipient: 'help@example.com' }],
    ['TEL:%2B12025550108', { subtype: 'phone', phoneNumber: '+12025550108' }],
    ['SMSTO:+12025550110:Zone: 14?', { phoneNumber: '+12025550110', body: 'Zone: 14?' }],
    ['sms:+12025550110&body=Hi', { subtype: 'sms', body: 'Hi' }],
    ['geo:-33.86,151.2;u=35', { coordinates: '-33.86,151.2', query: null }],
    ['geo:0,0?q=Central+Station', { coordinates: null, query: 'Central Station' }],
    ['geo:46.5,7.9,', { coordinates: '46.5,7.9' }],
    ['geo:?q=Cafe', { coordinates: null, query: 'Cafe' }],
    ['MATMSG:TO:a@example.com;BODY:Two nights; one room;;', { body: 'Two nights; one room' }],
    ['geo:95,10', PLAIN_TEXT],
    ['Tel: ask at the desk', PLAIN_TEXT],
  ])('reads %s', (rawValue, expectedFields) => {
    expect(parseQr(rawValue)).toMatchObject(expectedFields);
  });

  test('field report 9: keeps a stray percent sign', () => {
    expect(parseQr('sms:+12025550112?body=Send 20% voucher').body).toBe('Send 20% voucher');
  });

  test('reads the event of a calendar and ignores its time zone rules and alarm', () => {
    const lines = [
      'BEGIN:VCALENDAR',
      ...['BEGIN:VTIMEZONE', 'DTSTART:19700101T000000', 'END:VTIMEZONE'],
      ...['BEGIN:VEVENT', 'DTSTART;TZID=Europe/Berlin:20270306T100000'],
      ...['BEGIN:VALARM', 'DESCRIPTION:Reminder', 'END:VALARM', 'END:VEVENT'],
    ];
    expect(parseQr(lines.join('\r\n'))).toMatchObject({
      start: { dateTime: '2027-03-06T10:00:00', timeZone: 'Europe/Berlin' },
      description: null,
    });
  });
});
