/** The images in images/, which renderSamples.js draws. The first of each mode is its default. */
export const SAMPLES = [
  { name: 'document', mode: 'document', fileName: 'document.jpg' },
  { name: 'documentSecondPage', mode: 'document', fileName: 'documentSecondPage.jpg' },
  { name: 'barcode', mode: 'barcode', fileName: 'barcode.jpg' },
  { name: 'wifi', mode: 'barcode', fileName: 'wifi.jpg' },
  { name: 'ean13', mode: 'barcode', fileName: 'ean13.jpg' },
  { name: 'severalCodes', mode: 'barcode', fileName: 'severalCodes.jpg' },
  { name: 'color', mode: 'color', fileName: 'color.png' },
  { name: 'food', mode: 'food', fileName: 'food.jpg' },
  { name: 'nature', mode: 'nature', fileName: 'nature.jpg' },
  { name: 'product', mode: 'product', fileName: 'product.jpg' },
  { name: 'vehicle', mode: 'vehicle', fileName: 'vehicle.jpg' },
  { name: 'vin', mode: 'vehicle', fileName: 'vin.jpg' },
  { name: 'vinBarcode', mode: 'vehicle', fileName: 'vinBarcode.jpg' },
  { name: 'math', mode: 'math', fileName: 'math.jpg' },
  { name: 'study', mode: 'study', fileName: 'study.jpg' },
  { name: 'ocr', mode: 'ocr', fileName: 'ocr.jpg' },
];
