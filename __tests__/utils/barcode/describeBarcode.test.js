import { describeBarcode } from '../../../utils/barcode/describeBarcode';
import { barcodeResult } from '../../../utils/results/barcode';

const WIFI_RESULTS = [
  { format: 'qr', contentType: 'wifi', rawValue: 'WIFI:P:top\\;secret;S:Loft;;' },
  { format: 'qr', contentType: 'text', rawValue: 'WIFI:T:WPA;P:top\\;secret;;' },
  { format: 'qr', contentType: 'text', rawValue: 'Guests: WIFI:S:Loft;P:secret;;' },
  { format: 'qr', contentType: 'text', rawValue: 'WIFI:T:WPA;P:top;secret;;' },
  { format: 'qr', contentType: 'text', rawValue: 'WI-FI:S:Loft;P:secret;;' },
  { format: 'qr', contentType: 'wifi', rawValue: 'WIFI:S:Loft\nP:secret' },
  { format: 'qr', contentType: 'text', rawValue: 'SMSTO::WIFI:S:Loft;P:secret;;' },
  { format: 'qr', contentType: 'contact', rawValue: 'BEGIN:VCARD\nNOTE:WIFI:S:Loft;P:secret;;' },
];

test.each([
  ['https://bank.example@login.example.net/verify?id=1', 'login.example.net/verify'],
  ['https://example.com', 'example.com'],
  ['WIFI:S:Loft;P:secret;;', 'Loft'],
  ['MECARD:TEL:+12025550181;;', '+12025550181'],
  ['(01)19527339004816(10)R19', '19527339004816'],
  ['First line\r\nSecond\u202eline', 'First line Second line'],
  ['😀'.repeat(100), `${'😀'.repeat(39)}…`],
])('titles %j as %j', (rawValue, expectedTitle) => {
  expect(describeBarcode({ format: 'qr', rawValue }).title).toBe(expectedTitle);
});

test.each([
  ['caf%C3%A9', 'café'],
  ['café', 'café'],
  ['Spring%20menu.pdf', 'Spring menu.pdf'],
  ['%E6%9D%B1%E4%BA%AC', '東京'],
  ['1939%E2%80%931945', '1939–1945'],
])('titles the URL path %s as %s', (path, expectedPath) => {
  const { title } = describeBarcode({ format: 'qr', rawValue: `https://a.example/${path}` });
  expect(title).toBe(`a.example/${expectedPath}`);
});

test.each([
  ['a line feed', 'a%0Ab'],
  ['a direction override', '%E2%80%AEfdp.exe'],
  ['a direction mark', 'a%E2%80%8Fb'],
  ['a right-to-left letter', '%D7%90/b.example'],
  ['an invisible letter', '%E3%85%A4b.example'],
  ['a wide space', '%E3%80%80b.example'],
  ['a mark drawn over the slash', '%CC%B6.b.example'],
  ['a slash look-alike', '%E2%88%95b.example'],
  ['a dot look-alike', 'b%E3%80%82example'],
  ['a padlock', '%F0%9F%94%92b.example'],
  ['URL delimiters', '%3A%2F%2F%40b.example'],
  ['invalid UTF-8', 'caf%E9'],
])('keeps a URL path with %s encoded in the title', (_description, path) => {
  const { title } = describeBarcode({ format: 'qr', rawValue: `https://a.example/${path}` });
  expect(title).toBe(`a.example/${path}`);
});

test('keeps the URL of the payload encoded', () => {
  const rawValue = 'https://a.example/caf%C3%A9';
  expect(describeBarcode({ format: 'qr', rawValue }).payload.url).toBe(rawValue);
});

test.each(WIFI_RESULTS)('keeps the password of $rawValue out of the title', (result) => {
  expect(describeBarcode(result).title).not.toContain('secret');
});

test.each(WIFI_RESULTS)('keeps the password of $rawValue out of the search text', (result) => {
  expect(barcodeResult.getSearchText({ result })).not.toContain('secret');
});

test('makes a quoted-printable contact searchable by its decoded name', () => {
  const rawValue = 'BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB\nEND:VCARD';
  const result = { format: 'qr', contentType: 'contact', rawValue };
  expect(barcodeResult.getSearchText({ result })).toBe('Zoë');
});
