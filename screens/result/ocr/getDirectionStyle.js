/** Hebrew or Arabic script before the first Latin letter. */
const RIGHT_TO_LEFT_START = /^[^a-z]*[\u0590-\u08ff]/i;
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl', textAlign: 'right' };

/** iOS aligns text by the app's language. An edited text has no `sourceLang` to go by. */
export function getDirectionStyle(text) {
  return RIGHT_TO_LEFT_START.test(text) ? RIGHT_TO_LEFT_STYLE : null;
}
