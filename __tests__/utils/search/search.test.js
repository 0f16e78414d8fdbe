import { createBarcodeScanFields } from '../../../utils/barcode/createBarcodeScanFields';
import { createExcerpt } from '../../../utils/search/createExcerpt';
import { createSearchIndex } from '../../../utils/search/createSearchIndex';
import { splitQuery } from '../../../utils/search/foldText';

const createTextScan = (text) => ({ mode: 'ocr', title: 'Receipt', result: { text } });
const isMatch = (scan, query) =>
  createSearchIndex().searchScans([scan], splitQuery(query)).length === 1;

test.each([
  ['Café Müller', 'cafe muller'],
  ['cafe', 'CAFÉ'],
  ['Cafe\u0301', 'caf\u00e9'],
  ['red winter coat', 'coat red'],
  ['Hauptstraße', 'strasse'],
  ['the tenant’s key', "tenant's"],
  ['東京タワーの夜景', 'タワー'],
  ['total 12', '  receipt\u00a0total '],
  ['salt and pepper', '"salt, pepper"'],
  ['1,250.00 (net)', '1,250.00 (net'],
])('finds %j by %j', (text, query) => {
  expect(isMatch(createTextScan(text), query)).toBe(true);
});

test('needs every word', () => {
  expect(isMatch(createTextScan('red coat'), 'red hat')).toBe(false);
});

test('does not find a Wi-Fi code by its password', () => {
  const scan = createBarcodeScanFields({
    format: 'qr',
    rawValue: 'WIFI:T:WPA;S:Harbor;P:hunter22;;',
  });

  expect(isMatch(scan, 'hunter22')).toBe(false);
});

test('finds the new text of a changed scan', () => {
  const index = createSearchIndex();
  index.searchScans([createTextScan('before')], ['before']);

  expect(index.searchScans([createTextScan('after')], ['after'])).toHaveLength(1);
});

test.each([
  [
    'Große Straße am Café Nord',
    'cafe',
    { before: 'Große Straße am ', match: 'Café', after: ' Nord' },
  ],
  ['one\ntwo\n\nthree', 'two', { before: 'one ', match: 'two', after: ' three' }],
  [
    `${'word '.repeat(40)}deposit`,
    'deposit',
    { before: '…word word word word ', match: 'deposit', after: '' },
  ],
])('cuts the excerpt of %j around %j', (text, query, expected) => {
  expect(createExcerpt(text, splitQuery(query))).toEqual(expected);
});
