import { z } from 'zod';
import {
  MAX_ANALYSIS_PAGE_COUNT,
  MAX_FLASHCARD_COUNT,
  MIN_FLASHCARD_COUNT,
} from '../../shared/limits.js';
import {
  createAnswerSchema,
  createListSchema,
  documentSchema,
  nameSchema,
  paragraphSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';

const flashcardSchema = z.object({ question: paragraphSchema, answer: paragraphSchema });

export const studyMode = {
  maxImageCount: MAX_ANALYSIS_PAGE_COUNT,
  instructions: [
    'The images are pages of a book or of notes, in order. Make study material from them alone.',
    'label is the topic, and summary is one sentence about it.',
    'guide is Markdown with level-2 headings, short lists and bold key terms.',
    'Use no images, links, HTML or LaTeX in the guide, and put formulas in backticks.',
    `Write ${MIN_FLASHCARD_COUNT} to ${MAX_FLASHCARD_COUNT} distinct flashcards in plain text, one fact each.`,
  ],
  schema: createAnswerSchema({
    label: nameSchema,
    summary: paragraphSchema,
    guide: documentSchema.min(1),
    flashcards: createListSchema(flashcardSchema).min(MIN_FLASHCARD_COUNT),
  }),
  createOutcome(answer, { data }) {
    const flashcards = answer.flashcards.slice(0, MAX_FLASHCARD_COUNT);
    const payload = { guide: answer.guide, flashcards };
    return { result: createResult({ ...answer, payload, sourceLang: data.lang }) };
  },
};
