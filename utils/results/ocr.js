import { joinLines, joinParagraphs } from '../text/joinText.js';
import { truncateText } from '../truncateText.js';

const MAX_SUBTITLE_CHARACTERS = 120;

/** Returns the changed fields of `scan`. An edit can change the language, so it is detected again. */
export function replaceText(scan, text) {
  return { result: { ...scan.result, text, sourceLang: null }, hasUserEdits: true };
}

/** The target before the user has chosen one: the app's language, unless the text is in it. */
export function getDefaultTargetLang(sourceLang, appLanguage) {
  if (sourceLang !== appLanguage) {
    return appLanguage;
  }
  return appLanguage === 'en' ? 'es' : 'en';
}

export function isTranslationStale(result, currentText) {
  return Boolean(result.translatedText) && result.translatedSourceText !== currentText;
}

export const ocrResult = {
  getSubtitle({ result }) {
    return truncateText(result.text, MAX_SUBTITLE_CHARACTERS);
  },

  getSearchText({ result }) {
    return joinLines([result.text, result.translatedText]);
  },

  getShareText({ result }, t) {
    const hasCurrentTranslation = result.translatedText && !isTranslationStale(result, result.text);
    return joinParagraphs([
      result.text,
      hasCurrentTranslation && joinLines([t('ocr.translation'), result.translatedText]),
    ]);
  },
};
