import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { createPrompt } from '../analysis/createPrompt.js';
import { languageCodeSchema } from '../analysis/languageSchemas.js';
import { toServerError } from '../callable/toServerError.js';
import { meteredRequestSchema } from '../quota/meteredRequestSchema.js';
import { parseVin } from '../shared/parseVin.js';
import { createVehicleResult } from './createVehicleResult.js';
import { VEHICLE_INSTRUCTIONS, vehicleAnswerSchema } from './vehicleAnswer.js';

const MAX_VIN_INPUT_CHARACTERS = 64;
/** The rest of a VIN is the plant and the serial number, which identify one vehicle. */
const VIN_PREFIX_LENGTH = 10;

const INSTRUCTIONS = [
  'Describe the vehicle model with the given VIN prefix and facts from the NHTSA vPIC database.',
  'The facts are authoritative. Copy make and model exactly, and fill in only what is null.',
  ...VEHICLE_INSTRUCTIONS,
];

export const decodeVinRequestSchema = meteredRequestSchema.extend({
  lang: languageCodeSchema,
  vin: z
    .string()
    .max(MAX_VIN_INPUT_CHARACTERS)
    .refine((vin) => !parseVin(vin).error, 'Expected 17 digits and letters other than I, O and Q'),
});

function isSameName(factName, answerName) {
  const [fact, answer] = [factName ?? '', answerName].map((name) =>
    name.toLowerCase().replace(/\W/g, ''),
  );
  return fact.includes(answer) || answer.includes(fact);
}

/** Returns the model's details, or null if it fails or describes another vehicle. */
async function requestDetails({ vin, facts }, { lang, askModel }) {
  try {
    const answer = await askModel({
      name: 'vinDetails',
      prompt: createPrompt(INSTRUCTIONS, lang),
      schema: vehicleAnswerSchema,
      text: JSON.stringify({ vinPrefix: vin.slice(0, VIN_PREFIX_LENGTH), facts }),
    });
    const isSameVehicle =
      isSameName(facts.make, answer.make) && isSameName(facts.model, answer.model);
    return isSameVehicle ? answer : null;
  } catch (error) {
    const { code, message } = toServerError(error);
    logger.warn(message, { errorCode: code });
    return null;
  }
}

/** Returns vPIC's facts with the model's details, or the facts alone at no cost. */
export async function decodeVehicle({ data: { vin, lang }, now, askModel }) {
  // Imported on demand, so that other calls start without corgi and SQLite.
  const { getVinFacts } = await import('./getVinFacts.js');
  const currentYear = new Date(now).getUTCFullYear();
  const parsedVin = parseVin(vin, { currentYear });
  const facts = await getVinFacts(parsedVin, currentYear);
  const vinDecode = { ...parsedVin, modelYear: facts.modelYear ?? parsedVin.modelYear, facts };

  const answer = await requestDetails(vinDecode, { lang, askModel });
  return { result: createVehicleResult({ answer, vinDecode, lang }), isFree: answer === null };
}
