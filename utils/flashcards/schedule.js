/** A card without a schedule has never been graded, and is due at once. */
export function isCardDue(card, now) {
  return !card.schedule || card.schedule.dueAt <= now;
}

/** Accepts a scan of any mode; one without flashcards has none due. */
export function getDueCards(scan, now) {
  return (scan.flashcards ?? []).filter((card) => isCardDue(card, now));
}

export function countDueCards(scan, now) {
  return getDueCards(scan, now).length;
}

/** Returns the earliest `dueAt` after `now`, or null when no card is scheduled after `now`. */
export function getNextDueAt(cards, now) {
  const dueTimes = cards.filter((card) => !isCardDue(card, now)).map((card) => card.schedule.dueAt);
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}
