export const VIN_LENGTH = 17;

export const VinError = Object.freeze({
  INVALID_LENGTH: 'INVALID_LENGTH',
  INVALID_CHARACTER: 'INVALID_CHARACTER',
});

export const CHECK_DIGIT_INDEX = 8;
const YEAR_CYCLE_INDEX = 6;
const YEAR_CODE_INDEX = 9;
const WMI_LENGTH = 3;
const IMPORT_MARKER = 'I';

const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// prettier-ignore
const LETTER_VALUES = {
  A: 1, B: 2, C: 3, D: 4, E: 5, F: 6, G: 7, H: 8,
  J: 1, K: 2, L: 3, M: 4, N: 5, P: 7, R: 9,
  S: 2, T: 3, U: 4, V: 5, W: 6, X: 7, Y: 8, Z: 9,
};

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CYCLE_START_YEAR = 1980;
export const YEAR_CYCLE_LENGTH = YEAR_CODES.length;

/** Upper-cases and removes spaces, dashes and the invisible characters that pasting brings. */
export function normalizeVin(input) {
  return input
    .normalize('NFKC')
    .replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2010-\u2015\u2212-]/g, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function computeCheckDigit(vin) {
  const weightedSum = POSITION_WEIGHTS.reduce((sum, weight, index) => {
    return sum + weight * (LETTER_VALUES[vin[index]] ?? Number(vin[index]));
  }, 0);
  const remainder = weightedSum % 11;
  return remainder === 10 ? 'X' : String(remainder);
}

function getModelYear(vin, currentYear) {
  const yearOffset = YEAR_CODES.indexOf(vin[YEAR_CODE_INDEX]);
  if (yearOffset === -1) {
    return null;
  }
  const firstCycleYear = FIRST_CYCLE_START_YEAR + yearOffset;
  const secondCycleYear = firstCycleYear + YEAR_CYCLE_LENGTH;
  const isSecondCycle = /[A-Z]/.test(vin[YEAR_CYCLE_INDEX]) && secondCycleYear <= currentYear + 1;
  return isSecondCycle ? secondCycleYear : firstCycleYear;
}

function removeImportMarker(vin) {
  return vin.length === VIN_LENGTH + 1 && vin.startsWith(IMPORT_MARKER) ? vin.slice(1) : vin;
}

/** A short `vin` can still be in progress, so its invalid character is reported before its length. */
function findVinError(vin) {
  const characterCount = [...vin].length;
  if (characterCount > VIN_LENGTH) {
    return VinError.INVALID_LENGTH;
  }
  if (/[^A-HJ-NPR-Z0-9]/.test(vin)) {
    return VinError.INVALID_CHARACTER;
  }
  return characterCount < VIN_LENGTH ? VinError.INVALID_LENGTH : null;
}

/**
 * Returns `{ vin, checksumValid, wmi, modelYear }`, or `{ vin, error }` with a VinError.
 * `inputSource` is 'keyboard' or 'barcode'. `modelYear` is an estimate: year codes repeat every 30
 * years, and some European and heavy vehicles ignore the position 7 rule that selects the cycle.
 */
export function parseVin(input, { inputSource = 'keyboard', currentYear } = {}) {
  const normalizedVin = normalizeVin(input);
  const vin = inputSource === 'barcode' ? removeImportMarker(normalizedVin) : normalizedVin;
  const error = findVinError(vin);
  if (error) {
    return { vin, error };
  }
  return {
    vin,
    checksumValid: vin[CHECK_DIGIT_INDEX] === computeCheckDigit(vin),
    wmi: vin.slice(0, WMI_LENGTH),
    modelYear: getModelYear(vin, currentYear),
  };
}
