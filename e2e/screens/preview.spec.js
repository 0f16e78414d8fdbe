import { captureState, expect, openApp, test } from '../support/index.js';

test('control panel', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: /Control panel/ }).click();

  await expect(page.getByRole('heading', { name: 'Control panel' })).toBeVisible();
  await captureState(page, 'dev-control-panel');
});
