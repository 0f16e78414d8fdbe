import { readEscapedFields, removeEscapes } from './escapedFields.js';

/** The format quotes a value that could be mistaken for hexadecimal bytes. */
const QUOTED_HEX_PATTERN = /^"([0-9a-f]+)"$/i;
/** A typed payload can have one field per line instead of semicolons. */
const LINE_BREAK_BEFORE_KEY = /[\r\n]+(?=[TSPH]:)/gi;
/** Or commas, which count as separators only if no semicolon stands between two fields. */
const COMMA_BEFORE_KEY = /(?<!\\),\s*(?=[TSPH]:)/gi;
const INNER_SEMICOLON = /;\s*[^;\s]/;

function normalizeSeparators(text) {
  const payload = text.replace(LINE_BREAK_BEFORE_KEY, ';');
  return INNER_SEMICOLON.test(payload) ? payload : payload.replace(COMMA_BEFORE_KEY, ';');
}

/** Spaces are significant in an SSID and in a password. */
function getExactValue(fields, key) {
  const [escapedValue] = fields.getEscapedValues(key);
  return escapedValue ? removeEscapes(escapedValue.replace(QUOTED_HEX_PATTERN, '$1')) : null;
}

export function parseWifi(text) {
  const fields = readEscapedFields(normalizeSeparators(text), 'WIFI:');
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
