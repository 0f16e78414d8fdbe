import { ScanStatus } from '../../constants/scans.js';
import { describeBarcode } from './describeBarcode.js';

/** Returns the fields of a finished barcode scan. */
export function createBarcodeScanFields({ format, rawValue }) {
  const { payload, title } = describeBarcode({ format, rawValue });
  return {
    mode: 'barcode',
    status: ScanStatus.DONE,
    title,
    result: { format, rawValue, contentType: payload.contentType },
  };
}
