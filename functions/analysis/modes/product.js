import {
  createAnswerSchema,
  nameSchema,
  optionalNameSchema,
  paragraphSchema,
} from '../answerSchemas.js';
import { createResult } from '../createResult.js';

/** What models write in place of an empty brand, in the app's languages. */
const UNKNOWN_BRAND =
  /^(unknown|unbranded|generic|none|n\/a|desconocid[ao]|genéric[ao]|sin marca)$/i;

function createSearchQuery({ label, brand }) {
  return label.toLowerCase().includes(brand.toLowerCase()) ? label : `${brand} ${label}`;
}

export const productMode = {
  maxImageCount: 1,
  instructions: [
    'Identify the product in the photo.',
    'label is the name that a shopper would search for, with the model if it is visible.',
    'brand is empty unless a logo, text or the design shows it.',
    'summary says in two sentences what the product is and does. State no price.',
  ],
  schema: createAnswerSchema({
    label: nameSchema,
    brand: optionalNameSchema.overwrite((brand) => brand.replace(UNKNOWN_BRAND, '')),
    summary: paragraphSchema,
  }),
  createOutcome(answer, { data }) {
    const payload = { productBrand: answer.brand, searchQuery: createSearchQuery(answer) };
    return { result: createResult({ ...answer, payload, sourceLang: data.lang }) };
  },
};
