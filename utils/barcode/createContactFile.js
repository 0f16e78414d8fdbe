import ICAL from 'ical.js';

import { splitPhysicalLines } from './payloads/contentLines.js';
import { VCARD_START_PATTERN } from './payloads/parseContact.js';

/** ical.js escapes only line feeds, but an importer also ends a property at a carriage return. */
const BARE_CARRIAGE_RETURNS = /\r(?!\n)/g;
const COMPLETE_CARD_PATTERN = /^[^]*END:\s*VCARD/i;

function createTextProperties(name, values) {
  return values.filter(Boolean).map((value) => [name, {}, 'text', value]);
}

/** Returns the text of a .vcf file. A scanned vCard is kept whole, with fields that Kenlet omits. */
export function createContactFile(contact, rawValue) {
  const scannedCard = rawValue.trim();
  if (VCARD_START_PATTERN.test(scannedCard)) {
    const completeCard =
      COMPLETE_CARD_PATTERN.exec(scannedCard)?.[0] ?? `${scannedCard}\nEND:VCARD`;
    return `${splitPhysicalLines(completeCard).join('\r\n')}\r\n`;
  }
  const nameParts = (contact.name ?? '').split(' ');
  const familyName = nameParts.pop();
  const properties = [
    ['version', {}, 'text', '3.0'],
    ['fn', {}, 'text', contact.name ?? contact.organization ?? ''],
    ['n', {}, 'text', [familyName, nameParts.join(' '), '', '', '']],
    ...createTextProperties('org', [contact.organization && [contact.organization]]),
    ...createTextProperties('title', [contact.jobTitle]),
    ...contact.phoneNumbers.map((number) => [
      'tel',
      {},
      'phone-number',
      number.replace(/\s/g, ' '),
    ]),
    ...createTextProperties('email', contact.emails),
    ...contact.addresses.map((address) => ['adr', {}, 'text', ['', '', address, '', '', '', '']]),
    ...contact.websites.map((website) => ['url', {}, 'uri', website.replace(/\s/g, '')]),
    ...createTextProperties('note', [contact.note]),
  ];
  return ICAL.stringify(['vcard', properties, []]).replace(BARE_CARRIAGE_RETURNS, '');
}
