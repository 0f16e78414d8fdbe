import { describeBarcode, getBarcodeSubtitle } from '../barcode/describeBarcode.js';
import { maskWifiPassword } from '../barcode/maskWifiPassword.js';
import { parseBarcodePayload } from '../barcode/parseBarcodePayload.js';

/** The raw value of a contact can be quoted-printable, and that of a Wi-Fi code is partly secret. */
function getSearchText({ result }) {
  if (result.contentType === 'wifi') {
    return parseBarcodePayload(result).ssid;
  }
  if (result.contentType === 'contact') {
    const { contentType, hasUndecodableField, ...fields } = parseBarcodePayload(result);
    return Object.values(fields).flat().filter(Boolean).map(maskWifiPassword).join(' ');
  }
  return maskWifiPassword(result.rawValue);
}

export const barcodeResult = {
  getSubtitle: ({ result }, t) => getBarcodeSubtitle(result, t),
  getSearchText,
  getShareText: ({ result }) => result.rawValue,
  getIcon: ({ result }) => describeBarcode(result).icon,
};
