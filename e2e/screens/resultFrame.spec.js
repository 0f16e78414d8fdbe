import { photographSample } from '../support/analysis.js';
import { openCrop } from '../support/documents.js';
import {
  captureState,
  expect,
  openApp,
  pressButton,
  setDevSettings,
  setUsedToday,
  signInAsNewUser,
  test,
} from '../support/index.js';
import { holdToasts } from '../support/stalls.js';

for (const [name, settings, title] of [
  ['failed', { modelBehavior: 'error' }, "That didn't work"],
  ['not-recognized', { modelBehavior: 'unrecognized' }, 'Nothing recognized'],
  ['timed-out', { modelBehavior: 'hang' }, 'That took too long'],
  ['offline', { isOffline: true }, 'Analyze when online'],
]) {
  test(`Result ${name}`, async ({ page }) => {
    await photographSample(page, 'nature', settings);
    await expect(page.getByRole('heading', { name: title })).toBeVisible({ timeout: 60_000 });
    await captureState(page, `result-${name}`);
  });
}

test('Result analyzing and cancelled', async ({ page }) => {
  await photographSample(page, 'nature', { modelBehavior: 'hang' });
  await expect(page.getByText('Identifying…')).toBeVisible();
  await captureState(page, 'result-analyzing');

  await pressButton(page, 'Cancel');
  await captureState(page, 'result-cancelled');
});

test('Result at the free limit', async ({ page, devServer }) => {
  await openApp(page, '/camera?mode=food');
  await setUsedToday(page, devServer, 10);
  await pressButton(page, 'Take photo');
  await expect(page).toHaveURL(/upgrade/);
  await pressButton(page, 'Close');
  await captureState(page, 'result-free-limit');
});

test('Result at the Premium limit', async ({ page, devServer }) => {
  await openApp(page, '/camera?mode=food');
  await signInAsNewUser(page, devServer, { plan: 'premium', usedToday: 200 });
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: /^Limit reached/ })).toBeVisible();
  await captureState(page, 'result-premium-limit');
});

test('Result rate-limited', async ({ page }) => {
  const error = { status: 'RESOURCE_EXHAUSTED', details: { errorCode: 'RATE_LIMITED' } };
  await page.route('**/analyze', (route) => route.fulfill({ status: 429, json: { error } }));
  await photographSample(page, 'food');
  await expect(page.getByRole('heading', { name: 'Too many tries for now' })).toBeVisible();
  await captureState(page, 'result-rate-limited');
});

test('Result with pages that are too large', async ({ page }) => {
  // The camera cannot produce 20 MB, so the reply stands in for the app's own refusal.
  const error = { status: 'INVALID_ARGUMENT', details: { errorCode: 'IMAGES_TOO_LARGE' } };
  await page.route('**/analyze', (route) => route.fulfill({ status: 400, json: { error } }));
  await photographSample(page, 'food');
  await expect(page.getByRole('heading', { name: 'These pages are too large' })).toBeVisible();
  await captureState(page, 'result-too-large');
});

test('Result menu, rename, failed re-analysis and full storage', async ({ page }) => {
  await photographSample(page, 'food');
  await pressButton(page, 'More actions');
  await captureState(page, 'result-menu');

  await pressButton(page, 'Rename');
  await captureState(page, 'result-rename');
  await pressButton(page, 'Cancel');

  await setDevSettings(page, { modelBehavior: 'error' });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Re-analyze');
  await expect(page.getByText(/This is your previous result/)).toBeVisible();
  await captureState(page, 'result-previous-kept');

  await setDevSettings(page, { isDiskFull: true });
  await pressButton(page, 'Retry');
  await expect(page.getByText('Your phone is full')).toBeVisible();
  await captureState(page, 'app-storage-full');
});

test('Result with an error toast', async ({ page }) => {
  await photographSample(page, 'food');
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
  await setDevSettings(page, { isDiskFull: true });
  await holdToasts(page);
  await page.getByRole('switch', { name: 'Favorite' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureState(page, 'app-error-toast');
});

test('sending a document to another tool', async ({ page }) => {
  await openCrop(page, 2);
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Send to another tool');
  await captureState(page, 'result-send-tool');

  await page.getByRole('button', { name: /^Solve/ }).click();
  await captureState(page, 'result-send-pages');
});

test('Result of a missing scan', async ({ page }) => {
  await openApp(page, '/result/unknown');
  await captureState(page, 'result-not-found');
});
