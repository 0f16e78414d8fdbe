import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { Outcome } from './outcomes.js';
import { isCardDue } from './schedule.js';

// The session repeats missed cards itself, so FSRS schedules whole days only.
const scheduler = fsrs({ enable_short_term: false });

function toFsrsCard(schedule, now) {
  const emptyCard = createEmptyCard(now);
  if (!schedule) {
    return emptyCard;
  }
  return {
    ...emptyCard,
    due: schedule.dueAt,
    // FSRS rejects a negative interval, which a device clock that was set back would produce.
    last_review: Math.min(schedule.reviewedAt, now),
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
    state: schedule.state,
  };
}

function computeNextSchedule(schedule, outcome, now) {
  const rating = outcome === Outcome.KNEW ? Rating.Good : Rating.Again;
  const { card } = scheduler.next(toFsrsCard(schedule, now), now, rating);
  return {
    dueAt: card.due.getTime(),
    reviewedAt: now,
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
    state: card.state,
  };
}

/**
 * Returns the card's new `{ lastOutcome, schedule }`. Outcome.KNEW on a card that is not due keeps
 * its schedule, so that a card missed and repeated a minute later still comes due the next day.
 */
export function gradeCard(card, outcome, now) {
  const isEarlyRecall = outcome === Outcome.KNEW && !isCardDue(card, now);
  const schedule = isEarlyRecall ? card.schedule : computeNextSchedule(card.schedule, outcome, now);
  return { lastOutcome: outcome, schedule };
}
