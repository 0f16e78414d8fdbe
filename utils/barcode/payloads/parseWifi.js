import { readEscapedFields, removeEscapes } from './escapedFields.js';

/** The format quotes a value that could be mistaken for hexadecimal bytes. */
const QUOTED_HEX_PATTERN = /^"([0-9a-f]+)"$/i;
/** A typed payload can have one field per line instead of semicolons. */
const LINE_BREAK_BEFORE_KEY = /[\r\n]+(?=[TSPH]:)/gi;

/** Spaces are significant in an SSID and in a password. */
function getExactValue(fields, key) {
  const [escapedValue] = fields.getEscapedValues(key);
  return escapedValue ? removeEscapes(escapedValue.replace(QUOTED_HEX_PATTERN, '$1')) : null;
}

export function parseWifi(text) {
  const fields = readEscapedFields(text.replace(LINE_BREAK_BEFORE_KEY, ';'), 'WIFI:');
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
