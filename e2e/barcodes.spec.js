import Papa from 'papaparse';
import { SAMPLE_EAN13, SAMPLE_URL } from '../dev/samples/sampleContent.js';
import { importBarcode, openEmptyBarcodeCamera } from './support/barcodes.js';
import {
  expect,
  getOpenedUrls,
  getSamplePath,
  importImages,
  openApp,
  readClipboard,
  readSharedFile,
  reloadApp,
  setDevSettings,
  test,
} from './support/index.js';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 3: a QR code with a URL shows its type and asks before it opens', async ({
  page,
}) => {
  await openApp(page, '/camera?mode=barcode');
  await expect(page.getByText('Link', { exact: true })).toBeVisible();

  await getButton(page, 'Open').click();

  const dialog = page.getByRole('dialog', { name: 'Open this website?' });
  await expect(dialog.getByText(new URL(SAMPLE_URL).hostname, { exact: true })).toBeVisible();
  expect(await getOpenedUrls(page)).toEqual([]);
  await getButton(dialog, 'Open').click();
  await expect.poll(() => getOpenedUrls(page)).toEqual([SAMPLE_URL]);
});

test('decodes a gallery image offline and copies its Wi-Fi password', async ({ page }) => {
  await openApp(page, '/camera?mode=barcode', { sampleName: 'food', isOffline: true });

  await importBarcode(page, 'WIFI:T:WPA;S:Gästehaus;P:one\\;two;;');
  await getButton(page, 'Copy password').click();

  await expect.poll(() => readClipboard(page)).toBe('one;two');
});

test('keeps the printed digits of an imported UPC-E', async ({ page }) => {
  await openEmptyBarcodeCamera(page);

  await importBarcode(page, '05831904', 'upc_e');

  await expect(page.getByRole('heading', { name: '05831904' })).toBeVisible();
});

test('offers a choice among the codes of one image', async ({ page }) => {
  await openEmptyBarcodeCamera(page);

  await importImages(page, [getSamplePath('severalCodes')]);
  await page.getByRole('dialog').getByRole('button', { name: SAMPLE_EAN13 }).click();

  await expect(page.getByRole('heading', { name: SAMPLE_EAN13 })).toBeVisible();
});

test('says that an image holds no code', async ({ page }) => {
  await openEmptyBarcodeCamera(page);

  await importImages(page, [getSamplePath('nature')]);

  await expect(page.getByRole('dialog', { name: 'No code found' })).toBeVisible();
});

test('re-analyze reads the saved image again', async ({ page }) => {
  await openEmptyBarcodeCamera(page);
  await importImages(page, [getSamplePath('ean13')]);

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /analyze/i }).click();

  await expect(page.getByText('Read again: same code')).toBeVisible();
  await expect(page).toHaveURL(/\/result\//);
});

test('continuous scan counts codes, survives a kill and exports CSV', async ({ page }) => {
  await openEmptyBarcodeCamera(page);
  await page.getByRole('switch', { name: 'Continuous scan' }).click();
  await setDevSettings(page, { sampleName: 'ean13' });
  await expect(page.getByText('1 code · 1 scan')).toBeVisible();
  await setDevSettings(page, { sampleName: 'barcode' });
  await expect(page.getByText('2 codes · 2 scans')).toBeVisible();
  await setDevSettings(page, { sampleName: 'food' });

  await reloadApp(page);
  await setDevSettings(page, { sampleName: 'ean13' });
  await page.getByRole('button', { name: '2 codes · 3 scans' }).click();
  const { bytes } = await readSharedFile(page, getButton(page, 'Export CSV'));

  expect(Papa.parse(bytes.toString(), { header: true }).data).toMatchObject([
    { Value: SAMPLE_URL, Count: '1' },
    { Value: `="${SAMPLE_EAN13}"`, Count: '2' },
  ]);
});
