import { fireEvent, screen } from 'expo-router/testing-library';
import { GRADE_COOLDOWN_MS } from '../../../screens/flashcards/usePracticeSession';
import { createFlashcards } from '../../../utils/flashcards/createFlashcards';
import { createFakeServices } from '../../support/createFakeServices';
import { fillField, pressButton } from '../../support/userActions';
import { rejectNextWrite } from '../../support/rejectNextWrite';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedScan } from '../../support/seedScan';

const DAY_MS = 24 * 60 * 60 * 1000;
const GENERATED_CARDS = [1, 2, 3].map((number) => ({
  question: `Q${number}`,
  answer: `A${number}`,
}));

async function renderFlashcards({ dueInDays = [] } = {}) {
  const services = createFakeServices();
  const flashcards = createFlashcards(GENERATED_CARDS, services.createId).map((card, index) => {
    const dayCount = dueInDays[index];
    return dayCount
      ? { ...card, schedule: { dueAt: services.clock.now() + dayCount * DAY_MS } }
      : card;
  });
  const { id } = await seedScan(services, { mode: 'study', flashcards });
  const { stores } = await renderApp({ url: `/flashcards/${id}`, services });
  return { services, getCards: () => stores.scans.getScan(id).flashcards };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await advanceTimers(GRADE_COOLDOWN_MS);
  }
}

describe('practice', () => {
  test('shows the answer when the card is pressed', async () => {
    await renderFlashcards();

    await pressButtons('Question: Q1');

    expect(getButton('Answer: A1')).toBeOnTheScreen();
  });

  test('starts a repeated card on its question', async () => {
    await renderFlashcards({ dueInDays: [0, 2, 2] });

    await pressButtons('Question: Q1', 'Again');

    expect(getButton('Question: Q1')).toBeOnTheScreen();
  });

  test('counts a missed card again in the progress', async () => {
    await renderFlashcards();

    await pressButtons('Again');

    expect(screen.getByRole('heading', { name: '2 of 4' })).toBeOnTheScreen();
  });

  test('saves each outcome', async () => {
    const { getCards } = await renderFlashcards();

    await pressButtons('Knew it', 'Again');

    expect(getCards().map((card) => card.lastOutcome)).toEqual(['knew', 'again', 'none']);
  });

  test('says so when an outcome cannot be saved', async () => {
    const { services } = await renderFlashcards();
    rejectNextWrite(services);

    await pressButtons('Knew it');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  test('stays on the card whose outcome cannot be saved', async () => {
    const { services } = await renderFlashcards();
    await pressButtons('Question: Q1');
    rejectNextWrite(services);

    await pressButtons('Knew it');

    expect(getButton('Answer: A1')).toBeOnTheScreen();
  });

  test('keeps the grade whose undo cannot be saved', async () => {
    const { services } = await renderFlashcards();
    await pressButtons('Knew it');
    rejectNextWrite(services);

    await pressButtons('Undo the last answer');

    expect(getButton('Question: Q2')).toBeOnTheScreen();
  });

  test('restarts only the missed cards', async () => {
    await renderFlashcards();

    await pressButtons('Knew it', 'Again', 'Knew it', 'Knew it', 'Restart 1 missed card');

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
    expect(getButton('Question: Q2')).toBeOnTheScreen();
  });

  test('offers no restart when no card was missed', async () => {
    await renderFlashcards();

    await pressButtons('Knew it', 'Knew it', 'Knew it');

    expect(screen.getByText('3 of 3 on the first try')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Restart/ })).toBeNull();
  });

  test('field report 24: a double tap grades one card', async () => {
    const { getCards } = await renderFlashcards();

    fireEvent.press(getButton('Knew it'));
    await advanceTimers(GRADE_COOLDOWN_MS / 2);
    fireEvent.press(getButton('Knew it'));
    await advanceTimers(GRADE_COOLDOWN_MS);

    expect(getCards().map((card) => card.lastOutcome)).toEqual(['knew', 'none', 'none']);
  });

  test('field report 24: sustained fast tapping keeps grading', async () => {
    const { getCards } = await renderFlashcards();

    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
      fireEvent.press(getButton('Knew it'));
      await advanceTimers(GRADE_COOLDOWN_MS / 2);
    }

    expect(getCards().map((card) => card.lastOutcome)).toEqual(['knew', 'knew', 'knew']);
  });

  test('field report 25: undo restores the card and its saved progress', async () => {
    const { getCards } = await renderFlashcards();
    const expectedCards = getCards();

    await pressButtons('Again', 'Undo the last answer');

    expect(getButton('Question: Q1')).toBeOnTheScreen();
    expect(getCards()).toEqual(expectedCards);
  });

  test('field report 25: an undone answer does not count in the score', async () => {
    await renderFlashcards();

    await pressButtons('Again', 'Undo the last answer', 'Knew it', 'Knew it', 'Knew it');

    expect(screen.getByText('3 of 3 on the first try')).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('starts with only the due cards', async () => {
    await renderFlashcards({ dueInDays: [2, -1, 2] });

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
    expect(getButton('Question: Q2')).toBeOnTheScreen();
  });

  test('names the next review date when nothing is due', async () => {
    await renderFlashcards({ dueInDays: [5, 2, 9] });

    expect(screen.getByText(/coming back on Jan(uary)? 13/)).toBeOnTheScreen();
  });

  test('practices the whole deck on request when nothing is due', async () => {
    await renderFlashcards({ dueInDays: [2, 2, 2] });

    await pressButtons('Practice all cards');

    expect(screen.getByRole('heading', { name: '1 of 3' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('saves an edited question', async () => {
    const { getCards } = await renderFlashcards();
    await pressButtons('Edit card');

    fillField('Question', ' What is ATP? ');
    await pressButtons('Save');

    expect(getCards()[0]).toMatchObject({ question: 'What is ATP?', answer: 'A1' });
  });

  test('keeps the typed question when it cannot be saved', async () => {
    const { services } = await renderFlashcards();
    await pressButtons('Edit card');
    fillField('Question', 'What is ATP?');
    rejectNextWrite(services);

    await pressButtons('Save');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is ATP?');
  });

  test('refuses an empty answer', async () => {
    await renderFlashcards();
    await pressButtons('Edit card');

    fillField('Answer', ' ');

    expect(screen.getByText('Write an answer.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('continues with the next card after a deletion', async () => {
    await renderFlashcards();

    await pressButtons('Edit card', 'Delete card');

    expect(getButton('Question: Q2')).toBeOnTheScreen();
  });

  test('restores a deleted card at its index on Undo', async () => {
    const { getCards } = await renderFlashcards();
    const expectedCards = getCards();

    await pressButtons('Edit card', 'Delete card', 'Undo');

    expect(getCards()).toEqual(expectedCards);
  });

  test('shows the empty state after the last card is deleted', async () => {
    await renderFlashcards();

    await pressButtons(...GENERATED_CARDS.flatMap(() => ['Edit card', 'Delete card']));

    expect(screen.getByRole('heading', { name: 'No flashcards' })).toBeOnTheScreen();
  });
});
