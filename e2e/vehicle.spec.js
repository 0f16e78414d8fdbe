import { SAMPLE_VIN } from '../dev/samples/sampleContent.js';
import { photographSample } from './support/analysis.js';
import {
  expect,
  getSamplePath,
  getServerAccount,
  importImages,
  openApp,
  pressButton,
  test,
} from './support/index.js';

const DECODED_TITLE = 'Honda Accord EX-V6';

function getVinField(page) {
  return page.getByRole('textbox', { name: 'VIN' });
}

test('acceptance check 7: a VIN is validated as it is typed, offline', async ({ page }) => {
  await openApp(page, '/camera?mode=vehicle', { isOffline: true });
  await pressButton(page, 'Enter a VIN');

  await getVinField(page).fill('1HGCM82633A004352');
  await expect(page.getByText('Check digit valid')).toBeVisible();
  await expect(page.getByText('Model year').locator('..')).toContainText('2003');

  await getVinField(page).fill('1HGCM82633A00435Q');
  await expect(page.getByRole('alert')).toContainText('Invalid character');
});

test('decodes a pasted VIN', async ({ page }) => {
  await openApp(page, '/vin');
  await page.evaluate((text) => navigator.clipboard.writeText(text), `VIN: ${SAMPLE_VIN}\n`);

  await pressButton(page, 'Paste');
  await pressButton(page, 'Decode VIN');

  await expect(page.getByRole('heading', { name: DECODED_TITLE })).toBeVisible();
});

test('shows the vPIC facts at no cost when the model fails', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`, { modelBehavior: 'error' });

  await pressButton(page, 'Decode VIN');

  await expect(page.getByText('From NHTSA vPIC')).toBeVisible();
  expect((await getServerAccount(page)).usedToday).toBe(0);
});

test('reads a VIN from a barcode', async ({ page }) => {
  await openApp(page, '/camera?mode=vehicle', { sampleName: 'vinBarcode' });

  await expect(getVinField(page)).toHaveValue(SAMPLE_VIN);
});

test('reads a VIN barcode of a gallery image on the device', async ({ page }) => {
  await openApp(page, '/camera?mode=vehicle', { isOffline: true });

  await importImages(page, [getSamplePath('vinBarcode')]);

  await expect(getVinField(page)).toHaveValue(SAMPLE_VIN);
});

test('decodes a photographed VIN plate as one analysis', async ({ page }) => {
  await photographSample(page, 'vehicle', { sampleName: 'vin' });

  await expect(page.getByRole('heading', { name: DECODED_TITLE })).toBeVisible();
  expect((await getServerAccount(page)).usedToday).toBe(1);
});

test('labels the details of a photographed car as unverified', async ({ page }) => {
  await photographSample(page, 'vehicle');

  await expect(page.getByText('unverified, AI-generated')).toHaveCount(3);
});
