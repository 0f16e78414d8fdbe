import sharp from 'sharp';
import { openColorCamera, openColorPicker, submitNewPalette } from './support/colors.js';
import {
  expect,
  pressButton,
  readClipboard,
  reloadApp,
  setCameraImage,
  test,
} from './support/index.js';

function renderPng(width, height, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** 800×600: the left 300 pixels are navy, the middle 200 tomato red, and the rest transparent. */
async function createStripesFile() {
  const buffer = await renderPng(
    800,
    600,
    '<rect width="300" height="600" fill="#14214D"/><rect x="300" width="200" height="600" fill="#D8432F"/>',
  );
  return { name: 'stripes.png', mimeType: 'image/png', buffer };
}

const findHex = (page, hex) => page.getByText(hex, { exact: true }).filter({ visible: true });

test('acceptance check 4: a tap on a red sheet shows #FF0000, and a new palette lists it', async ({
  page,
}) => {
  await openColorCamera(page, { isOffline: true });

  await page.getByTestId('color-preview').click();
  await expect(page.getByRole('button', { name: /^Red, #FF0000, Frozen/ })).toBeVisible();
  await pressButton(page, 'Save color');
  await pressButton(page, 'Add to palette');
  await submitNewPalette(page, 'Reds');
  await page.getByRole('button', { name: /^Reds/ }).click();
  await expect(page).toHaveURL(/\/palettes\//);
  await reloadApp(page);

  await expect(page.getByRole('heading', { name: 'Reds' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Copy Red, #FF0000' })).toBeVisible();
});

test('the live value is the mean of the 5×5 pixels at the center', async ({ page }) => {
  await openColorCamera(page);
  const background = '<rect width="405" height="405" fill="#00FF00"/>';
  const threeRedColumns = '<rect x="200" y="200" width="3" height="5" fill="#FF0000"/>';
  const twoBlueColumns = '<rect x="203" y="200" width="2" height="5" fill="#0000FF"/>';

  await setCameraImage(
    page,
    await renderPng(405, 405, background + threeRedColumns + twoBlueColumns),
  );

  await expect(findHex(page, '#990066')).toBeVisible();
});

test('a double tap on the shutter saves one scan', async ({ page }) => {
  await openColorCamera(page);

  await page.getByRole('button', { name: 'Save color' }).dblclick();
  await page.getByRole('button', { name: 'Add to palette' }).waitFor();

  const keys = await page.evaluate(() => window.kenletDev.services.keyValueStorage.getAllKeys());
  expect(keys.filter((key) => key.startsWith('scan:'))).toHaveLength(1);
});

test('the crosshair is at the center of the preview', async ({ page }) => {
  await openColorCamera(page);

  const preview = await page.locator('img[src*="/samples/"]').boundingBox();
  const crosshair = await page.getByTestId('color-preview').locator('> div').boundingBox();

  expect(crosshair.x + crosshair.width / 2).toBeCloseTo(preview.x + preview.width / 2);
  expect(crosshair.y + crosshair.height / 2).toBeCloseTo(preview.y + preview.height / 2);
});

test('a drag that starts beside the crosshair moves it by the distance dragged', async ({
  page,
}) => {
  await openColorCamera(page);
  const { x, y, width, height } = await (
    await openColorPicker(page, await createStripesFile())
  ).boundingBox();
  const start = { x: x + width / 2 + 35, y: y + height / 2 };

  // The finger ends on the red stripe, and the crosshair 35 points to its left.
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - width / 8 - 15, start.y, { steps: 8 });
  await page.mouse.up();

  await expect(findHex(page, '#14214D')).toBeVisible();
});

test('a tap on a transparent area samples white', async ({ page }) => {
  await openColorCamera(page);
  const photo = await openColorPicker(page, await createStripesFile());
  const { x, y, width, height } = await photo.boundingBox();

  await page.mouse.click(x + 0.9 * width, y + 0.9 * height);

  await expect(findHex(page, '#FFFFFF')).toBeVisible();
});

test('re-analysis picks another color from the saved image', async ({ page }) => {
  await openColorCamera(page);
  const photo = await openColorPicker(page, await createStripesFile());
  await pressButton(page, 'Save color');
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: 'Re-analyze' }).click();
  await photo.waitFor();
  const { x, y, height } = await photo.boundingBox();

  await page.mouse.click(x + 20, y + 0.9 * height);
  await pressButton(page, 'Save color');
  await page
    .getByRole('button', { name: /^Copy HEX/ })
    .filter({ hasText: '#14214D' })
    .click();

  expect(await readClipboard(page)).toBe('#14214D');
});
