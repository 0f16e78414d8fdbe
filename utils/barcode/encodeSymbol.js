import JsBarcode from 'jsbarcode';
import createQrCode from 'qrcode-generator';

const JSBARCODE_FORMATS = {
  codabar: 'codabar',
  code39: 'CODE39',
  code93: 'CODE93FullASCII',
  code128: 'CODE128',
  ean8: 'EAN8',
  ean13: 'EAN13',
  itf14: 'ITF',
  upc_a: 'UPC',
  upc_e: 'UPCE',
};
const LINEAR_QUIET_ZONE_MODULES = 10;
const QR_QUIET_ZONE_MODULES = 4;
/** Byte capacities of version 40 at error correction levels M and L. */
const QR_LEVEL_M_MAX_BYTES = 2331;
const QR_MAX_BYTES = 2953;

function encodeLinearRows({ format, rawValue }) {
  const target = {};
  // With a `valid` callback, JsBarcode leaves `target` empty for invalid data instead of throwing.
  JsBarcode(target, rawValue, { format: JSBARCODE_FORMATS[format], flat: true, valid: () => {} });
  // JsBarcode's Code 39 would silently convert lower-case letters.
  const isAltered = format === 'code39' && rawValue !== rawValue.toUpperCase();
  if (!target.encodings || isAltered) {
    return null;
  }
  return [target.encodings.map((encoding) => encoding.data).join('')];
}

function encodeQrRows(text) {
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > QR_MAX_BYTES) {
    return null;
  }
  const qrCode = createQrCode(0, bytes.length > QR_LEVEL_M_MAX_BYTES ? 'L' : 'M');
  // The library takes one byte from each character.
  qrCode.addData(String.fromCharCode(...bytes));
  qrCode.make();
  const indexes = [...Array(qrCode.getModuleCount()).keys()];
  return indexes.map((row) => indexes.map((column) => Number(qrCode.isDark(row, column))).join(''));
}

function createSymbol(format, rows, marginX, marginY) {
  const rectangles = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map(
      (run) => `M${run.index + marginX} ${y + marginY}h${run[0].length}v1h-${run[0].length}z`,
    ),
  );
  return {
    format,
    width: rows[0].length + 2 * marginX,
    height: rows.length + 2 * marginY,
    path: rectangles.join(''),
  };
}

/**
 * Returns `{ format, width, height, path }`: an SVG path in modules, quiet zone included. A linear
 * code keeps its format and is one module high; any other becomes a QR code. Returns null if
 * `rawValue` exceeds QR_MAX_BYTES.
 */
export function encodeSymbol(barcode) {
  const linearRows = barcode.format in JSBARCODE_FORMATS && encodeLinearRows(barcode);
  if (linearRows) {
    return createSymbol(barcode.format, linearRows, LINEAR_QUIET_ZONE_MODULES, 0);
  }
  const qrRows = encodeQrRows(barcode.rawValue);
  return qrRows && createSymbol('qr', qrRows, QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES);
}
