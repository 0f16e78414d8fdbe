import { captureState, expect, openApp, pressButton, test } from '../support/index.js';

for (const mode of ['document', 'food', 'nature', 'product', 'ocr', 'math']) {
  test(`camera in mode ${mode}`, async ({ page }) => {
    await openApp(page, `/camera?mode=${mode}`);
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    await captureState(page, `camera-${mode}`);
  });
}

test('camera with several pages', async ({ page }) => {
  await openApp(page, '/camera?mode=study');
  await page.getByRole('switch', { name: 'Several pages' }).click();
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Analyze 1 page' })).toBeVisible();
  await captureState(page, 'camera-study-pages');
});

for (const [name, settings] of [
  ['undetermined', { cameraPermission: 'undetermined' }],
  ['denied', { cameraPermission: 'denied' }],
  ['error', { hasCameraError: true }],
]) {
  test(`camera ${name}`, async ({ page }) => {
    await openApp(page, '/camera?mode=food', settings);
    await captureState(page, `camera-${name}`);
  });
}
