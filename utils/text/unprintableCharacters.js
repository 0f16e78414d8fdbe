/** Control characters and direction overrides, which would hide or reorder the visible text. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export function replaceUnprintableWithSpaces(text) {
  return text.replace(UNPRINTABLE_CHARACTERS, ' ');
}

/** Spells out each invisible character, such as the group separator of GS1: `<1D>`. */
export function revealUnprintable(text) {
  return text.replace(UNPRINTABLE_CHARACTERS, (character) => {
    const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0');
    return /[\t\r\n]/.test(character) ? character : `<${code}>`;
  });
}
