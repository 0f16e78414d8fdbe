import { Outcome } from './outcomes.js';

/** A session is its initial card ids and a log of grades. The queue and the score are derived. */
export function createSession(cards) {
  return { cardIds: cards.map((card) => card.id), grades: [] };
}

/** Records `card`'s progress before the grade, which undo writes back. */
export function addGrade(session, card, outcome) {
  const previousProgress = { lastOutcome: card.lastOutcome, schedule: card.schedule };
  return {
    ...session,
    grades: [...session.grades, { cardId: card.id, outcome, previousProgress }],
  };
}

export function removeGrade(session, grade) {
  return { ...session, grades: session.grades.filter((candidate) => candidate !== grade) };
}

function getQueuedCardIds(cardIds, grades) {
  let queue = cardIds;
  for (const { cardId, outcome } of grades) {
    queue = queue.filter((id) => id !== cardId);
    if (outcome === Outcome.AGAIN) {
      queue.push(cardId);
    }
  }
  return queue;
}

/** Derives what the screen shows. Cards that are no longer in `cards` are left out. */
export function summarizeSession(session, cards) {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const cardIds = session.cardIds.filter((id) => cardsById.has(id));
  const grades = session.grades.filter((grade) => cardsById.has(grade.cardId));

  const queue = getQueuedCardIds(cardIds, grades).map((id) => cardsById.get(id));
  const getFirstOutcome = (id) => grades.find((grade) => grade.cardId === id)?.outcome;
  const missedCardIds = cardIds.filter((id) => getFirstOutcome(id) === Outcome.AGAIN);

  return {
    queue,
    cardCount: cardIds.length,
    gradeCount: grades.length,
    lastGrade: grades[grades.length - 1] ?? null,
    firstTryCount: cardIds.filter((id) => getFirstOutcome(id) === Outcome.KNEW).length,
    missedCards: missedCardIds.map((id) => cardsById.get(id)),
  };
}
