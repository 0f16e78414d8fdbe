import { normalizeBarcode } from './normalizeBarcode.js';

/** Android serializes a missing `raw` or `data` as this string. */
const ANDROID_MISSING_VALUE = 'null';

/** On Android `data` is display text and `raw` is complete. iOS has only `data`, which is complete. */
function getCompleteText({ raw, data }) {
  if (typeof raw !== 'string') {
    return data;
  }
  return [raw, data].find((text) => text && text !== ANDROID_MISSING_VALUE);
}

function getBounds({ bounds }) {
  const hasArea = bounds?.size?.width > 0 && bounds.size.height > 0;
  if (!hasArea) {
    return null;
  }
  const { origin, size } = bounds;
  return { x: origin.x, y: origin.y, width: size.width, height: size.height };
}

/**
 * Converts expo-camera's scan event to `{ format, rawValue, bounds }`, or to null if it holds no
 * text. `bounds` is `{ x, y, width, height }` in points of the camera view, or null.
 */
export function normalizeScanEvent(event) {
  const barcode = normalizeBarcode(event.type, getCompleteText(event));
  return barcode && { ...barcode, bounds: getBounds(event) };
}
