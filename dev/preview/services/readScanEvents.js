import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** zxing's symbologies that expo-camera reads, under expo-camera's names. */
const EXPO_TYPES = {
  Aztec: 'aztec',
  Codabar: 'codabar',
  Code39: 'code39',
  Code93: 'code93',
  Code128: 'code128',
  DataMatrix: 'datamatrix',
  EAN8: 'ean8',
  EAN13: 'ean13',
  ITF: 'itf14',
  PDF417: 'pdf417',
  QRCode: 'qr',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
};
const ZXING_OVERRIDES = { locateFile: (fileName) => `/vendor/${fileName}` };

/** Converts a point of `frame` to the view that `frame` covers. */
function toViewPoint({ x, y }, frame, viewSize) {
  const scale = Math.max(viewSize.width / frame.width, viewSize.height / frame.height);
  return {
    x: (x - frame.width / 2) * scale + viewSize.width / 2,
    y: (y - frame.height / 2) * scale + viewSize.height / 2,
  };
}

function createScanEvent({ format, symbology, text, position }, frame, viewSize) {
  const { topLeft, topRight, bottomRight, bottomLeft } = position;
  const cornerPoints = [topLeft, topRight, bottomRight, bottomLeft].map((point) =>
    toViewPoint(point, frame, viewSize),
  );
  const xs = cornerPoints.map((point) => point.x);
  const ys = cornerPoints.map((point) => point.y);
  const origin = { x: Math.min(...xs), y: Math.min(...ys) };
  const size = { width: Math.max(...xs) - origin.x, height: Math.max(...ys) - origin.y };
  const type = EXPO_TYPES[format] ?? EXPO_TYPES[symbology];
  return { type, data: text, raw: text, cornerPoints, bounds: { origin, size } };
}

/** Decodes the ImageData `frame` into the events that expo-camera sends on Android. */
export async function readScanEvents(frame, viewSize) {
  prepareZXingModule({ overrides: ZXING_OVERRIDES });
  const results = await readBarcodes(frame, { textMode: 'Plain' });
  return results
    .map((result) => createScanEvent(result, frame, viewSize))
    .filter((event) => event.type);
}
