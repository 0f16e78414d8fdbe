import { z } from 'zod';
import { documentSchema } from '../analysis/answerSchemas.js';
import { detectedLanguageSchema, languageCodeSchema } from '../analysis/languageSchemas.js';
import { ServerError } from '../callable/ServerError.js';
import { meteredRequestSchema } from '../quota/meteredRequestSchema.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { getLanguage } from '../shared/languages.js';
import { validateTranslation } from '../shared/validateTranslation.js';

export const translateRequestSchema = meteredRequestSchema
  .extend({
    text: z.string(),
    targetLang: languageCodeSchema,
    sourceLang: languageCodeSchema.nullish(),
  })
  .superRefine((data, context) => {
    const errorCode = validateTranslation(data);
    if (errorCode) {
      context.addIssue(errorCode);
    }
  });

const answerSchema = z.object({
  isRecognized: z.boolean().describe('false if the text is in no human language'),
  sourceLang: detectedLanguageSchema,
  translatedText: documentSchema,
});

function createTranslationPrompt(targetLang) {
  return [
    'Detect the language of the text and translate all of it, adding nothing.',
    'Keep its line breaks, numbers, names and addresses.',
    `Answer language: ${getLanguage(targetLang).names.en} (${targetLang}).`,
  ].join('\n');
}

export async function translateText({ data: { text, targetLang }, askModel }) {
  const prompt = createTranslationPrompt(targetLang);
  const { sourceLang, translatedText } = await askModel({
    name: 'translation',
    prompt,
    schema: answerSchema,
    text,
  });
  if (sourceLang === targetLang) {
    throw new ServerError(ErrorCode.SAME_LANGUAGE, `The detected sourceLang is ${targetLang}`);
  }
  if (translatedText === '') {
    throw new ServerError(ErrorCode.MODEL_OUTPUT_INVALID, 'The model left translatedText empty');
  }
  return { result: { translatedText, sourceLang, targetLang } };
}
