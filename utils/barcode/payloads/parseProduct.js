import { parseElementString } from './gs1.js';
import { expandUpcE, parseGtin } from './gtin.js';

/** ISO/IEC 15424, such as `]C1`. Some decoders prepend it. */
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;
const GS1_FORMATS = ['code128', 'datamatrix', 'qr', 'aztec'];
/** The captured digits are the GTIN. A book or magazine can have a 2- or 5-digit add-on. */
const RETAIL_PATTERNS = {
  ean8: /^(\d{8})$/,
  ean13: /^(\d{12}$|\d{13})(?:[ -]?(?:\d{2}|\d{5}))?$/,
  upc_a: /^(\d{13}$|\d{12})(?:[ -]?(?:\d{2}|\d{5}))?$/,
  upc_e: /^(\d{6,8}|\d{12,13})$/,
  itf14: /^(\d{14})$/,
};

function parseRetailCode(data, format) {
  const digits = RETAIL_PATTERNS[format]?.exec(data)?.[1];
  const gtin = digits && parseGtin(format === 'upc_e' ? expandUpcE(digits) : digits);
  return gtin ? { gtin } : null;
}

export function parseProduct(text, format) {
  const data = text.trim().replace(SYMBOLOGY_IDENTIFIER_PATTERN, '');
  const fields = GS1_FORMATS.includes(format)
    ? parseElementString(data)
    : parseRetailCode(data, format);
  return fields && { contentType: 'product', ...fields };
}
