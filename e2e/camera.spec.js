import {
  expect,
  getSamplePath,
  importImages,
  openApp,
  setDevSettings,
  test,
} from './support/index.js';

const TOOL_NAMES = [
  'Document',
  'QR & barcode',
  'Food',
  'Nature',
  'Product',
  'Vehicle',
  'Text',
  'Study',
  'Math',
  'Color',
];

test('acceptance check 2: with the camera denied, every tool explains it and offers the gallery', async ({
  page,
}) => {
  await openApp(page, '/', { cameraPermission: 'denied' });

  for (const toolName of TOOL_NAMES) {
    await test.step(toolName, async () => {
      await page.getByRole('button', { name: new RegExp(`^${toolName}`) }).click();

      await expect(page.getByText('Camera access is off')).toBeVisible();
      await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Choose a photo' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();

      await page.getByRole('button', { name: 'Close' }).click();
    });
  }
});

test('a gallery import is analyzed while the camera is denied', async ({ page }) => {
  await openApp(page, '/camera?mode=food', { cameraPermission: 'denied' });

  await importImages(page, [getSamplePath('food')]);

  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
});

test('the camera starts once the permission is allowed in Settings', async ({ page }) => {
  await openApp(page, '/camera?mode=food', { cameraPermission: 'denied' });
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await setDevSettings(page, { cameraPermission: 'granted' });

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the camera starts after the first permission request', async ({ page }) => {
  await openApp(page, '/camera?mode=food', { cameraPermission: 'undetermined' });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a camera that failed to start can be tried again', async ({ page }) => {
  await openApp(page, '/camera?mode=food', { hasCameraError: true });
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await setDevSettings(page, { hasCameraError: false });

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

for (const [name, mimeType] of [
  ['photo.jpg', 'image/jpeg'],
  ['notes.txt', 'text/plain'],
]) {
  test(`importing text named ${name} says that it is no image`, async ({ page }) => {
    await openApp(page, '/camera?mode=ocr');

    await importImages(page, [{ name, mimeType, buffer: Buffer.from('This is no image.') }]);

    await expect(page.getByText("That file isn't an image")).toBeVisible();
  });
}
