import { parseBarcodePayload } from '../../utils/barcode/parseBarcodePayload';

export function parseQr(rawValue) {
  return parseBarcodePayload({ format: 'qr', rawValue });
}
