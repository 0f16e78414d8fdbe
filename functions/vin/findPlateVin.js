import { normalizeVin, parseVin } from '../shared/parseVin.js';

/** Returns the VIN in the text that a model read from a plate, or null. */
export function findPlateVin(plateText) {
  // No VIN contains I, O or Q, so these are misread digits, except for a leading import marker.
  const correctedText = normalizeVin(plateText)
    .replace(/^VIN:?|\*/g, '')
    .replace(/[OQ]/g, '0')
    .replace(/I(?=.{0,16}$)/g, '1');
  const { vin, error } = parseVin(correctedText, { inputSource: 'barcode' });
  return error ? null : vin;
}
