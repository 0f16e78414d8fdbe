import { expect } from '@playwright/test';
import { pressButton } from './actions.js';
import { openApp } from './device.js';
import { openCrop, startDrag } from './documents.js';

/** The History rows whose subtitle starts with `toolPattern`, such as 'Food'. */
export function getRows(page, toolPattern) {
  return page.getByRole('button', { name: new RegExp(`, ${toolPattern}\\b`) });
}

/** Launches the app and saves a document of one page. */
export async function saveDocument(page) {
  await openCrop(page, 1);
  await pressButton(page, 'Save PDF');
  await expect(page).toHaveURL(/\/result\//);
}

export async function selectAllScans(page) {
  await openApp(page, '/history');
  await pressButton(page, 'Select scans');
  await pressButton(page, 'Select all');
}

export async function swipeRow(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await startDrag(page, { x: x + width - 30, y: y + height / 2 }, { x: -140, y: 0 });
  await page.mouse.up();
}

/** Stores `records`, as `{ createdAt, id, ...fields }`, for the next launch. */
export function storeScanRecords(page, records) {
  return page.evaluate(async (scans) => {
    for (const scan of scans) {
      const key = `scan:${String(scan.createdAt).padStart(15, '0')}:${scan.id}`;
      await window.kenletDev.services.keyValueStorage.setItem(key, JSON.stringify(scan));
    }
  }, records);
}
