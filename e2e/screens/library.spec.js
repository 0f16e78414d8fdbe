import { photographSample } from '../support/analysis.js';
import {
  captureState,
  expect,
  openApp,
  pickFiles,
  readSharedFile,
  setDevSettings,
  test,
} from '../support/index.js';
import { getRows, openTab, saveDocument, stallFiles, swipeRow } from '../support/library.js';
import { pressButton } from '../support/signIn.js';

async function fillLibrary(page) {
  await saveDocument(page);
  await page.getByRole('switch', { name: 'Favorite' }).click();
  await openApp(page, '/camera?mode=barcode', { sampleName: 'wifi' });
  await expect(page).toHaveURL(/\/result\//);
  await setDevSettings(page, { sampleName: null });
  for (const mode of ['study', 'food']) {
    await photographSample(page, mode);
    await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible({
      timeout: 45_000,
    });
  }
}

test('empty History', async ({ page }) => {
  await openApp(page, '/history');
  await captureState(page, 'history-empty');
});

test('Home and History with scans', async ({ page }) => {
  await fillLibrary(page);
  await openApp(page, '/');
  await captureState(page, 'home-with-scans');

  await openTab(page, 'History');
  await captureState(page, 'history-list');

  const searchField = page.getByRole('textbox', { name: /^Search/ });
  await searchField.fill('glucose');
  await expect(getRows(page, 'Study')).toBeVisible();
  await captureState(page, 'history-search');
  await searchField.fill('zeppelin');
  await captureState(page, 'history-no-match');
  await pressButton(page, 'Show all scans');

  await pressButton(page, 'Select scans');
  await page.getByRole('checkbox', { name: /, Food/ }).click();
  await captureState(page, 'history-selecting');
  await pressButton(page, 'Done');

  await swipeRow(page, getRows(page, 'Food'));
  await captureState(page, 'history-swiped');
  await page.getByRole('button', { name: /^Delete / }).click();
  await captureState(page, 'history-undo');
});

test('export and import', async ({ page }) => {
  await saveDocument(page);
  await openApp(page, '/archive');
  await captureState(page, 'archive');

  const exportButton = page.getByRole('button', { name: 'Export everything' });
  const importButton = page.getByRole('button', { name: 'Import a ZIP file' });
  const { bytes } = await readSharedFile(page, exportButton);
  await captureState(page, 'archive-exported');

  const file = { name: 'export.zip', mimeType: 'application/zip' };
  await pickFiles(page, importButton, [{ ...file, buffer: bytes }]);
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureState(page, 'archive-imported');

  await pickFiles(page, importButton, [{ ...file, buffer: bytes.subarray(0, 2000) }]);
  await expect(page.getByText(/incomplete or damaged/)).toBeVisible();
  await captureState(page, 'archive-refused');

  await stallFiles(page, 'readFile');
  await exportButton.click();
  await captureState(page, 'archive-progress');
});
