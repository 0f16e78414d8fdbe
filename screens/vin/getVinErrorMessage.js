import { VIN_LENGTH, VinError } from '../../functions/shared/parseVin';

/** The digit that each excluded letter is usually a misreading of. */
const SIMILAR_DIGITS = { I: 1, O: 0, Q: 0 };

/** `vin` and `error` come from parseVin. */
export function getVinErrorMessage({ vin, error }, t) {
  if (error === VinError.INVALID_LENGTH) {
    return t('vehicle.vin.invalidLength', { characterCount: vin.length, totalCount: VIN_LENGTH });
  }
  const [character] = vin.match(/[IOQ]|[^A-Z0-9]/u);
  return character in SIMILAR_DIGITS
    ? t('vehicle.vin.excludedLetter', { character, digit: SIMILAR_DIGITS[character] })
    : t('vehicle.vin.invalidCharacter', { character });
}
