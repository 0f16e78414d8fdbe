import { importBarcode, openEmptyBarcodeCamera } from '../support/barcodes.js';
import {
  captureState,
  getSamplePath,
  importImages,
  pressButton,
  setDevSettings,
  test,
} from '../support/index.js';

const RESULT_VALUES = {
  contact: [
    'BEGIN:VCARD\nVERSION:3.0\nFN:Dr. Maximiliane Osterbrook\nORG:Hotel Seeblick\nTITLE:Manager',
    'TEL:+1 202 555 0150\nEMAIL:maximiliane.osterbrook@seeblick.example.com',
    'ADR:;;14 Quay Street;Cork;;T12;Ireland\nURL:seeblick.example.com\nEND:VCARD',
  ].join('\n'),
  'contact-undecodable': [
    'BEGIN:VCARD\nVERSION:2.1\nFN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c',
    'ORG:Hotel Seeblick\nTEL:+1 202 555 0150\nEND:VCARD',
  ].join('\n'),
  event: [
    'BEGIN:VEVENT\nSUMMARY:Repair café\nLOCATION:Town library\nDESCRIPTION:Bring one broken thing.',
    'DTSTART:20270306T100000Z\nDTEND:20270306T130000Z\nEND:VEVENT',
  ].join('\n'),
  'digital-link': 'https://id.example.com/01/09528455019275/10/L55?17=271231',
  email: 'mailto:help@example.com?subject=Order%20771&body=Where%20is%20it%3F',
  phone: 'tel:+12025550108',
  sms: 'sms:+12025550112?body=Send 20% voucher',
  location: 'geo:46.5475,7.9853?q=Mountain+station',
  text: 'Return trays to the counter, please. '.repeat(6),
};

async function openResult(page, rawValue, format) {
  await openEmptyBarcodeCamera(page);
  await importBarcode(page, rawValue, format);
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}

test('barcode camera', async ({ page }) => {
  await openEmptyBarcodeCamera(page);
  await page.getByRole('switch', { name: 'Continuous scan' }).waitFor();
  await captureState(page, 'barcode-camera');

  await importImages(page, [getSamplePath('nature')]);
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'barcode-no-code');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await importImages(page, [getSamplePath('severalCodes')]);
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'barcode-several-codes');
});

test('continuous scan', async ({ page }) => {
  await openEmptyBarcodeCamera(page);
  await page.getByRole('switch', { name: 'Continuous scan' }).click();
  await importImages(page, [getSamplePath('severalCodes')]);
  await page.getByText('3 codes · 3 scans').waitFor();
  await setDevSettings(page, { sampleName: 'ean13' });
  await page.getByText('3 codes · 4 scans').waitFor();
  await captureState(page, 'barcode-continuous');

  await page.getByRole('button', { name: 'Review collected codes' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).waitFor();
  await captureState(page, 'barcode-collected');

  await pressButton(page, 'Start a new list');
  await captureState(page, 'barcode-collected-clear');
  await pressButton(page, 'New list');
  await page.getByText('No codes yet').waitFor();
  await captureState(page, 'barcode-collected-empty');
});

test('link', async ({ page }) => {
  await openResult(page, 'https://menu.example.com/table/14');
  await captureState(page, 'barcode-link');
  await pressButton(page, 'Open');
  await captureState(page, 'barcode-link-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Show');
  await captureState(page, 'barcode-show-qr');
});

test('deceptive link', async ({ page }) => {
  await openResult(page, 'http://bank.example.com@b\u0430nk.example/login');
  await pressButton(page, 'Open');
  await captureState(page, 'barcode-link-warnings');
});

test('Wi-Fi', async ({ page }) => {
  await openResult(page, 'WIFI:T:WPA;S:Harbor Cafe;P:flat-white-2027;H:true;;');
  await captureState(page, 'barcode-wifi');
  await page.getByRole('button', { name: 'Show password' }).click();
  await captureState(page, 'barcode-wifi-password');
});

test('product', async ({ page }) => {
  await openResult(page, '9521048733169', 'ean13');
  await captureState(page, 'barcode-product');
  await pressButton(page, 'Show');
  await captureState(page, 'barcode-show-linear');
});

for (const [name, rawValue] of Object.entries(RESULT_VALUES)) {
  test(`${name} result`, async ({ page }) => {
    await openResult(page, rawValue);
    await captureState(page, `barcode-${name}`);
  });
}
