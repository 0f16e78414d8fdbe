import { createFlashcards } from '../../../utils/flashcards/createFlashcards.js';
import { gradeCard } from '../../../utils/flashcards/gradeCard.js';
import { Outcome } from '../../../utils/flashcards/outcomes.js';
import { countDueCards, getNextDueAt } from '../../../utils/flashcards/schedule.js';

const NOW = Date.UTC(2027, 0, 11, 9);
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const [NEW_CARD] = createFlashcards([{ question: '2 + 2?', answer: '4' }], () => 'card-1');

function getIntervalMs({ schedule }) {
  return schedule.dueAt - schedule.reviewedAt;
}

describe('gradeCard', () => {
  test('schedules a missed card for the next day', () => {
    expect(gradeCard(NEW_CARD, Outcome.AGAIN, NOW).schedule.dueAt).toBe(NOW + DAY_MS);
  });

  test('lengthens the interval of a card that is known when due', () => {
    const firstReview = gradeCard(NEW_CARD, Outcome.KNEW, NOW);

    const secondReview = gradeCard(firstReview, Outcome.KNEW, firstReview.schedule.dueAt);

    expect(getIntervalMs(secondReview)).toBeGreaterThan(getIntervalMs(firstReview));
  });

  test('keeps the schedule of a missed card that is known a minute later', () => {
    const missedCard = gradeCard(NEW_CARD, Outcome.AGAIN, NOW);

    const repeatedCard = gradeCard(missedCard, Outcome.KNEW, NOW + MINUTE_MS);

    expect(repeatedCard).toEqual({ lastOutcome: Outcome.KNEW, schedule: missedCard.schedule });
  });

  test('brings a card forward when it is missed before it is due', () => {
    const knownCard = gradeCard(NEW_CARD, Outcome.KNEW, NOW);

    const missedCard = gradeCard(knownCard, Outcome.AGAIN, NOW + MINUTE_MS);

    expect(missedCard.schedule.dueAt).toBeLessThan(knownCard.schedule.dueAt);
  });

  test('grades a card after the device clock was set back', () => {
    const knownCard = gradeCard(NEW_CARD, Outcome.KNEW, NOW);

    const missedCard = gradeCard(knownCard, Outcome.AGAIN, NOW - 3 * DAY_MS);

    expect(missedCard.schedule.dueAt).toBe(NOW - 2 * DAY_MS);
  });

  test('returns progress that survives JSON storage', () => {
    const progress = gradeCard(NEW_CARD, Outcome.KNEW, NOW);

    expect(JSON.parse(JSON.stringify(progress))).toEqual(progress);
  });
});

describe('countDueCards', () => {
  test.each([
    ['a scan without flashcards', {}, 0],
    ['a new card', { flashcards: [NEW_CARD] }, 1],
    ['a card due now', { flashcards: [{ schedule: { dueAt: NOW } }] }, 1],
    ['a card due later', { flashcards: [{ schedule: { dueAt: NOW + 1 } }] }, 0],
  ])('counts %s', (_description, scan, expectedCount) => {
    expect(countDueCards(scan, NOW)).toBe(expectedCount);
  });
});

describe('getNextDueAt', () => {
  test('returns the earliest future due time', () => {
    const cards = [-1, 5, 2].map((dayCount) => ({ schedule: { dueAt: NOW + dayCount * DAY_MS } }));

    expect(getNextDueAt(cards, NOW)).toBe(NOW + 2 * DAY_MS);
  });

  test('returns null when every card is due', () => {
    expect(getNextDueAt([NEW_CARD], NOW)).toBeNull();
  });
});
