import { createQueryString, encodeUrlComponent } from '../links/urlComponents.js';

/** Keeps digits, `+`, `*`, `#` and the pause character. An extension is dialed after a pause. */
function encodePhoneNumber(phoneNumber) {
  return phoneNumber
    .replace(/\s*(;ext=|ext\.?|x)\s*(?=\d+$)/i, ',')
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
