const GTIN_DIGIT_COUNT = 14;

function computeCheckDigit(dataDigits) {
  const weightedSum = [...dataDigits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

/** Pads a GTIN-8, -12, -13 or -14 to 14 digits. Returns null for a wrong length or check digit. */
export function parseGtin(digits) {
  const isValid =
    /^(\d{8}|\d{12,14})$/.test(digits) && digits.endsWith(computeCheckDigit(digits.slice(0, -1)));
  return isValid ? digits.padStart(GTIN_DIGIT_COUNT, '0') : null;
}

/** The sixth data digit of UPC-E selects where the suppressed zeros belong. */
function restoreZeros(data) {
  const lastDigit = data[5];
  if (lastDigit <= '2') {
    return `${data.slice(0, 2)}${lastDigit}0000${data.slice(2, 5)}`;
  }
  if (lastDigit === '3') {
    return `${data.slice(0, 3)}00000${data.slice(3, 5)}`;
  }
  if (lastDigit === '4') {
    return `${data.slice(0, 4)}00000${data[4]}`;
  }
  return `${data.slice(0, 5)}0000${lastDigit}`;
}

/** Expands 6 to 8 digits of UPC-E to UPC-A. Any other `digits` are returned unchanged. */
export function expandUpcE(digits) {
  const match = /^([01])(\d{6})(\d)?$/.exec(digits.length === 6 ? `0${digits}` : digits);
  if (!match) {
    return digits;
  }
  const [, numberSystem, data, checkDigit] = match;
  const dataDigits = numberSystem + restoreZeros(data);
  return dataDigits + (checkDigit ?? computeCheckDigit(dataDigits));
}

/** Returns the shortest standard form of a 14-digit `gtin`, which is the one that shops index. */
export function shortenGtin(gtin) {
  return gtin.replace(/^(000000|00|0)/, '');
}
