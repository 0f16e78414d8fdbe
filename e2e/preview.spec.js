import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  expect,
  getServerAccount,
  listStoredFiles,
  openApp,
  readStoredFile,
  reloadApp,
  setDevSettings,
  test,
} from './support/index.js';

async function openControlPanel(page) {
  await page.getByRole('button', { name: /Control panel/ }).click();
}

/** Runs `imageBuffer` through the `images` service and returns the JPEG. */
async function createJpeg(page, imageBuffer) {
  const bytes = await page.evaluate(async (sourceBytes) => {
    const { files, images } = window.kenletDev.services;
    const uri = await files.writeCacheFile('source', sourceBytes);
    return (await images.createJpeg(uri, { maxLongSidePx: 100 })).bytes;
  }, new Uint8Array(imageBuffer));
  return sharp(bytes);
}

test.beforeEach(({ page }) => openApp(page));

test('the preview says that AI answers are samples', async ({ page }) => {
  await expect(page.getByText('AI answers are samples')).toBeVisible();
});

test('a stored file survives a reload', async ({ page }) => {
  await page.evaluate(() =>
    window.kenletDev.services.files.writeFile('notes/a.txt', Uint8Array.of(65)),
  );

  await reloadApp(page);

  expect(String(await readStoredFile(page, 'notes/a.txt'))).toBe('A');
});

test('movePath moves every file of a directory', async ({ page }) => {
  await page.evaluate(async () => {
    const { files } = window.kenletDev.services;
    await files.writeFile('notes/old/a.txt', Uint8Array.of(65));
    await files.movePath('notes/old', 'notes/new');
  });

  expect(await listStoredFiles(page, 'notes')).toEqual(['notes/new/a.txt']);
});

test('a transparent PNG is put onto white', async ({ page }) => {
  const create = { width: 8, height: 8, channels: 4, background: '#00000000' };

  const jpeg = await createJpeg(page, await sharp({ create }).png().toBuffer());

  expect(new Set(await jpeg.raw().toBuffer())).toEqual(new Set([255]));
});

test('the printer turns HTML into a PDF', async ({ page }) => {
  const bytes = await page.evaluate(() =>
    window.kenletDev.services.printer.createPdfFromHtml(
      '<p>One</p><p style="break-before: page">Two</p>',
    ),
  );

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2);
});

test('a backend call fails as a transport error in offline mode', async ({ page }) => {
  await getServerAccount(page);
  await setDevSettings(page, { isOffline: true });

  const errorCode = await page.evaluate(() =>
    window.kenletDev.services.backend
      .getOrCreateAccount({ timeZone: 'UTC' })
      .catch((error) => error.code),
  );

  expect(errorCode).toBe('NETWORK_UNAVAILABLE');
});

test('a choice in the control panel survives a reload', async ({ page }) => {
  await openControlPanel(page);
  await page.getByRole('radio', { name: 'Offline' }).click();

  await reloadApp(page);

  await openControlPanel(page);
  await expect(page.getByRole('radio', { name: 'Offline' })).toBeChecked();
});

test('the control panel signs in with a test login', async ({ page }) => {
  await openControlPanel(page);

  await page
    .getByRole('group', { name: 'Test logins' })
    .getByRole('button', { name: 'Premium' })
    .click();

  await expect.poll(() => getServerAccount(page)).toMatchObject({ plan: 'premium' });
});

test('the control panel uses up the quota', async ({ page }) => {
  await openControlPanel(page);

  await page.getByRole('button', { name: 'Use up' }).click();

  await expect.poll(() => getServerAccount(page)).toMatchObject({ usedToday: 10 });
});

test('the gallery returns the sample that the control panel names', async ({ page }) => {
  await setDevSettings(page, { gallerySampleName: 'food' });
  await page.getByRole('button', { name: 'Food' }).click();

  await page.getByRole('button', { name: 'Choose a photo' }).click();

  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
});
