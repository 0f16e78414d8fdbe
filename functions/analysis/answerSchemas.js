import { z } from 'zod';

// These bounds keep a result far below the size of one AsyncStorage value.
const MAX_NAME_CHARACTERS = 200;
const MAX_PARAGRAPH_CHARACTERS = 2000;
const MAX_LIST_LENGTH = 40;
const MAX_DOCUMENT_CHARACTERS = 50_000;

const LIST_MARKER = /^(\d{1,2}[.)]|[-*•])\s+/;

export const optionalNameSchema = z.string().trim().max(MAX_NAME_CHARACTERS);
export const nameSchema = optionalNameSchema.min(1);
export const optionalParagraphSchema = z.string().trim().max(MAX_PARAGRAPH_CHARACTERS);
export const paragraphSchema = optionalParagraphSchema.min(1);
export const documentSchema = z.string().trim().max(MAX_DOCUMENT_CHARACTERS);

export function createListSchema(itemSchema) {
  return z.array(itemSchema).max(MAX_LIST_LENGTH);
}

/** Models number their items although the app does, and write `[""]` for an empty list. */
export const textListSchema = createListSchema(optionalParagraphSchema).overwrite((items) =>
  items.map((item) => item.replace(LIST_MARKER, '')).filter(Boolean),
);

/** Only some servers can signal a refusal, so every answer has its own `isRecognized`. */
export function createAnswerSchema(fields) {
  return z.object({
    isRecognized: z.boolean().describe('false if the input lacks the requested subject'),
    confidence: z.number().min(0).max(1).describe('From 0 to 1'),
    ...fields,
  });
}
