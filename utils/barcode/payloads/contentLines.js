import ICAL from 'ical.js';

import { decodeUrlComponent } from '../../links/urlComponents.js';

/** Name with optional group, parameters (a quoted one can hold a colon), value. */
const CONTENT_LINE_PATTERN = /^([\w.-]+)((?:;(?:"[^"]*"|[^:"])*)?):([^]*)$/;
const QUOTED_PRINTABLE_LINE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;

function unfoldLines(text) {
  const lines = [];
  for (const line of text.split(/\r\n|\r|\n/)) {
    const previousLine = lines[lines.length - 1] ?? '';
    if (previousLine.endsWith('=') && QUOTED_PRINTABLE_LINE_PATTERN.test(previousLine)) {
      lines[lines.length - 1] = previousLine.slice(0, -1) + line;
    } else if (previousLine && /^[ \t]/.test(line)) {
      lines[lines.length - 1] = previousLine + line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function decodeQuotedPrintable(value) {
  const decodedValue = value.replace(/(?:=[0-9a-f]{2})+/gi, (encodedBytes) =>
    decodeUrlComponent(encodedBytes.replace(/=/g, '%')),
  );
  return decodedValue.replace(/\r\n|\r|\n/g, '\\n');
}

/**
 * Splits a vCard or iCalendar text into `{ name, parameters, value }` and skips malformed lines.
 * ical.js cannot do this step: it rejects vCard 2.1 and any text with one malformed line.
 */
export function readContentLines(text) {
  return unfoldLines(text).flatMap((line) => {
    const [, name, parameters, value] = CONTENT_LINE_PATTERN.exec(line) ?? [];
    if (!name) {
      return [];
    }
    const isQuotedPrintable = QUOTED_PRINTABLE_LINE_PATTERN.test(line);
    return {
      name: name.split('.').pop().toUpperCase(),
      parameters,
      value: isQuotedPrintable ? decodeQuotedPrintable(value) : value,
    };
  });
}

/** Returns the unescaped, trimmed components of a structured value, such as N or ADR. */
export function parseComponents(value) {
  const [, , , components] = ICAL.parse.property(`ADR:${value}`, ICAL.design.vcard3);
  return [components].flat().map((component) => [component].flat().join(' ').trim());
}

/** Returns the unescaped, trimmed text values of the lines called `name`, without empty ones. */
export function getTextValues(lines, name) {
  return lines
    .filter((line) => line.name === name)
    .map((line) => ICAL.design.icalendar.value.text.fromICAL(line.value).trim())
    .filter(Boolean);
}
