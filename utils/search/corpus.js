const RARITY_SAMPLE_SIZE = 50;

/** The rarest word goes first, since it rules out the most texts. */
function sortByRarity(words, texts) {
  const sample = texts.slice(0, RARITY_SAMPLE_SIZE);
  const countMatches = (word) => sample.filter((text) => text.includes(word)).length;
  return [...words].sort((first, second) => countMatches(first) - countMatches(second));
}

/** Joins `texts`, which belong to `items`, for searchCorpus. */
export function createCorpus(items, texts) {
  let offset = 0;
  const endOffsets = Int32Array.from(texts, (text) => (offset += text.length + 1));
  return { items, texts, endOffsets, joinedText: texts.join('\n') };
}

/**
 * The items whose text contains every one of `words`, none of which holds white space. Without a
 * JIT, one native `indexOf` over the joined texts is faster than a call for each, and a plain loop
 * is faster than a callback.
 */
export function searchCorpus({ items, texts, endOffsets, joinedText }, words) {
  const [firstWord, ...otherWords] = sortByRarity(words, texts);
  const matches = [];
  let index = 0;
  let position = joinedText.indexOf(firstWord);
  while (position !== -1) {
    while (endOffsets[index] <= position) {
      index += 1;
    }
    let foundCount = 0;
    while (foundCount < otherWords.length && texts[index].indexOf(otherWords[foundCount]) !== -1) {
      foundCount += 1;
    }
    if (foundCount === otherWords.length) {
      matches.push(items[index]);
    }
    position = joinedText.indexOf(firstWord, endOffsets[index]);
  }
  return matches;
}
