import { z } from 'zod';
import { meteredRequestSchema } from '../quota/meteredRequestSchema.js';
import { MAX_PROBLEM_CHARACTERS } from '../shared/limits.js';
import { createPrompt } from './createPrompt.js';
import { jpegSchema } from './jpegSchema.js';
import { languageCodeSchema } from './languageSchemas.js';
import { foodMode } from './modes/food.js';
import { mathMode } from './modes/math.js';
import { natureMode } from './modes/nature.js';
import { ocrMode } from './modes/ocr.js';
import { productMode } from './modes/product.js';
import { studyMode } from './modes/study.js';
import { vehicleMode } from './modes/vehicle.js';

/**
 * A mode has `maxImageCount`, `instructions` for the prompt, the zod `schema` of the model's answer,
 * and `createOutcome(answer, context)`, which returns the `{ result, isFree }` of runMeteredTask.
 */
const MODES = {
  food: foodMode,
  math: mathMode,
  nature: natureMode,
  ocr: ocrMode,
  product: productMode,
  study: studyMode,
  vehicle: vehicleMode,
};

function hasValidImageCount({ mode, images, problemText }) {
  const minImageCount = problemText ? 0 : 1;
  return images.length >= minImageCount && images.length <= MODES[mode].maxImageCount;
}

export const analyzeRequestSchema = meteredRequestSchema
  .extend({
    mode: z.enum(Object.keys(MODES)),
    lang: languageCodeSchema,
    images: z.array(jpegSchema),
    problemText: z.string().trim().min(1).max(MAX_PROBLEM_CHARACTERS).nullish(),
  })
  .refine(({ mode, problemText }) => mode === 'math' || !problemText, {
    path: ['problemText'],
    error: 'Expected mode=math',
  })
  .refine(hasValidImageCount, { path: ['images'], error: 'Unexpected image count for this mode' });

export async function analyzeInput(context) {
  const { mode, lang, images, problemText } = context.data;
  const { instructions, schema, createOutcome } = MODES[mode];
  // A typed problem corrects a misread photo, so the model must not see that photo again.
  const input = problemText ? { text: problemText } : { images };
  const prompt = createPrompt(instructions, lang);
  const answer = await context.askModel({ name: mode, prompt, schema, ...input });
  return createOutcome(answer, context);
}
