import { Outcome } from './outcomes.js';

/** Turns the model's `{ question, answer }` pairs into the cards that a scan stores. */
export function createFlashcards(generatedCards, createId) {
  return generatedCards.map(({ question, answer }, order) => ({
    id: createId(),
    question,
    answer,
    order,
    lastOutcome: Outcome.NONE,
    schedule: null,
  }));
}
