import { createResult } from '../analysis/createResult.js';
import { EMPTY_VIN_FACTS } from './createVinFacts.js';

const NO_ANSWER = {
  confidence: 1,
  make: '',
  model: '',
  yearRange: '',
  summary: '',
  specs: [],
  history: [],
  parts: [],
};

/** Merges the model's `answer` and `vinDecode`; either can be null. vPIC's facts always win. */
export function createVehicleResult({ answer, vinDecode, lang }) {
  const details = answer ?? NO_ANSWER;
  const facts = vinDecode?.facts ?? EMPTY_VIN_FACTS;
  const make = facts.make ?? details.make;
  const model = facts.model ?? details.model;
  const specs = details.specs.filter(({ topic, value }) => value !== '' && !facts[topic]);

  return createResult({
    label: [make, model, facts.trim].filter(Boolean).join(' ') || vinDecode.vin,
    confidence: facts.model ? 1 : details.confidence,
    summary: details.summary,
    sourceLang: lang,
    payload: {
      make,
      model,
      yearRange: String(vinDecode?.modelYear ?? details.yearRange),
      specs: specs.map(({ key, value }) => ({ key, value })),
      history: details.history,
      parts: details.parts,
      hasAiDetails: answer !== null,
      vinDecode,
    },
  });
}
