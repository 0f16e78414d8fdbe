import sharp from 'sharp';
import {
  expect,
  getServerAccount,
  importImages,
  openApp,
  reloadApp,
  setDevSettings,
  setUsedToday,
  test,
} from './support/index.js';

const PAGE_LINES = ['The night ferry leaves at seven.', 'Bicycles travel on the lower deck.'];
const ROTATE_90_CLOCKWISE = 6;

/** A printed page that is none of the project's samples. */
function createPage() {
  const lines = PAGE_LINES.map(
    (line, index) => `<text x="160" y="${400 + index * 160}">${line}</text>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2400" font-family="serif" font-size="80">
      <rect width="1800" height="2400" fill="#f4f1ea"/>${lines.join('')}</svg>`),
  );
}

function isAnalyzeCall(request) {
  return request.url().endsWith('/analyze') && request.method() === 'POST';
}

async function importPage(page, image) {
  await page.getByRole('button', { name: 'Text' }).click();
  await importImages(page, [
    { name: 'page.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() },
  ]);
}

async function takeFoodPhoto(page) {
  await page.getByRole('button', { name: 'Food' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
}

test.beforeEach(({ page }) => openApp(page));

test('an imported page shows its text, counts once and is in History after a reload', async ({
  page,
}) => {
  await importPage(page, createPage());
  await expect(page.getByRole('textbox')).toHaveValue(new RegExp(PAGE_LINES.join('\\s+')));

  await openApp(page);

  await expect(page.getByText('9 of 10 left')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^The night ferry/ })).toBeVisible();
});

test('field report 21: a sideways photo is uploaded upright and without EXIF data', async ({
  page,
}) => {
  const sidewaysPage = createPage().rotate(-90).withMetadata({ orientation: ROTATE_90_CLOCKWISE });
  const analyzeRequest = page.waitForRequest(isAnalyzeCall);

  await importPage(page, sidewaysPage);

  const [base64Jpeg] = (await analyzeRequest).postDataJSON().data.images;
  const { format, width, height, exif } = await sharp(Buffer.from(base64Jpeg, 'base64')).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1536,
    height: 2048,
    exif: undefined,
  });
});

test('acceptance check 6: a server error fails the scan with Retry and leaves usedToday unchanged', async ({
  page,
  devServer,
}) => {
  await setUsedToday(page, devServer, 3);
  await setDevSettings(page, { modelBehavior: 'error' });
  const analyzeResponse = page.waitForResponse((response) => isAnalyzeCall(response.request()));

  await takeFoodPhoto(page);

  expect((await analyzeResponse).status()).toBeGreaterThanOrEqual(500);
  await expect(page.getByText("That didn't work")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ usedToday: 3 });
});

test('Retry after a server error shows the result and counts once', async ({ page }) => {
  await setDevSettings(page, { modelBehavior: 'error' });
  await takeFoodPhoto(page);
  await expect(page.getByText("That didn't work")).toBeVisible();
  await setDevSettings(page, { modelBehavior: 'normal' });

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ usedToday: 1 });
});

test('Cancel refunds the analysis', async ({ page }) => {
  await setDevSettings(page, { modelBehavior: 'hang' });
  await takeFoodPhoto(page);
  await expect.poll(() => getServerAccount(page)).toMatchObject({ usedToday: 1 });

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('Analysis cancelled')).toBeVisible();
  await expect.poll(() => getServerAccount(page)).toMatchObject({ usedToday: 0 });
});

test('an analysis that a kill interrupted is refunded at the next launch', async ({ page }) => {
  await setDevSettings(page, { modelBehavior: 'hang' });
  await takeFoodPhoto(page);
  await expect.poll(() => getServerAccount(page)).toMatchObject({ usedToday: 1 });

  await reloadApp(page);

  await expect.poll(() => getServerAccount(page)).toMatchObject({ usedToday: 0 });
});
