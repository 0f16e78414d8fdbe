import { createQueryString, encodeUrlComponent } from '../links/urlComponents.js';

/** The keypad digit of each letter from A to Z. */
const KEYPAD_DIGITS = '22233344455566677778889999';
const VANITY_NUMBER_PATTERN = /^[\d\s+().-]*\d{3}-[A-Z]{2}[A-Z\d-]*$/;
const EXTENSION_MARKER_PATTERN = /\s*(?:;ext=|ext[.:]?|[xpw;])\s*(?=\d+#?$)/i;
/** As in +44 (0)20: the zero is dialed only without the country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d+)[\s-]*\(0\)/;

/** Converts a number such as 1-800-FLOWERS. Other letters, such as a label, stay. */
function convertVanityLetters(phoneNumber) {
  if (!VANITY_NUMBER_PATTERN.test(phoneNumber)) {
    return phoneNumber;
  }
  const firstLetterCode = 'A'.charCodeAt(0);
  return phoneNumber.replace(
    /[A-Z]/g,
    (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - firstLetterCode],
  );
}

/** Keeps digits, `+`, `*`, `#` and the pause character. An extension is dialed after a pause. */
function encodePhoneNumber(phoneNumber) {
  return convertVanityLetters(phoneNumber.replace(EXTENSION_MARKER_PATTERN, ','))
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(/;.*/, '')
    .replace(/[^\d+*#,]/g, '')
    .replace(/#/g, '%23');
}

export function createPhoneUrl(phoneNumber) {
  return `tel:${encodePhoneNumber(phoneNumber)}`;
}

/** `platform` is Platform.OS: Messages on iOS expects `&` before the body. */
export function createSmsUrl({ phoneNumber, body }, platform) {
  const query = createQueryString({ body });
  const platformQuery = platform === 'ios' ? query.replace('?', '&') : query;
  return `sms:${encodePhoneNumber(phoneNumber ?? '')}${platformQuery}`;
}

function removeLineBreaks(headerValue) {
  return (headerValue ?? '').replace(/[\r\n]+/g, ' ');
}

/** Holds only the fields that the result shows, so a code cannot add a hidden `bcc`. */
export function createEmailUrl({ recipient, subject, body }) {
  const addresses = removeLineBreaks(recipient)
    .split(',')
    .map((address) => encodeUrlComponent(address.trim()).replace('%40', '@'));
  const query = createQueryString({ subject: removeLineBreaks(subject), body });
  return `mailto:${addresses.join(',')}${query}`;
}

/** `platform` is Platform.OS: iOS has no handler for `geo:`. */
export function createMapUrl({ coordinates, query }, platform) {
  if (platform === 'ios') {
    return `maps://${createQueryString({ ll: coordinates, q: query ?? coordinates })}`;
  }
  return `geo:${coordinates ?? '0,0'}${createQueryString({ q: query ?? coordinates })}`;
}
