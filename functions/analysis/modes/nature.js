import {
  createAnswerSchema,
  nameSchema,
  paragraphSchema,
  textListSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';

export const natureMode = {
  maxImageCount: 1,
  instructions: [
    'Identify the plant, fungus, insect or animal in the photo.',
    'label is its common name, and summary describes it in two sentences.',
    'If the species is uncertain, name the genus or the family in scientificName.',
    'category is one capitalized word, such as Plant, Insect or Bird.',
    'List three to five facts. For each look-alike, give its name and how it differs.',
    'Never say that anything is safe to eat or touch.',
  ],
  schema: createAnswerSchema({
    label: nameSchema,
    summary: paragraphSchema,
    scientificName: nameSchema,
    category: nameSchema,
    facts: textListSchema,
    lookAlikes: textListSchema,
  }),
  createOutcome(answer, { data }) {
    const { scientificName, category, facts, lookAlikes } = answer;
    const payload = { scientificName, category, facts, lookAlikes };
    return { result: createResult({ ...answer, payload, sourceLang: data.lang }) };
  },
};
