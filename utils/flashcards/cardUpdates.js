// Each function returns the changed fields of a scan, for `scans.updateScan`.

export function updateCard(scan, cardId, changes) {
  const flashcards = scan.flashcards.map((card) =>
    card.id === cardId ? { ...card, ...changes } : card,
  );
  return { flashcards, hasUserEdits: true };
}

export function removeCard(scan, cardId) {
  return { flashcards: scan.flashcards.filter((card) => card.id !== cardId), hasUserEdits: true };
}

export function restoreCard(scan, card) {
  const otherCards = scan.flashcards.filter(({ id }) => id !== card.id);
  return { flashcards: [...otherCards, card].sort((first, second) => first.order - second.order) };
}
