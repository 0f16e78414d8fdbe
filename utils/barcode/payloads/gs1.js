import { decodeUrlComponent } from '../../links/urlComponents.js';
import { parseGtin } from './gtin.js';
import { isCalendarDate } from './isCalendarDate.js';

const GROUP_SEPARATOR = '\u001d';
/** FNC1 as decoders leave it: Data Matrix codeword 232, ZXing's escape, or the control's name. */
const FNC1_ALIASES = /\u00e8|\u00f1|<GS>/g;
const BRACKETED_ELEMENT_PATTERN = /[([](\d{2,4})[)\]]((?:(?![([]\d{2,4}[)\]])[^])*)/g;
const DIGITAL_LINK_PATTERN = /\/(?:01|gtin)\/(\d+)((?:\/\d{2,4}\/[^/]+)*)\/?$/;

/** Application identifiers (AIs) of predefined length, which need no separator after them. */
const FIXED_LENGTH_ELEMENTS = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-9])(\d{2}(?:0[1-9]|1[0-2])[0-3]\d)/,
  /^(20)(\d{2})/,
  /^(3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
];
/** Only the first two digits of a longer AI are captured; Kenlet shows none of those AIs. */
const VARIABLE_LENGTH_ELEMENT = /^(10|2[1-7]|3[079]|4[023]|7[0-2]|8[0-2]|9\d)([!-~ ]+)/;

/** Returns the values by AI, or null if `text` is not a complete element string. */
function readUnbracketedElements(text) {
  const elements = {};
  for (const segment of text.replace(FNC1_ALIASES, GROUP_SEPARATOR).split(GROUP_SEPARATOR)) {
    let remainder = segment;
    while (remainder) {
      const pattern = FIXED_LENGTH_ELEMENTS.find((candidate) => candidate.test(remainder));
      const match = (pattern ?? VARIABLE_LENGTH_ELEMENT).exec(remainder);
      if (!match) {
        return null;
      }
      elements[match[1]] = match[2];
      remainder = remainder.slice(match[0].length);
    }
  }
  return elements;
}

function readBracketedElements(text) {
  const matches = [...text.matchAll(BRACKETED_ELEMENT_PATTERN)];
  return Object.fromEntries(
    matches.map(([, ai, value]) => [ai, value.replaceAll(GROUP_SEPARATOR, '').trim()]),
  );
}

/** Converts YYMMDD to an ISO date. Day 00 means the whole month, and gives YYYY-MM. */
function parseDate(digits = '') {
  const match = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(digits);
  if (!match) {
    return null;
  }
  const [, year, month, day] = match;
  const isoDate = day === '00' ? `20${year}-${month}` : `20${year}-${month}-${day}`;
  return isCalendarDate(isoDate) ? isoDate : null;
}

function getProductFields(elements) {
  const gtin = parseGtin(elements?.['01'] ?? '');
  return (
    gtin && {
      gtin,
      batch: elements['10'] ?? null,
      serialNumber: elements['21'] ?? null,
      productionDate: parseDate(elements['11']),
      bestBeforeDate: parseDate(elements['15']),
      expiryDate: parseDate(elements['17']),
    }
  );
}

/** Returns the product fields of a GS1 element string, or null if it has no valid AI 01. */
export function parseElementString(text) {
  const isBracketed = /^[([]\d{2,4}[)\]]/.test(text);
  return getProductFields(
    isBracketed ? readBracketedElements(text) : readUnbracketedElements(text),
  );
}

/** Returns the product fields of a GS1 Digital Link, or null for any other valid `url`. */
export function parseDigitalLink(url) {
  const { pathname, searchParams } = new URL(url);
  const match = DIGITAL_LINK_PATTERN.exec(pathname);
  if (!match) {
    return null;
  }
  const qualifiers = [...match[2].matchAll(/\/(\d+)\/([^/]+)/g)];
  return getProductFields({
    ...Object.fromEntries(searchParams),
    ...Object.fromEntries(qualifiers.map(([, ai, value]) => [ai, decodeUrlComponent(value)])),
    '01': match[1],
  });
}
