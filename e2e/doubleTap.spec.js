import { openCrop } from './support/documents.js';
import { expect, pressButton, test } from './support/index.js';

test('a double tap on Save PDF does not press the Cancel that replaces it', async ({ page }) => {
  await openCrop(page, 2);

  await page.getByRole('button', { name: 'Save PDF' }).dblclick();

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
});

test('a double tap on a menu option does not choose from the next sheet', async ({ page }) => {
  await openCrop(page, 1);
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'More actions');

  await page.getByRole('button', { name: 'Send to another tool' }).dblclick();

  await expect(page.getByRole('dialog', { name: 'Send to another tool' })).toBeVisible();
});
