import fc from 'fast-check';
import { Outcome } from '../../../utils/flashcards/outcomes.js';
import {
  addGrade,
  createSession,
  removeGrade,
  summarizeSession,
} from '../../../utils/flashcards/session.js';

const { KNEW, AGAIN, NONE } = Outcome;
const CARDS = ['a', 'b', 'c', 'd'].map((id) => ({ id, lastOutcome: NONE, schedule: null }));

function gradeInOrder(outcomes) {
  let session = createSession(CARDS);
  for (const outcome of outcomes) {
    session = addGrade(session, summarizeSession(session, CARDS).queue[0], outcome);
  }
  return session;
}

function getIds(cards) {
  return cards.map((card) => card.id);
}

test('removes a known card from the queue', () => {
  const { queue } = summarizeSession(gradeInOrder([KNEW]), CARDS);

  expect(getIds(queue)).toEqual(['b', 'c', 'd']);
});

test('moves missed cards to the end of the queue in order', () => {
  const { queue } = summarizeSession(gradeInOrder([AGAIN, AGAIN]), CARDS);

  expect(getIds(queue)).toEqual(['c', 'd', 'a', 'b']);
});

test('scores only the first grade of each card', () => {
  const session = gradeInOrder([AGAIN, KNEW, KNEW, KNEW, KNEW]);

  expect(summarizeSession(session, CARDS)).toMatchObject({ firstTryCount: 3, cardCount: 4 });
});

test('lists a card that was missed twice once', () => {
  const session = gradeInOrder([AGAIN, KNEW, KNEW, KNEW, AGAIN, KNEW]);

  expect(getIds(summarizeSession(session, CARDS).missedCards)).toEqual(['a']);
});

test('leaves a deleted card out of the queue and the score', () => {
  const summary = summarizeSession(gradeInOrder([AGAIN]), CARDS.slice(1));

  expect(summary).toMatchObject({ queue: CARDS.slice(1), cardCount: 3, missedCards: [] });
});

test('queues a restored card that was deleted before its grade', () => {
  const session = addGrade(createSession(CARDS), CARDS[1], KNEW);

  expect(getIds(summarizeSession(session, CARDS).queue)).toEqual(['a', 'c', 'd']);
});

test('field report 25: removing the last grade restores the queue and the score', () => {
  const outcomeArbitrary = fc.constantFrom(KNEW, AGAIN);
  const property = fc.property(
    fc.array(outcomeArbitrary, { minLength: 1, maxLength: CARDS.length }),
    (outcomes) => {
      const session = gradeInOrder(outcomes);

      const undoneSession = removeGrade(session, summarizeSession(session, CARDS).lastGrade);

      const expected = summarizeSession(gradeInOrder(outcomes.slice(0, -1)), CARDS);
      expect(summarizeSession(undoneSession, CARDS)).toEqual(expected);
    },
  );

  fc.assert(property, { seed: 25 });
});
