import { ServerError } from '../../callable/ServerError.js';
import { ErrorCode } from '../../shared/errorCodes.js';
import { MAX_ANALYSIS_PAGE_COUNT } from '../../shared/limits.js';
import {
  createAnswerSchema,
  documentSchema,
  optionalNameSchema,
  optionalParagraphSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';
import { detectedLanguageSchema } from '../languageSchemas.js';

export const ocrMode = {
  maxImageCount: MAX_ANALYSIS_PAGE_COUNT,
  instructions: [
    'Transcribe all text in the images into text, exactly and in reading order.',
    'Keep its original language, spelling and script; never translate or correct it.',
    'Join wrapped lines. Separate paragraphs and pages with an empty line. Use no Markdown.',
    'label is the heading or a title of a few words. summary is one sentence about the text.',
  ],
  schema: createAnswerSchema({
    text: documentSchema,
    sourceLang: detectedLanguageSchema,
    label: optionalNameSchema,
    summary: optionalParagraphSchema,
  }),
  createOutcome(answer) {
    if (answer.text === '') {
      throw new ServerError(ErrorCode.NOT_RECOGNIZED, 'The model answered with empty text');
    }
    return { result: createResult({ ...answer, label: answer.label || answer.text, payload: {} }) };
  },
};
