import { z } from 'zod';
import {
  createAnswerSchema,
  createListSchema,
  nameSchema,
  optionalNameSchema,
  paragraphSchema,
  textListSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';

const countSchema = z
  .number()
  .min(0)
  .max(100_000)
  .nullable()
  .transform((count) => Math.round(count) || null);

const ingredientSchema = z.object({ amount: optionalNameSchema, name: nameSchema });

export const foodMode = {
  maxImageCount: 1,
  instructions: [
    'Identify the dish in the photo and write a recipe for it.',
    'label is the name of the dish, and summary describes it in one sentence.',
    'Give each ingredient a metric amount, or an empty amount if it is added to taste.',
    'Write one action per step, without numbering. Use null for an unknown time or serving count.',
  ],
  schema: createAnswerSchema({
    label: nameSchema,
    summary: paragraphSchema,
    totalMinutes: countSchema,
    servings: countSchema,
    ingredients: createListSchema(ingredientSchema).min(1),
    steps: textListSchema.min(1),
  }),
  createOutcome(answer, { data }) {
    const { totalMinutes, servings, ingredients, steps } = answer;
    const payload = { totalMinutes, servings, ingredients, steps };
    return { result: createResult({ ...answer, payload, sourceLang: data.lang }) };
  },
};
