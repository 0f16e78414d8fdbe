import { formatUrlPath } from '../links/formatUrlPath.js';
import { createScanTitle } from '../scans/scanRecord.js';
import { joinDetails } from '../text/joinText.js';
import { replaceUnprintableWithSpaces } from '../text/unprintableCharacters.js';
import { getFormatLabel } from './barcodeFormats.js';
import { maskWifiPassword } from './maskWifiPassword.js';
import { getPayloadKind, parseBarcodePayload } from './parseBarcodePayload.js';

const PAYLOAD_ICONS = {
  url: 'globe-outline',
  wifi: 'wifi-outline',
  contact: 'person-outline',
  product: 'pricetag-outline',
  email: 'mail-outline',
  phone: 'call-outline',
  sms: 'chatbubble-outline',
  geo: 'location-outline',
  event: 'calendar-outline',
  plain: 'text-outline',
};

/** The fields that name a payload, in order of preference. */
const TITLE_FIELDS = {
  url: ({ url, hostname }) => [hostname + formatUrlPath(new URL(url).pathname).replace(/\/$/, '')],
  wifi: ({ ssid }) => [ssid],
  contact: ({ name, organization, phoneNumbers, emails }) => [
    name,
    organization,
    ...phoneNumbers,
    ...emails,
  ],
  product: ({ gtin }, rawValue) => [/^\d{6,14}$/.test(rawValue) ? rawValue : gtin],
  email: ({ recipient, subject }) => [recipient, subject],
  phone: ({ phoneNumber }) => [phoneNumber],
  sms: ({ phoneNumber, body }) => [phoneNumber, body],
  geo: ({ query, coordinates }) => [query, coordinates],
  event: ({ summary, location }) => [summary, location],
  plain: () => [],
};

function formatTitle(text) {
  return createScanTitle(replaceUnprintableWithSpaces(maskWifiPassword(text)));
}

/** Returns `{ payload, kind, icon, title }`. The title is one line and holds no Wi-Fi password. */
export function describeBarcode(barcode) {
  const payload = parseBarcodePayload(barcode);
  const kind = getPayloadKind(payload);
  const candidates = [...TITLE_FIELDS[kind](payload, barcode.rawValue), barcode.rawValue];
  const title = candidates.map((text) => formatTitle(text ?? '')).find(Boolean) ?? '…';
  return { payload, kind, icon: PAYLOAD_ICONS[kind], title };
}

/** "Link · QR code" */
export function getBarcodeSubtitle(barcode, t) {
  const kind = getPayloadKind(parseBarcodePayload(barcode));
  return joinDetails([t(`barcode.kinds.${kind}`), getFormatLabel(barcode, t)]);
}
