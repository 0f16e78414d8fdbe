import { FORMAT_VERSION } from '../../constants/scans.js';

export function isPaletteRecord(value) {
  return (
    value?.formatVersion === FORMAT_VERSION &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    Number.isSafeInteger(value.createdAt) &&
    Number.isSafeInteger(value.updatedAt) &&
    Array.isArray(value.colors) &&
    value.colors.every((color) => /^#[0-9A-F]{6}$/.test(color?.hex))
  );
}
