import { photographSample } from './support/analysis.js';
import { expect, pressButton, test } from './support/index.js';

test('marks the answer to the sample as checked', async ({ page }) => {
  await photographSample(page, 'math');

  await expect(page.getByText('Checked', { exact: true })).toBeVisible();
});

test('flags a wrong answer from the model', async ({ page }) => {
  await photographSample(page, 'math', { modelBehavior: 'wrongMath' });

  await expect(page.getByText('Check failed')).toBeVisible();
  await expect(page.getByText('Checked', { exact: true })).toBeHidden();
});

test('solves a problem that is corrected by typing', async ({ page }) => {
  await photographSample(page, 'math');
  await pressButton(page, 'Edit the problem');

  await page.getByRole('textbox', { name: 'Problem' }).fill('2x + 3 = 11');
  await pressButton(page, 'Solve again');

  await expect(page.getByRole('img', { name: /^x ?= ?4$/ }).first()).toBeVisible();
});
