/** The 13 symbologies, keyed by expo-camera's type names. Scan records store these keys. */
export const BARCODE_FORMATS = {
  aztec: { isLinear: false, decoderNames: ['aztec', 'azteccode'] },
  codabar: { isLinear: true, decoderNames: ['codabar'] },
  code39: { isLinear: true, decoderNames: ['code39', 'code39mod43'] },
  code93: { isLinear: true, decoderNames: ['code93'] },
  code128: { isLinear: true, decoderNames: ['code128'] },
  datamatrix: { isLinear: false, decoderNames: ['datamatrix'] },
  ean8: { isLinear: true, decoderNames: ['ean8'] },
  ean13: { isLinear: true, decoderNames: ['ean13'] },
  itf14: { isLinear: true, decoderNames: ['itf14', 'itf', 'interleaved2of5'] },
  pdf417: { isLinear: false, decoderNames: ['pdf417'] },
  qr: { isLinear: false, decoderNames: ['qr', 'qrcode'] },
  upc_a: { isLinear: true, decoderNames: ['upca'] },
  upc_e: { isLinear: true, decoderNames: ['upce'] },
};

/** Maps a decoder's type name, such as `org.iso.PDF417`, to a BARCODE_FORMATS key, or to null. */
export function findBarcodeFormat(typeName) {
  const compactName = String(typeName)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
  const format = Object.keys(BARCODE_FORMATS).find((key) =>
    BARCODE_FORMATS[key].decoderNames.some((name) => compactName.endsWith(name)),
  );
  return format ?? null;
}

export function isSameBarcode(first, second) {
  return first.format === second.format && first.rawValue === second.rawValue;
}

/** expo-camera reports Interleaved 2 of 5 of any length as `itf14`. */
export function getFormatLabel({ format, rawValue }, t) {
  const isPlainItf = format === 'itf14' && rawValue.length !== 14;
  return t(`barcode.formats.${isPlainItf ? 'itf' : format}`);
}
