import {
  captureState,
  expect,
  openApp,
  pickFiles,
  readSharedFile,
  reloadApp,
  test,
} from '../support/index.js';
import { saveDocument } from '../support/library.js';
import { stallFiles } from '../support/stalls.js';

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
  await captureState(page, 'archive-export-progress');

  await page.evaluate(async () => {
    const { keyValueStorage } = window.kenletDev.services;
    await keyValueStorage.multiRemove(await keyValueStorage.getAllKeys());
  });
  await reloadApp(page);
  await stallFiles(page, 'writeFile');
  await pickFiles(page, importButton, [{ ...file, buffer: bytes }]);
  await expect(page.getByText(/^File \d/)).toBeVisible();
  await captureState(page, 'archive-import-progress');
});
