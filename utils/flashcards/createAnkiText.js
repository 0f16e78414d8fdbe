import { escapeHtml } from '../text/escapeHtml.js';
import { splitLines } from '../text/splitLines.js';

/**
 * In Anki a tab ends a field, a leading "#" starts a comment and "[" starts a sound or LaTeX tag.
 * In a spreadsheet a leading "=", "+", "-" or "@" starts a formula.
 */
const SYNTAX_CHARACTERS = /^[#=+\-@]|[\t[]/g;

function encodeField(text) {
  const html = splitLines(escapeHtml(text.trim())).join('<br>');
  return html.replace(SYNTAX_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a tab-separated file for Anki's File > Import, with one note per card. */
export function createAnkiText(deckName, cards) {
  const singleLineDeckName = deckName.replace(/["\s]+/g, ' ').trim();
  const headers = ['#separator:tab', '#html:true', `#deck:${singleLineDeckName}`];
  const rows = cards.map((card) => `${encodeField(card.question)}\t${encodeField(card.answer)}`);
  return `${[...headers, ...rows].join('\n')}\n`;
}
