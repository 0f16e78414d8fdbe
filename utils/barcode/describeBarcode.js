import { MAX_TITLE_CHARACTERS } from '../../functions/shared/limits.js';
import { getPayloadKind, parseBarcodePayload } from './parseBarcodePayload.js';
import { maskWifiPassword } from './payloads/parseWifi.js';

/** Control characters and direction overrides, which would hide or reorder the visible text. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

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
  url: ({ url, hostname }) => [hostname + new URL(url).pathname.replace(/\/$/, '')],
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
  const singleLine = text.replace(UNPRINTABLE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const characters = [...singleLine];
  if (characters.length <= MAX_TITLE_CHARACTERS) {
    return singleLine;
  }
  return `${characters.slice(0, MAX_TITLE_CHARACTERS - 1).join('')}…`;
}

/** Returns `{ payload, kind, icon, title }`. The title is one line and holds no Wi-Fi password. */
export function describeBarcode(barcode) {
  const payload = parseBarcodePayload(barcode);
  const kind = getPayloadKind(payload);
  const candidates = [
    ...TITLE_FIELDS[kind](payload, barcode.rawValue),
    maskWifiPassword(barcode.rawValue),
  ];
  const title = candidates.map((text) => formatTitle(text ?? '')).find(Boolean) ?? '…';
  return { payload, kind, icon: PAYLOAD_ICONS[kind], title };
}

/** Returns the fields of a finished barcode scan. */
export function createBarcodeScanFields({ format, rawValue }) {
  const { payload, title } = describeBarcode({ format, rawValue });
  return {
    mode: 'barcode',
    status: 'done',
    title,
    result: { format, rawValue, contentType: payload.contentType },
  };
}
