import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { encodeSymbol } from '../../../utils/barcode/encodeSymbol';
import { normalizeBarcode } from '../../../utils/barcode/normalizeBarcode';

const MODULE_SIZE_PX = 3;
const BAR_HEIGHT_PX = 40;

function rasterizeSymbol(symbol) {
  const rowHeight = symbol.height === 1 ? BAR_HEIGHT_PX : MODULE_SIZE_PX;
  const width = symbol.width * MODULE_SIZE_PX;
  const height = symbol.height * rowHeight;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [, x, y, runLength] of symbol.path.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
    for (let row = y * rowHeight; row < (Number(y) + 1) * rowHeight; row += 1) {
      const offset = (row * width + x * MODULE_SIZE_PX) * 4;
      data.fill(0, offset, offset + runLength * MODULE_SIZE_PX * 4);
    }
  }
  return { data, width, height };
}

async function decodeSymbol(symbol) {
  const [{ format, text }] = await readBarcodes(rasterizeSymbol(symbol), { textMode: 'Plain' });
  return normalizeBarcode(format, text);
}

beforeAll(() => {
  // zxing runs in a WebView, whose TextDecoder reads UTF-16. Expo's polyfill does not.
  global.TextDecoder = TextDecoder;
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
});

test.each([
  ['qr', 'WIFI:S:Gästehaus ☕;;'],
  ['ean13', '9521048733169'],
  ['ean8', '95204819'],
  ['upc_a', '614141207336'],
  ['itf14', '19521048733166'],
  ['code39', 'ASSET-731'],
  ['code93', 'Asset-731'],
  ['code128', 'Parcel 0042'],
  ['codabar', '40156'],
])('redraws %s %s so that a decoder reads the same code', async (format, rawValue) => {
  expect(await decodeSymbol(encodeSymbol({ format, rawValue }))).toEqual({ format, rawValue });
});

test('redraws UPC-E so that a decoder reads its GTIN', async () => {
  const symbol = encodeSymbol({ format: 'upc_e', rawValue: '05831904' });
  expect(await decodeSymbol(symbol)).toEqual({ format: 'upc_e', rawValue: '0058000003194' });
});

test.each([
  ['pdf417', 'Boarding pass'],
  ['code39', 'lower case'],
  ['ean13', '9521048733160'],
])('draws %s %s as a QR code', async (format, rawValue) => {
  expect(await decodeSymbol(encodeSymbol({ format, rawValue }))).toEqual({
    format: 'qr',
    rawValue,
  });
});

test('returns null for more bytes than a QR code holds', () => {
  expect(encodeSymbol({ format: 'qr', rawValue: '1'.repeat(2954) })).toBeNull();
});
