import { readFileSync } from 'node:fs';
import { parseVin, VinError } from '../../../functions/shared/parseVin.js';

const CASES = JSON.parse(readFileSync(new URL('../fixtures/vins.json', import.meta.url), 'utf8'));
const KEYBOARD = { inputSource: 'keyboard', currentYear: 2027 };
const BARCODE = { inputSource: 'barcode', currentYear: 2027 };

test.each(CASES)('parses a VIN: $name', ({ input, source = 'keyboard', expected }) => {
  expect(parseVin(input, { inputSource: source, currentYear: 2027 })).toMatchObject(expected);
});

test.each([
  ['a trailing newline', '1HGCM82633A004352\n'],
  ['en dashes', '1HG–CM8263–3A004352'],
  ['invisible characters', '\u202a1HGCM826\u200b33A004352\u00a0'],
  ['full-width letters', '１ＨＧCM82633A004352'],
])('accepts a pasted VIN with %s', (_name, input) => {
  expect(parseVin(input, KEYBOARD)).toMatchObject({
    vin: '1HGCM82633A004352',
    checksumValid: true,
  });
});

test('field report 10: decodes a scanned import marker plus 17 characters', () => {
  expect(parseVin('I1HGCM82633A004352', BARCODE).vin).toBe('1HGCM82633A004352');
});

test('field report 10: rejects an I typed within 17 characters', () => {
  expect(parseVin('IHGCM82633A004352', KEYBOARD).error).toBe(VinError.INVALID_CHARACTER);
});

test.each([
  ['1G1AZ3759AR213595', 1980],
  ['2T1BURHE8AC756118', 2010],
])('field report 11: position 7 of %s selects the cycle of %i', (vin, expectedYear) => {
  expect(parseVin(vin, KEYBOARD).modelYear).toBe(expectedYear);
});

test('field report 11: no year code gives a year after next year', () => {
  const modelYears = [...'ABCDEFGHJKLMNPRSTVWXY123456789'].map(
    (yearCode) => parseVin(`1FUJGLDRX${yearCode}L390121`, KEYBOARD).modelYear,
  );

  expect(Math.max(...modelYears)).toBe(2028);
});

test('field report 12: position 10 of 0 gives an empty year', () => {
  expect(parseVin('ZFA3120000J328173', KEYBOARD).modelYear).toBeNull();
});

test.each([
  ['a typed import marker', 'I1HGCM82633A004352', KEYBOARD],
  ['two scanned import markers', 'II1HGCM82633A004352', BARCODE],
])('reports the length of a VIN with %s', (_name, input, options) => {
  expect(parseVin(input, options).error).toBe(VinError.INVALID_LENGTH);
});

test('reports an invalid character before the VIN is complete', () => {
  expect(parseVin('1HO', KEYBOARD).error).toBe(VinError.INVALID_CHARACTER);
});
