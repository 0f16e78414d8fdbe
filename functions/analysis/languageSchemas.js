import { z } from 'zod';
import { getLanguage, LANGUAGES } from '../shared/languages.js';

const LANGUAGE_ALIASES = {
  'zh-tw': 'zh-Hant',
  'zh-hk': 'zh-Hant',
  'zh-hant': 'zh-Hant',
  zh: 'zh-Hans',
  nb: 'no',
  tl: 'fil',
};

function toLanguageCode(languageTag) {
  const [language, subtag] = languageTag.trim().toLowerCase().split(/[-_]/);
  const code = LANGUAGE_ALIASES[`${language}-${subtag}`] ?? LANGUAGE_ALIASES[language] ?? language;
  return getLanguage(code)?.code ?? null;
}

export const languageCodeSchema = z.enum(LANGUAGES.map((language) => language.code));

/** The model's own tag, such as `en-US`, as a LANGUAGES code; null for any other language. */
export const detectedLanguageSchema = z
  .string()
  .describe('BCP 47 code of the language of the source text')
  .transform(toLanguageCode);
