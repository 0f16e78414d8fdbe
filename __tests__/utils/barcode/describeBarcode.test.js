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
