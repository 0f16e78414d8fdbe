import { expect } from '@playwright/test';
import { openApp } from './device.js';
import { openCrop, startDrag } from './documents.js';
import { pressButton } from './signIn.js';

/** The History rows whose subtitle starts with `toolPattern`, such as 'Food'. */
export function getRows(page, toolPattern) {
  return page.getByRole('button', { name: new RegExp(`, ${toolPattern}\\b`) });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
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

/** Makes the `files` service's `methodName` never finish, which keeps a progress dialog open. */
export function stallFiles(page, methodName) {
  return page.evaluate((name) => {
    window.kenletDev.services.files[name] = () => new Promise(() => {});
  }, methodName);
}
