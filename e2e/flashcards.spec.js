import { STUDY_SAMPLE } from '../dev/samples/sampleContent.js';
import { gradeCards, openSampleFlashcards, photographSample } from './support/analysis.js';
import { expect, pressButton, readSharedFile, reloadApp, test } from './support/index.js';

const CARD_COUNT = STUDY_SAMPLE.paragraphs.length;
const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance check 8: missed cards return at the end and lower the score', async ({ page }) => {
  await openSampleFlashcards(page);

  const missedCards = await gradeCards(page, ['Again', 'Again']);
  const laterCards = await gradeCards(page, Array(CARD_COUNT).fill('Knew it'));

  expect(laterCards.slice(-2)).toEqual(missedCards);
  await expect(page.getByText(`${CARD_COUNT - 2} of ${CARD_COUNT} on the first try`)).toBeVisible();
});

test('field report 24: a double tap grades one card', async ({ page }) => {
  await openSampleFlashcards(page);

  await page.getByRole('button', { name: 'Knew it' }).dblclick();

  await expect(page.getByRole('heading', { name: `2 of ${CARD_COUNT}` })).toBeVisible();
});

test('only the missed card is due two days later', async ({ page }) => {
  await openSampleFlashcards(page);
  const [missedCard] = await gradeCards(page, ['Again', ...Array(CARD_COUNT).fill('Knew it')]);
  await pressButton(page, 'Done');

  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await reloadApp(page);
  await pressButton(page, 'Practice flashcards');

  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: missedCard })).toBeVisible();
});

test('exports an edited deck for Anki', async ({ page }) => {
  await photographSample(page, 'study');
  await page.getByRole('button', { name: /^Edit card: What is ATP/ }).click();
  await page.getByRole('textbox', { name: 'Answer' }).fill('Energy <currency>');
  await pressButton(page, 'Save');

  const { bytes } = await readSharedFile(
    page,
    page.getByRole('button', { name: 'Export for Anki' }),
  );

  expect(bytes.toString()).toContain('What is ATP?\tEnergy &lt;currency&gt;\n');
});
