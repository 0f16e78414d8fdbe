import { createScanRecord } from '../../utils/scans/scanRecord.js';
import { photographSample } from '../support/analysis.js';
import {
  captureState,
  expect,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  setDevSettings,
  test,
} from '../support/index.js';
import {
  getRows,
  saveDocument,
  selectAllScans,
  storeScanRecords,
  swipeRow,
} from '../support/library.js';
import { holdToasts, stallFiles, stallScanLoading } from '../support/stalls.js';

const HOUR_MS = 3_600_000;
const LONG_TITLE = 'The tall purple flower beside the gate of the community garden on Orchard Lane';

/** Scans without a result, one every ten hours, from the fields in `fieldsList`. */
function createRecords(fieldsList) {
  return fieldsList.map((fields, index) =>
    createScanRecord({
      id: `seed-${index}`,
      mode: 'nature',
      title: 'Nature photo',
      status: 'cancelled',
      createdAt: Date.now() - index * 10 * HOUR_MS,
      ...fields,
    }),
  );
}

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
  await holdToasts(page);
  await page.getByRole('button', { name: /^Delete / }).click();
  await captureState(page, 'history-undo');
});

test('History with unfinished and unreadable scans', async ({ page }) => {
  await openApp(page, '/history', { isOffline: true });
  await storeScanRecords(
    page,
    createRecords([
      { status: 'draft', errorCode: 'NETWORK_UNAVAILABLE' },
      { title: LONG_TITLE, status: 'failed', errorCode: 'TIMEOUT', favorite: true },
      { mode: 'math', title: 'Math problem' },
      { mode: 'unknown' },
    ]),
  );
  await reloadApp(page);
  await expect(page.getByText(/couldn't be read/)).toBeVisible();
  await captureState(page, 'history-unreadable');
});

test('History while it loads', async ({ page }) => {
  await openApp(page, '/history');
  await storeScanRecords(page, createRecords(Array(30).fill({})));
  await stallScanLoading(page);
  await reloadApp(page);
  await page.getByRole('textbox', { name: /^Search/ }).fill('invoice');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'history-loading');
});

test('merging documents', async ({ page }) => {
  await saveDocument(page);
  await saveDocument(page);
  await selectAllScans(page);
  await stallFiles(page, 'writeFile');
  await pressButton(page, 'Merge');
  await expect(page.getByRole('dialog', { name: 'Merging documents' })).toBeVisible();
  await captureState(page, 'history-merging');
});
