import { getLanguage } from '../shared/languages.js';

/** Adds the rules that every mode shares to a mode's `instructions`. */
export function createPrompt(instructions, lang) {
  return [
    ...instructions,
    'If the requested subject is absent, set isRecognized to false and leave the rest empty.',
    'Lower confidence when unsure, and invent no details. Write no URLs of your own.',
    `Answer language: ${getLanguage(lang).names.en} (${lang}).`,
  ].join('\n');
}
