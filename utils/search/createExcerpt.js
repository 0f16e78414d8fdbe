import { foldText } from './foldText.js';

const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 90;

/** Folding changes lengths, so this finds the longest prefix that folds to `foldedOffset` or less. */
function findOriginalOffset(text, foldedOffset) {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedOffset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** The first of `words` that `text` holds, as `{ before, match, after }` on one line, or null. */
export function createExcerpt(text, words) {
  const line = text.replace(/\s+/g, ' ');
  const foldedLine = foldText(line);
  const word = words.find((candidate) => foldedLine.includes(candidate));
  if (word === undefined) {
    return null;
  }
  const foldedStart = foldedLine.indexOf(word);
  const start = findOriginalOffset(line, foldedStart);
  const end = findOriginalOffset(line, foldedStart + word.length);
  const before = line.slice(Math.max(0, start - CHARACTERS_BEFORE), start);

  return {
    before: start > CHARACTERS_BEFORE ? `…${before.slice(before.indexOf(' ') + 1)}` : before,
    match: line.slice(start, end),
    after: line.slice(end, end + CHARACTERS_AFTER),
  };
}
