import {
  capturePages,
  DOCUMENT_CAMERA_ROUTE,
  getCornerCenter,
  importEmptyPhotos,
  openCrop,
  startDrag,
} from '../support/documents.js';
import {
  captureState,
  captureStateAtText,
  expect,
  openApp,
  pressButton,
  reloadApp,
  test,
} from '../support/index.js';
import { stallFiles } from '../support/stalls.js';

test('document camera', async ({ page }) => {
  await openApp(page, DOCUMENT_CAMERA_ROUTE);
  await capturePages(page, 2);
  await captureState(page, 'document-camera-pages');

  await pressButton(page, 'Close');
  await captureState(page, 'document-camera-leave');

  await reloadApp(page);
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await captureState(page, 'document-camera-resume');

  await pressButton(page, 'Close');
  await captureState(page, 'home-resume');
});

test('document at the page limit', async ({ page }) => {
  await openApp(page, DOCUMENT_CAMERA_ROUTE);
  await importEmptyPhotos(page, 30);
  await expect(page.getByText('30 pages is the limit')).toBeVisible();
  await captureState(page, 'document-camera-limit');

  await pressButton(page, 'Next, 30 pages');
  await expect(page.getByText('No page found')).toBeVisible();
  await captureState(page, 'crop-not-detected');
});

test('crop corners', async ({ page }) => {
  await openCrop(page, 3);
  await captureState(page, 'crop-detected');

  await startDrag(page, await getCornerCenter(page, 'Bottom left'), { x: 3, y: -3 });
  await captureState(page, 'crop-dragging');
  await page.mouse.up();

  await startDrag(page, await getCornerCenter(page, 'Top left'), { x: 150, y: 220 });
  await page.mouse.up();
  await expect(page.getByText('folds inward')).toBeVisible();
  await captureState(page, 'crop-not-convex');

  await pressButton(page, 'Auto');
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Move corners with buttons');
  await captureState(page, 'crop-corner-buttons');
});

test('crop pages', async ({ page }) => {
  await openCrop(page, 3);
  await page.getByRole('radio', { name: 'Black & white' }).click();
  await expect(page.getByLabel('Page preview, Black & white')).toBeVisible();
  await expect(page.getByLabel('Loading')).toBeHidden();
  await captureState(page, 'crop-preview');

  await pressButton(page, 'Reorder');
  await captureState(page, 'crop-reordering');
  await pressButton(page, 'Done');

  await pressButton(page, 'Back');
  await captureState(page, 'crop-discard');
  await pressButton(page, 'Cancel');

  await stallFiles(page, 'writeFile');
  await pressButton(page, 'Save PDF');
  await expect(page.getByText('Saving your PDF')).toBeVisible();
  await captureState(page, 'crop-saving');
});

test('document result', async ({ page }) => {
  await openCrop(page, 2);
  await pressButton(page, 'Save PDF');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await captureState(page, 'result-document');

  await pressButton(page, 'View PDF');
  await expect(page.getByRole('img', { name: 'PDF page 2 of 2' })).toBeAttached();
  await captureState(page, 'document-viewer');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit pages');
  await pressButton(page, 'Rotate');
  await expect(page.getByText('not in this PDF yet')).toBeAttached();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep for later');
  await captureState(page, 'result-document-unsaved');

  await page.evaluate(() => {
    window.pdfjsLib = { GlobalWorkerOptions: {} };
  });
  await pressButton(page, 'View PDF');
  await expect(page.getByText('viewer could not open')).toBeVisible();
  await captureState(page, 'document-viewer-fallback');
});

test('document with outdated text', async ({ page }) => {
  await openCrop(page, 2);
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Send to another tool');
  await page.getByRole('button', { name: /^Extract text/ }).click();
  await page.getByRole('textbox', { name: 'Recognized text' }).waitFor();
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit pages');
  await pressButton(page, 'Full');
  await pressButton(page, 'Save PDF');
  await captureStateAtText(page, 'result-document-outdated-text', 'Copy old text');
});
