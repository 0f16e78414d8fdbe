import ICAL from 'ical.js';

import { decodePropertyValue } from './decodePropertyValue.js';

const LINE_BREAKS = /\r\n|\r|\n/g;
/** Name with optional group, parameters (a quoted one can hold a colon), value. */
const CONTENT_LINE_PATTERN = /^([\w.-]+)((?:;(?:"[^"]*"|[^:"])*)?):([^]*)$/;
const QUOTED_PRINTABLE_LINE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
/** Quoted-printable allows padding after the equals sign. */
const SOFT_LINE_BREAK_PATTERN = /=[ \t]*$/;

/**
 * Splits a vCard or iCalendar text into its physical lines. The BEGIN line is never folded, so
 * white space after it means that the generator indented the whole text.
 */
export function splitPhysicalLines(text) {
  const lines = text.split(LINE_BREAKS);
  const isIndented = /^[ \t]+\S/.test(lines[1] ?? '');
  return isIndented ? lines.map((line) => line.trimStart()) : lines;
}

function unfoldLines(text) {
  const lines = [];
  for (const line of splitPhysicalLines(text)) {
    const previousLine = lines[lines.length - 1] ?? '';
    const isQuotedPrintable = QUOTED_PRINTABLE_LINE_PATTERN.test(previousLine);
    if (isQuotedPrintable && SOFT_LINE_BREAK_PATTERN.test(previousLine)) {
      lines[lines.length - 1] = previousLine.replace(SOFT_LINE_BREAK_PATTERN, '') + line;
    } else if (previousLine && /^[ \t]/.test(line)) {
      lines[lines.length - 1] = previousLine + line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

/**
 * Splits a vCard or iCalendar text into `{ name, parameters, value, isUndecodable }` and skips
 * malformed lines. An undecodable line has an empty `value`.
 * ical.js cannot do this step: it rejects vCard 2.1 and any text with one malformed line.
 */
function readContentLines(text) {
  return unfoldLines(text).flatMap((line) => {
    const [, name, parameters, value] = CONTENT_LINE_PATTERN.exec(line) ?? [];
    if (!name) {
      return [];
    }
    const decodedValue = decodePropertyValue(value, parameters);
    return {
      name: name.split('.').pop().toUpperCase(),
      parameters,
      value: (decodedValue ?? '').replace(LINE_BREAKS, '\\n'),
      isUndecodable: decodedValue === null,
    };
  });
}

/**
 * Returns the content lines of the first component called `componentName`, or null. The lines of
 * a nested component, such as an alarm or an agent's card, are skipped. END can be missing.
 */
export function readComponentLines(text, componentName) {
  const lines = readContentLines(text);
  const beginIndex = lines.findIndex(
    ({ name, value }) => name === 'BEGIN' && value.trim().toUpperCase() === componentName,
  );
  if (beginIndex === -1) {
    return null;
  }
  const componentLines = [];
  let depth = 1;
  for (const line of lines.slice(beginIndex + 1)) {
    if (line.name === 'BEGIN') {
      depth += 1;
    } else if (line.name === 'END') {
      depth -= 1;
    } else if (depth === 1) {
      componentLines.push(line);
    }
    if (depth === 0) {
      break;
    }
  }
  return componentLines;
}

/** Returns the unescaped, trimmed parts of a structured value, such as N or ADR. */
export function parseStructuredValue(value) {
  const [, , , parts] = ICAL.parse.property(`ADR:${value}`, ICAL.design.vcard3);
  return [parts].flat().map((part) => [part].flat().join(' ').trim());
}

/** Returns the unescaped, trimmed text values of the lines called `name`, without empty ones. */
export function getTextValues(lines, name) {
  return lines
    .filter((line) => line.name === name)
    .map((line) => ICAL.design.icalendar.value.text.fromICAL(line.value).trim())
    .filter(Boolean);
}
