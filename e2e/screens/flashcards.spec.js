import { STUDY_SAMPLE } from '../../dev/samples/sampleContent.js';
import { gradeCards, photographSample } from '../support/analysis.js';
import { captureState, test } from '../support/index.js';
import { pressButton } from '../support/signIn.js';

const CARD_COUNT = STUDY_SAMPLE.paragraphs.length;

test('Study and its flashcards', async ({ page }) => {
  await photographSample(page, 'study');
  await page.getByText('Study guide').waitFor();
  await captureState(page, 'result-study');

  await pressButton(page, 'Practice flashcards');
  await gradeCards(page, ['Again', 'Again']);
  await captureState(page, 'flashcards-question');

  await page.getByRole('button', { name: /^Question:/ }).click();
  await captureState(page, 'flashcards-answer');

  await pressButton(page, 'Edit card');
  await captureState(page, 'flashcards-editing');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Knew it');
  await gradeCards(page, Array(CARD_COUNT - 1).fill('Knew it'));
  await captureState(page, 'flashcards-end-missed');

  await pressButton(page, 'Restart 2 missed cards');
  await gradeCards(page, ['Knew it', 'Knew it']);
  await captureState(page, 'flashcards-end');

  await pressButton(page, 'Done');
  await pressButton(page, 'Practice flashcards');
  await page.getByText('Nothing due').waitFor();
  await captureState(page, 'flashcards-nothing-due');
});
