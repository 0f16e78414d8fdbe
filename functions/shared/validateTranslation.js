import { ErrorCode } from './errorCodes.js';
import { MAX_TRANSLATION_CHARACTERS } from './limits.js';

/** Counts code points, so that an emoji or a rare CJK character counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns the ErrorCode that forbids this translation, or null. `sourceLang` may be unknown. */
export function validateTranslation({ text, sourceLang, targetLang }) {
  if (text.trim() === '') {
    return ErrorCode.TEXT_EMPTY;
  }
  if (countCharacters(text) > MAX_TRANSLATION_CHARACTERS) {
    return ErrorCode.TEXT_TOO_LONG;
  }
  if (sourceLang === targetLang) {
    return ErrorCode.SAME_LANGUAGE;
  }
  return null;
}
