/** The values of a flashcard's `lastOutcome`. */
export const Outcome = Object.freeze({ NONE: 'none', KNEW: 'knew', AGAIN: 'again' });
