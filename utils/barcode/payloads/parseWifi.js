import { readEscapedFields, removeEscapes } from './escapedFields.js';

/** The format quotes a value that could be mistaken for hexadecimal bytes. */
const QUOTED_HEX_PATTERN = /^"([0-9a-f]+)"$/i;
const PASSWORD_FIELD_PATTERN = /([:;]\s*P:)(?:\\[^]|[^;])+/gi;
export const PASSWORD_MASK = '••••••••';

/** Spaces are significant in an SSID and in a password. */
function getExactValue(fields, key) {
  const [escapedValue] = fields.getEscapedValues(key);
  return escapedValue ? removeEscapes(escapedValue.replace(QUOTED_HEX_PATTERN, '$1')) : null;
}

export function parseWifi(text) {
  const fields = readEscapedFields(text, 'WIFI:');
  const ssid = fields && getExactValue(fields, 'S');
  if (!ssid) {
    return null;
  }
  const security = fields.getValue('T');
  return {
    contentType: 'wifi',
    ssid,
    password: getExactValue(fields, 'P'),
    security: security?.toLowerCase() === 'nopass' ? null : security,
    identity: fields.getValue('I'),
    isHidden: /^(true|yes|1)$/i.test(fields.getValue('H') ?? ''),
  };
}

/** Replaces the password of a Wi-Fi payload inside `text`, also of one that parseWifi rejects. */
export function maskWifiPassword(text) {
  return text.replace(/WIFI:[^]*/i, (payload) =>
    payload.replace(PASSWORD_FIELD_PATTERN, `$1${PASSWORD_MASK}`),
  );
}
