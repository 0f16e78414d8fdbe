import { unzipSync } from 'fflate';
import { photographSample } from './support/analysis.js';
import {
  expect,
  listStoredFiles,
  openApp,
  openTab,
  pickFiles,
  pressButton,
  readSharedFile,
  reloadApp,
  test,
} from './support/index.js';
import { getRows, saveDocument, selectAllScans, swipeRow } from './support/library.js';

async function scanFood(page) {
  await photographSample(page, 'food');
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
}

test('swiping a row deletes its scan, and Undo restores it', async ({ page }) => {
  await scanFood(page);
  await openApp(page, '/history');

  await swipeRow(page, getRows(page, 'Food'));
  await page.getByRole('button', { name: /^Delete / }).click();
  await expect(page.getByText('No scans yet')).toBeVisible();
  await pressButton(page, 'Undo');

  await reloadApp(page);
  await expect(getRows(page, 'Food')).toHaveCount(1);
});

test('text extracted from a document makes it searchable', async ({ page }) => {
  await saveDocument(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Send to another tool');
  await page.getByRole('button', { name: /^Extract text/ }).click();
  const text = await page.getByRole('textbox').inputValue({ timeout: 45_000 });
  const lastLongWord = text.match(/[a-z]{7,}/gi).at(-1);

  await openApp(page, '/history');
  await page.getByRole('textbox', { name: /^Search/ }).fill(lastLongWord.toUpperCase());

  await expect(getRows(page, 'Document').getByText(lastLongWord, { exact: true })).toBeVisible();
});

test('selected documents merge into one PDF', async ({ page }) => {
  await saveDocument(page);
  await saveDocument(page);
  await selectAllScans(page);

  await pressButton(page, 'Merge');

  await expect(page.getByRole('button', { name: /\(merged\), Document · 2 pages/ })).toBeVisible();
});

test('a mixed selection is shared as one ZIP file', async ({ page }) => {
  await saveDocument(page);
  await scanFood(page);
  await selectAllScans(page);

  const { bytes } = await readSharedFile(page, page.getByRole('button', { name: 'Share' }));

  expect(Object.keys(unzipSync(bytes)).map((name) => name.slice(-4))).toEqual(['.txt', '.pdf']);
});

test('an export imported into an empty app restores every scan and file', async ({ page }) => {
  await saveDocument(page);
  await scanFood(page);
  await openApp(page, '/archive');
  const filePaths = await listStoredFiles(page);
  const { fileName, bytes } = await readSharedFile(
    page,
    page.getByRole('button', { name: 'Export everything' }),
  );
  await page.evaluate(async () => {
    const { files, keyValueStorage } = window.kenletDev.services;
    await keyValueStorage.multiRemove(await keyValueStorage.getAllKeys());
    await files.removePath('scans');
  });
  await reloadApp(page);

  const archive = { name: fileName, mimeType: 'application/zip', buffer: bytes };
  await pickFiles(page, page.getByRole('button', { name: 'Import a ZIP file' }), [archive]);

  await expect(page.getByText('Imported 2 scans.')).toBeVisible();
  expect((await listStoredFiles(page)).sort()).toEqual(filePaths.sort());
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getRows(page, '(Food|Document)')).toHaveCount(2);
});

test('a file that is no export is refused with the reason', async ({ page }) => {
  await openApp(page, '/archive');

  const file = {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('Shopping list'),
  };
  await pickFiles(page, page.getByRole('button', { name: 'Import a ZIP file' }), [file]);

  await expect(page.getByText(/isn't a Kenlet export/)).toBeVisible();
});
