import { getTextValues, parseStructuredValue, readComponentLines } from './contentLines.js';
import { readEscapedFields, removeEscapes, splitUnescaped } from './escapedFields.js';

export const VCARD_START_PATTERN = /^BEGIN:\s*VCARD/i;

function joinNonEmpty(parts, separator) {
  const trimmedParts = parts.map((part) => part?.trim());
  return trimmedParts.filter(Boolean).join(separator) || null;
}

function removeScheme(values, schemePattern) {
  return values.map((value) => value.replace(schemePattern, '')).filter(Boolean);
}

function parseVCard(text) {
  const lines = VCARD_START_PATTERN.test(text) && readComponentLines(text, 'VCARD');
  if (!lines) {
    return null;
  }
  const getStructuredValues = (name) =>
    lines.filter((line) => line.name === name).map((line) => parseStructuredValue(line.value));

  const [family, given, additional, prefix, suffix] = getStructuredValues('N')[0] ?? [];
  const spokenName = joinNonEmpty([prefix, given, additional, family, suffix], ' ');
  return {
    name: getTextValues(lines, 'FN')[0] ?? spokenName,
    organization: joinNonEmpty(getStructuredValues('ORG')[0] ?? [], ', '),
    jobTitle: getTextValues(lines, 'TITLE')[0] ?? null,
    phoneNumbers: removeScheme(getTextValues(lines, 'TEL'), /^tel:/i),
    emails: removeScheme(getTextValues(lines, 'EMAIL'), /^mailto:/i),
    addresses: getStructuredValues('ADR').flatMap((address) => joinNonEmpty(address, ', ') ?? []),
    websites: getTextValues(lines, 'URL').map(removeEscapes),
    note: getTextValues(lines, 'NOTE')[0] ?? null,
    hasUndecodableField: lines.some((line) => line.isUndecodable),
  };
}

function parseMeCard(text) {
  const fields = readEscapedFields(text, 'MECARD:');
  if (!fields) {
    return null;
  }
  const [escapedName = ''] = fields.getEscapedValues('N');
  const [family, ...givenNames] = splitUnescaped(escapedName, ',').map(removeEscapes);
  return {
    name: joinNonEmpty([...givenNames, family], ' '),
    organization: fields.getValue('ORG'),
    jobTitle: fields.getValue('TITLE'),
    phoneNumbers: [...fields.getValues('TEL'), ...fields.getValues('TEL-AV')],
    emails: fields.getValues('EMAIL'),
    addresses: fields.getValues('ADR').flatMap((adr) => joinNonEmpty(adr.split(','), ', ') ?? []),
    websites: fields.getValues('URL'),
    note: fields.getValue('NOTE') ?? fields.getValue('MEMORY'),
  };
}

function parseBizCard(text) {
  const fields = readEscapedFields(text, 'BIZCARD:');
  if (!fields) {
    return null;
  }
  return {
    name: joinNonEmpty([fields.getValue('N'), fields.getValue('X')], ' '),
    organization: fields.getValue('C'),
    jobTitle: fields.getValue('T'),
    phoneNumbers: ['B', 'M', 'F'].flatMap(fields.getValues),
    emails: fields.getValues('E'),
    addresses: fields.getValues('A'),
    websites: [],
    note: null,
  };
}

/**
 * Parses vCard 2.1, 3.0 and 4.0, MECARD and BIZCARD. A card without any field is not a contact. An
 * undecodable field counts, so that its card can still be shared.
 */
export function parseContact(text) {
  const contact = parseVCard(text) ?? parseMeCard(text) ?? parseBizCard(text);
  const hasAnyField = contact !== null && Object.values(contact).flat().some(Boolean);
  return hasAnyField ? { contentType: 'contact', hasUndecodableField: false, ...contact } : null;
}
