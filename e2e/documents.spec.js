import { readPdfPages } from '../__tests__/support/readPdfPages.js';
import {
  capturePages,
  DOCUMENT_CAMERA_ROUTE,
  getCornerCenter,
  openCrop,
  startDrag,
} from './support/documents.js';
import { expect, openApp, pressButton, readSharedFile, reloadApp, test } from './support/index.js';

async function readSharedPdfPages(page) {
  const { bytes } = await readSharedFile(page, page.getByRole('button', { name: 'Share PDF' }));
  return readPdfPages(new Uint8Array(bytes));
}

const isLandscape = ({ widthPt, heightPt }) => widthPt > heightPt;

test('acceptance check 1: two captured pages become one scan with a 2-page PDF', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Document/ }).click();
  await capturePages(page, 2);
  await pressButton(page, 'Next, 2 pages');
  await pressButton(page, 'Save PDF');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await pressButton(page, 'Close');

  await page.getByRole('tab', { name: 'History' }).click();

  const rows = page.getByRole('button', { name: /^Scan .*Document · 2 pages/ });
  await expect(rows).toHaveCount(1);
  await rows.click();
  const pdfPages = await readSharedPdfPages(page);
  expect(pdfPages.map(({ images }) => images.length)).toEqual([1, 1]);
});

test('field report 13: a capture can be resumed after the app is killed', async ({ page }) => {
  await openApp(page, DOCUMENT_CAMERA_ROUTE);
  await capturePages(page, 2);

  await reloadApp(page);
  await pressButton(page, 'Resume');

  await expect(page.getByRole('button', { name: 'Next, 2 pages' })).toBeVisible();
});

test('field report 17: a drag beside a handle shows the magnifier and makes no jump', async ({
  page,
}) => {
  await openCrop(page, 1);
  const start = await getCornerCenter(page, 'Top left');

  await startDrag(page, { x: start.x + 22, y: start.y + 22 }, { x: 10, y: 10 });

  await expect(page.getByRole('img', { name: 'Magnified corner' })).toBeVisible();
  await expect
    .poll(async () => Math.abs((await getCornerCenter(page, 'Top left')).x - start.x - 10))
    .toBeLessThan(2);
});

test('dragging a page reorders the PDF', async ({ page }) => {
  await openCrop(page, 2);
  await pressButton(page, 'Rotate');
  await page.getByRole('radio', { name: 'Original' }).click();
  await pressButton(page, 'Reorder');
  const firstRow = page.getByText('Original', { exact: true });
  const { x, y } = await firstRow.boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  // The row grows once the long press has lifted it.
  await expect.poll(async () => (await firstRow.boundingBox()).x).not.toBe(x);
  await page.mouse.move(x, y + 110, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Page 2Original', { exact: true })).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save PDF');
  expect((await readSharedPdfPages(page)).map(isLandscape)).toEqual([false, true]);
});

test('Re-analyze reopens Crop, and saving replaces the PDF', async ({ page }) => {
  await openCrop(page, 1);
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'More actions');

  await page.getByText('Re-analyze').click();
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Save PDF');

  expect((await readSharedPdfPages(page)).map(isLandscape)).toEqual([true]);
});

test('a renamed document is shared under its new title', async ({ page }) => {
  await openCrop(page, 1);
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lease 2027');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Lease 2027' })).toBeVisible();

  const { fileName } = await readSharedFile(page, page.getByRole('button', { name: 'Share PDF' }));

  expect(fileName).toBe('Lease 2027.pdf');
});

test('a document is saved and viewed offline', async ({ page }) => {
  await openApp(page, DOCUMENT_CAMERA_ROUTE, { isOffline: true });
  await capturePages(page, 1);
  await pressButton(page, 'Next, 1 page');
  await pressButton(page, 'Save PDF');

  await pressButton(page, 'View PDF');

  await expect(page.getByRole('img', { name: 'PDF page 1 of 1' })).toBeVisible();
});

test('Crop gives the photo at least 40% of the height of a small phone', async ({ page }) => {
  const viewportSize = { width: 320, height: 568 };
  await page.setViewportSize(viewportSize);
  await openCrop(page, 2);

  const { height } = await page.getByTestId('crop-stage').boundingBox();

  expect(height).toBeGreaterThanOrEqual(0.4 * viewportSize.height);
});
