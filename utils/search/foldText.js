/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Characters that Unicode does not decompose into the ones people type for them. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** The form in which search compares text: without case and accents. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

/** The folded words of `query`, longest first, which is the one that an excerpt shows. */
export function splitQuery(query) {
  const words = foldText(query).split(/[\s"“”]+|,(?:\s|$)/);
  return words.filter(Boolean).sort((first, second) => second.length - first.length);
}
