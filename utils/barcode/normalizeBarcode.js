import { findBarcodeFormat, isSameBarcode } from './barcodeFormats.js';

const UPC_A_PATTERN = /^0?(\d{12})$/;
const CODABAR_GUARDS_PATTERN = /^[A-D](.+)[A-D]$/i;

/**
 * Returns the same `{ format, rawValue }` for a symbol whichever decoder read it, or null for an
 * unsupported `typeName` or an empty `text`.
 */
export function normalizeBarcode(typeName, text) {
  const format = findBarcodeFormat(typeName);
  if (!format || !text) {
    return null;
  }
  // Decoders report UPC-A as either format, with or without the leading zero of EAN-13.
  if ((format === 'ean13' || format === 'upc_a') && UPC_A_PATTERN.test(text)) {
    return { format: 'upc_a', rawValue: text.replace(UPC_A_PATTERN, '$1') };
  }
  // Only some decoders include Codabar's start and stop characters.
  if (format === 'codabar') {
    return { format, rawValue: text.replace(CODABAR_GUARDS_PATTERN, '$1') };
  }
  return { format, rawValue: text };
}

/** Normalizes the `{ typeName, text }` symbols of one image and keeps one of each. */
export function normalizeSymbols(symbols) {
  const barcodes = symbols.flatMap(({ typeName, text }) => normalizeBarcode(typeName, text) ?? []);
  return barcodes.filter(
    (barcode, index) => barcodes.findIndex((other) => isSameBarcode(barcode, other)) === index,
  );
}
