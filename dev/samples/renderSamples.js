// Redraws images/ from drawings/. Run it with: node dev/samples/renderSamples.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawButterfly } from './drawings/butterfly.js';
import { drawCar } from './drawings/car.js';
import * as codes from './drawings/codes.js';
import { drawCareNotes, drawInvoice } from './drawings/documents.js';
import { drawHeadphones } from './drawings/headphones.js';
import { createSvg } from './drawings/primitives.js';
import { drawRamen } from './drawings/ramen.js';
import * as textPages from './drawings/textPages.js';
import { SAMPLES } from './index.js';

const DRAWING_BY_NAME = {
  document: drawInvoice,
  documentSecondPage: drawCareNotes,
  barcode: codes.drawUrlCode,
  wifi: codes.drawWifiCode,
  ean13: codes.drawProductCode,
  severalCodes: codes.drawSeveralCodes,
  color: textPages.drawRedSheet,
  food: drawRamen,
  nature: drawButterfly,
  product: drawHeadphones,
  vehicle: drawCar,
  vin: codes.drawVinPlate,
  vinBarcode: codes.drawVinBarcode,
  math: textPages.drawEquation,
  study: textPages.drawStudyNotes,
  ocr: textPages.drawPrintedPage,
};

for (const { name, fileName } of SAMPLES) {
  const image = sharp(Buffer.from(createSvg(DRAWING_BY_NAME[name]()))).removeAlpha();
  const encodedImage = fileName.endsWith('.png')
    ? image.png({ compressionLevel: 9 })
    : image.jpeg({ quality: 82, mozjpeg: true });
  const { size } = await encodedImage.toFile(
    fileURLToPath(new URL(`images/${fileName}`, import.meta.url)),
  );
  console.log(`${fileName}: ${Math.round(size / 1024)} KB`);
}
