import { getLanguage } from '../../../functions/shared/languages.js';
import { OCR_SAMPLE } from '../../samples/sampleContent.js';

const SENTENCE_BOUNDARY = /(?<=\.) /;
const ENGLISH_SENTENCES = [
  OCR_SAMPLE.title,
  ...OCR_SAMPLE.paragraphs.join(' ').split(SENTENCE_BOUNDARY),
];
const SPANISH_SENTENCES = [
  'El jardín del faro',
  'Cada mañana, el farero subía la colina para regar un pequeño jardín junto al faro.',
  'La tierra era escasa y el viento salado, pero las rosas crecían más cada año.',
  'Los niños del pueblo venían los sábados a ayudar.',
  'Plantaban limoneros, contaban los barcos y escuchaban historias sobre el océano.',
  'Hoy la luz es automática y el jardín está abierto a todo el mundo.',
];

const LANGUAGE_PATTERNS = {
  en: /\b(the|and|of|is|to|with)\b/gi,
  es: /\b(el|los|las|del|que|una|para|y)\b|[ñ¿¡]/gi,
  fr: /\b(le|les|des|et|est|une|avec)\b/gi,
  de: /\b(der|die|das|und|ist|mit)\b/gi,
  ru: /\p{Script=Cyrillic}+/gu,
  ar: /\p{Script=Arabic}+/gu,
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}]/gu,
  'zh-Hans': /\p{Script=Han}+/gu,
};

/** Picks the language with the most common words or script runs in `text`; English on a tie. */
export function detectLanguage(text) {
  const countMatches = (code) => text.match(LANGUAGE_PATTERNS[code])?.length ?? 0;
  return Object.keys(LANGUAGE_PATTERNS).sort((a, b) => countMatches(b) - countMatches(a))[0];
}

function translateSampleSentences(text) {
  return ENGLISH_SENTENCES.reduce((translation, sentence, index) => {
    const pattern = new RegExp(sentence.replaceAll('.', '\\.').replaceAll(' ', '\\s+'), 'g');
    return translation.replace(pattern, SPANISH_SENTENCES[index]);
  }, text);
}

/** Translates the OCR sample into Spanish. Other text is returned under a visible marker. */
export function createTranslation({ text, lang }) {
  const sourceLang = detectLanguage(text);
  const translatedText = lang === 'es' ? translateSampleSentences(text) : text;
  if (translatedText !== text) {
    return { sourceLang, translatedText };
  }
  return {
    sourceLang,
    translatedText: `[Sample translation: ${getLanguage(lang).nativeName}]\n\n${text}`,
  };
}
