import { parseContact } from './payloads/parseContact.js';
import { parseEvent } from './payloads/parseEvent.js';
import { parseGeo } from './payloads/parseGeo.js';
import { parseLink } from './payloads/parseLink.js';
import { parseEmail, parsePhone, parseSms } from './payloads/parseMessage.js';
import { parseProduct } from './payloads/parseProduct.js';
import { parseWifi } from './payloads/parseWifi.js';

/** Each takes `(text, format)` and returns its payload or null. */
const PAYLOAD_PARSERS = [
  parseLink,
  parseProduct,
  parseWifi,
  parseContact,
  parseEvent,
  parseEmail,
  parsePhone,
  parseSms,
  parseGeo,
];

/**
 * Returns `{ contentType, ...fields }`, where `contentType` is url, wifi, contact, product or text.
 * Text has a `subtype`: email, phone, sms, geo, event or plain. Never throws.
 */
export function parseBarcodePayload({ format, rawValue }) {
  // Trailing spaces stay: they can end a Wi-Fi password.
  const text = String(rawValue ?? '')
    .trimStart()
    .replace(/[\r\n\0]+$/, '');
  for (const parsePayload of PAYLOAD_PARSERS) {
    const payload = parsePayload(text, format);
    if (payload) {
      return payload;
    }
  }
  return { contentType: 'text', subtype: 'plain' };
}

/** Merges `contentType` and `subtype` into the one key that selects a label, icon and layout. */
export function getPayloadKind(payload) {
  return payload.subtype ?? payload.contentType;
}
