import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { renderAttempts } from './renderAttempts';

const READER_OPTIONS = {
  formats: [
    'Aztec',
    'Codabar',
    'Code39',
    'Code93',
    'Code128',
    'DataMatrix',
    'EAN8',
    'EAN13',
    'ITF',
    'PDF417',
    'QRCode',
    'UPCA',
    'UPCE',
  ],
  textMode: 'Plain',
};

/** Android's WebView rejects `fetch` for the `file://` URL of a bundled asset. */
function loadWasmBinary() {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', wasmUrl);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot load wasmUrl=${wasmUrl}`));
    request.send();
  });
}

let modulePreparation = null;

/** Instantiates the bundled wasm once. Without `wasmBinary`, the library downloads it from a CDN. */
async function prepareReader() {
  modulePreparation ??= loadWasmBinary().then((wasmBinary) =>
    prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true }),
  );
  try {
    await modulePreparation;
  } catch (error) {
    modulePreparation = null;
    throw error;
  }
}

async function loadImage(pngBase64) {
  const image = new Image();
  image.src = `data:image/png;base64,${pngBase64}`;
  await image.decode();
  return image;
}

/** zxing expands UPC-E to 13 digits; the camera reports the 8 printed ones, which `extra` holds. */
function getSymbolText({ format, text, extra }) {
  return format === 'UPCE' ? JSON.parse(extra).UPCE : text;
}

/** Returns `{ typeName, text }` for each symbol of the first attempt that finds any. */
export async function readSymbols(pngBase64) {
  const [image] = await Promise.all([loadImage(pngBase64), prepareReader()]);
  for (const { pixels, readerOptions } of renderAttempts(image)) {
    const results = await readBarcodes(pixels, { ...READER_OPTIONS, ...readerOptions });
    if (results.length > 0) {
      return results.map((result) => ({
        // The other formats are variants of their symbology, such as Code39Ext or MicroQRCode.
        typeName: result.symbology === 'EANUPC' ? result.format : result.symbology,
        text: getSymbolText(result),
      }));
    }
  }
  return [];
}
