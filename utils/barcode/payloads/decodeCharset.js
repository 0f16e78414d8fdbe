import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';

/** Each `[pattern, replacement]` maps spellings of a lower-case label to the decoder's name. */
const CHARSET_ALIASES = [
  [/^utf8$/, 'utf-8'],
  [/^(?:windows|cp)-?(\d+)$/, 'windows-$1'],
  [/^iso[-_]?8859[-_]?(\d+)$/, 'iso-8859-$1'],
  // Generators label Windows-1252 as its subsets.
  [/^(?:iso-8859-1|latin1)$/, 'windows-1252'],
];
const PRINTABLE_ASCII_PATTERN = /^[\t\r\n -~]*$/;
const ASCII_INCOMPATIBLE_CHARSET_PATTERN = /^(?:utf-?(?:7|16|32)|ucs|unicode)/;
/** A C1 control character in decoded text means that the charset is not the declared one. */
const C1_CONTROL_PATTERN = /[\x80-\x9f]/;
/** Western European text has no three consecutive non-ASCII letters; Cyrillic and Greek do. */
const NON_WESTERN_PATTERN = /[\x80-\x9f]|[\xa0-\xff]{3}/;

function normalizeCharset(label) {
  return CHARSET_ALIASES.reduce(
    (charset, [pattern, replacement]) => charset.replace(pattern, replacement),
    label.toLowerCase(),
  );
}

function decodeBytes(binaryString, charset) {
  const bytes = Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
  try {
    return charset === 'utf-8'
      ? new TextDecoder(charset, { fatal: true }).decode(bytes)
      : createSinglebyteDecoder(charset)(bytes);
  } catch {
    // The charset is multi-byte or unknown, or `bytes` are invalid in it.
    return null;
  }
}

/** A binary string is its own Latin-1 decoding, which Outlook writes without a CHARSET. */
function decodeUndeclaredCharset(binaryString) {
  const latin1Text = NON_WESTERN_PATTERN.test(binaryString) ? null : binaryString;
  return decodeBytes(binaryString, 'utf-8') ?? latin1Text;
}

/**
 * Decodes `binaryString`, which has one character for each byte, from UTF-8 or a single-byte
 * charset. `charsetLabel` can be undefined. Returns null instead of garbled text.
 */
export function decodeCharset(binaryString, charsetLabel) {
  if (!charsetLabel) {
    return decodeUndeclaredCharset(binaryString);
  }
  const charset = normalizeCharset(charsetLabel);
  if (ASCII_INCOMPATIBLE_CHARSET_PATTERN.test(charset)) {
    return null;
  }
  if (PRINTABLE_ASCII_PATTERN.test(binaryString)) {
    return binaryString;
  }
  const text = decodeBytes(binaryString, charset);
  return text === null || C1_CONTROL_PATTERN.test(text) ? null : text;
}
