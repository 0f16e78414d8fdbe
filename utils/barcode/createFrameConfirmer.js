import { BARCODE_FORMATS, isSameBarcode } from './barcodeFormats.js';

/**
 * Returns `confirmFrame(barcode)`, which takes every normalized scan event in order and tells
 * whether to trust it. A matrix code has error correction, so one frame is enough; a linear code
 * must equal the previous frame.
 */
export function createFrameConfirmer() {
  let previousBarcode = null;

  return function confirmFrame(barcode) {
    const matchesPreviousFrame =
      previousBarcode !== null && isSameBarcode(previousBarcode, barcode);
    previousBarcode = barcode;
    return matchesPreviousFrame || !BARCODE_FORMATS[barcode.format].isLinear;
  };
}
