import { z } from 'zod';
import {
  createAnswerSchema,
  createListSchema,
  nameSchema,
  optionalNameSchema,
  optionalParagraphSchema,
  textListSchema,
} from '../analysis/answerSchemas.js';
import { EMPTY_VIN_FACTS } from './createVinFacts.js';

export const VEHICLE_INSTRUCTIONS = [
  'yearRange is the production span of this generation, such as 2003–2007.',
  'summary describes the model in one sentence.',
  'Give up to eight typical specs, each with a short key and the topic that it covers.',
  'history has up to four notes on the model in general. You know nothing of this one vehicle.',
  'parts names up to six commonly replaced spare parts, without part numbers or prices.',
];

/** `topic` names the vPIC fact that a spec covers, whatever the language of its `key`. */
const specSchema = z.object({
  topic: z.enum([...Object.keys(EMPTY_VIN_FACTS), 'other']),
  key: nameSchema,
  value: optionalNameSchema,
});

export const vehicleAnswerSchema = createAnswerSchema({
  make: optionalNameSchema,
  model: optionalNameSchema,
  yearRange: optionalNameSchema,
  summary: optionalParagraphSchema,
  specs: createListSchema(specSchema),
  history: textListSchema,
  parts: textListSchema,
});
