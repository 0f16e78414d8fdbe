import { SAMPLE_VIN } from '../../dev/samples/sampleContent.js';
import { chooseTargetLanguage, photographSample } from '../support/analysis.js';
import { captureState, openApp, setDevSettings, test } from '../support/index.js';
import { pressButton } from '../support/signIn.js';

async function captureAtText(page, text, stateName) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureState(page, stateName);
}

test('Food', async ({ page }) => {
  await photographSample(page, 'food');
  await page.getByRole('checkbox').first().click();
  await captureState(page, 'result-food');
});

test('Nature', async ({ page }) => {
  await photographSample(page, 'nature');
  await captureAtText(page, 'Do not eat', 'result-nature');
});

test('Product', async ({ page }) => {
  await photographSample(page, 'product');
  await captureAtText(page, '% match', 'result-product');
});

test('Vehicle from a photo', async ({ page }) => {
  await photographSample(page, 'vehicle');
  await captureAtText(page, '% match', 'result-vehicle');
});

test('Vehicle without the model', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`, { modelBehavior: 'error' });
  await pressButton(page, 'Decode VIN');
  await captureAtText(page, 'From NHTSA vPIC', 'result-vehicle-facts-only');
});

test('VIN entry', async ({ page }) => {
  await openApp(page, '/camera?mode=vehicle');
  await captureAtText(page, 'its VIN plate', 'camera-vehicle');

  await pressButton(page, 'Enter a VIN');
  await captureAtText(page, 'Where to find it', 'vin-empty');

  const field = page.getByRole('textbox', { name: 'VIN' });
  await field.fill('1HGCM82633A00435Q');
  await captureState(page, 'vin-invalid-character');

  await field.fill('WVWZZZ1JZXW000001');
  await captureState(page, 'vin-check-digit-warning');

  await field.fill(SAMPLE_VIN);
  await captureState(page, 'vin-valid');

  await setDevSettings(page, { modelBehavior: 'hang' });
  await pressButton(page, 'Decode VIN');
  await captureAtText(page, 'Cancel', 'vin-decoding');
});

test('Vehicle from a VIN', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`);
  await pressButton(page, 'Decode VIN');
  await captureAtText(page, 'From NHTSA vPIC', 'result-vehicle-vin');
});

test('Math', async ({ page }) => {
  await photographSample(page, 'math');
  await captureAtText(page, 'The idea', 'result-math');

  await pressButton(page, 'Edit the problem');
  await page
    .getByRole('textbox', { name: 'Problem' })
    .fill('12*x + 345 - 67*x + 890 = 23*x + 4567 - 1000/8');
  await captureState(page, 'result-math-editing');

  await setDevSettings(page, { modelBehavior: 'wrongMath' });
  await pressButton(page, 'Solve again');
  await captureAtText(page, 'Check failed', 'result-math-failed-check');
});

test('Text', async ({ page }) => {
  await photographSample(page, 'ocr');
  await page.getByRole('textbox', { name: 'Recognized text' }).waitFor();
  await captureState(page, 'result-text');

  await page.getByRole('button', { name: /^Translate into/ }).click();
  await captureState(page, 'translation-language-picker');
  await page.getByRole('textbox', { name: 'Search languages' }).fill('Klingon');
  await captureState(page, 'translation-no-language');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await chooseTargetLanguage(page, 'English');
  await pressButton(page, 'Translate');
  await captureAtText(page, 'already in that language', 'translation-refused');
});

test('Translation', async ({ page }) => {
  await photographSample(page, 'ocr');
  await page.getByRole('textbox', { name: 'Recognized text' }).waitFor();
  await setDevSettings(page, { modelBehavior: 'hang' });
  await pressButton(page, 'Translate');
  await captureAtText(page, 'Cancel', 'translation-translating');
});

test('Translated text', async ({ page }) => {
  await photographSample(page, 'ocr');
  await pressButton(page, 'Translate');
  await captureAtText(page, 'El jardín del faro', 'translation-translated');

  await setDevSettings(page, { isDiskFull: true });
  await page.getByRole('textbox', { name: 'Recognized text' }).fill('The garden is closed today.');
  await captureAtText(page, 'Save again', 'result-text-not-saved');

  await setDevSettings(page, { isDiskFull: false });
  await pressButton(page, 'Save again');
  await captureAtText(page, 'El jardín del faro', 'translation-stale');
});
