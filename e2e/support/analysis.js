import { pressButton } from './actions.js';
import { openApp } from './device.js';

/** Launches the camera in `mode` and photographs its sample. `settings` are dev settings. */
export async function photographSample(page, mode, settings) {
  await openApp(page, `/camera?mode=${mode}`, settings);
  await pressButton(page, 'Take photo');
}

export async function chooseTargetLanguage(page, name) {
  await page.getByRole('button', { name: /^Translate into/ }).click();
  await page.getByRole('textbox', { name: 'Search languages' }).fill(name);
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Photographs the study sample and opens its flashcards. */
export async function openSampleFlashcards(page) {
  await photographSample(page, 'study');
  await pressButton(page, 'Practice flashcards');
  await page.getByRole('button', { name: 'Knew it' }).waitFor();
}

/** Presses each of `gradeNames` in turn, and returns the label of each graded card. */
export async function gradeCards(page, gradeNames) {
  const cardLabels = [];
  for (const gradeName of gradeNames) {
    cardLabels.push(
      await page.getByRole('button', { name: /^Question:/ }).getAttribute('aria-label'),
    );
    await pressButton(page, gradeName);
  }
  return cardLabels;
}

/** Lets `editResult` change each result of the callable `callName` before the app receives it. */
export async function interceptResults(page, callName, editResult) {
  await page.route(`**/${callName}`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editResult(json.result.result);
    await route.fulfill({ response, json });
  });
}
