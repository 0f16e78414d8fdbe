import { decodeCharset } from './decodeCharset.js';

const QUOTED_PRINTABLE_PARAMETER_PATTERN = /QUOTED-PRINTABLE/i;
const BASE64_PARAMETER_PATTERN = /;\s*(?:(?:ENCODING=)?BASE64|ENCODING=B)\s*(?:;|$)/i;
const CHARSET_PARAMETER_PATTERN = /;\s*CHARSET="?([\w-]+)/i;
/** The scanner has already decoded any character outside ASCII. */
const ASCII_RUN_PATTERN = /([\0-\x7f]+)/;

function unescapeQuotedPrintable(text) {
  return text.replace(/=([0-9a-f]{2})/gi, (_escape, hex) => String.fromCharCode(parseInt(hex, 16)));
}

function decodeQuotedPrintable(value, charset) {
  const parts = value
    .split(ASCII_RUN_PATTERN)
    .map((part) =>
      ASCII_RUN_PATTERN.test(part) ? decodeCharset(unescapeQuotedPrintable(part), charset) : part,
    );
  return parts.includes(null) ? null : parts.join('');
}

function decodeBase64(value, charset) {
  try {
    return decodeCharset(atob(value.replace(/\s/g, '')), charset);
  } catch {
    // atob throws for invalid base64.
    return null;
  }
}

/** Applies the ENCODING and CHARSET in `parameters` to `value`. Returns null if it cannot. */
export function decodePropertyValue(value, parameters) {
  const charset = CHARSET_PARAMETER_PATTERN.exec(parameters)?.[1];
  if (QUOTED_PRINTABLE_PARAMETER_PATTERN.test(parameters)) {
    return decodeQuotedPrintable(value, charset);
  }
  return BASE64_PARAMETER_PATTERN.test(parameters) ? decodeBase64(value, charset) : value;
}
