import Papa from 'papaparse';

import { createCollectionCsv } from '../../../utils/barcode/createCollectionCsv';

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
