import sharp from 'sharp';
import { encodeSymbol } from '../../utils/barcode/encodeSymbol.js';
import { importImages, openApp } from './device.js';

const IMAGE_SIDE_PX = 900;

/** Opens the Barcode camera on a view that holds no code. */
export function openEmptyBarcodeCamera(page) {
  return openApp(page, '/camera?mode=barcode', { sampleName: 'food' });
}

/** Draws a code and imports it through the gallery. */
export async function importBarcode(page, rawValue, format = 'qr') {
  const { width, height, path } = encodeSymbol({ format, rawValue });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIDE_PX}" height="${IMAGE_SIDE_PX}"
    viewBox="0 0 ${width} ${height}" preserveAspectRatio="none"><path d="${path}"/></svg>`;
  // The background stays transparent, as in the downloads of many generators.
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  await importImages(page, [{ name: 'code.png', mimeType: 'image/png', buffer }]);
}
