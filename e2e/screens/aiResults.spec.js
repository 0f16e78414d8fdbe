import { SAMPLE_VIN } from '../../dev/samples/sampleContent.js';
import { chooseTargetLanguage, interceptResults, photographSample } from '../support/analysis.js';
import {
  captureState,
  captureStateAtText,
  openApp,
  pressButton,
  setDevSettings,
  test,
} from '../support/index.js';
import { holdToasts } from '../support/stalls.js';

test('Food', async ({ page }) => {
  await photographSample(page, 'food');
  await page.getByRole('checkbox').first().click();
  await captureState(page, 'result-food');
});

test('Nature', async ({ page }) => {
  await photographSample(page, 'nature');
  await captureStateAtText(page, 'result-nature', 'Do not eat');
});

test('A guess', async ({ page }) => {
  await photographSample(page, 'nature', { modelBehavior: 'lowConfidence' });
  await captureStateAtText(page, 'result-low-confidence', /^Guess/);
});

test('Product', async ({ page }) => {
  await photographSample(page, 'product');
  await captureStateAtText(page, 'result-product', '% match');
});

test('Vehicle from a photo', async ({ page }) => {
  await photographSample(page, 'vehicle');
  await captureStateAtText(page, 'result-vehicle', '% match');
});

test('Vehicle without the model', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`, { modelBehavior: 'error' });
  await pressButton(page, 'Decode VIN');
  await captureStateAtText(page, 'result-vehicle-facts-only', 'Re-analyze');
});

test('VIN entry', async ({ page }) => {
  await openApp(page, '/camera?mode=vehicle');
  await captureStateAtText(page, 'camera-vehicle', 'its VIN plate');

  await pressButton(page, 'Enter a VIN');
  await captureStateAtText(page, 'vin-empty', 'Where to find it');

  const field = page.getByRole('textbox', { name: 'VIN' });
  await field.fill('1HGCM82633A00435Q');
  await captureState(page, 'vin-invalid-character');

  await field.fill('WVWZZZ1JZXW000001');
  await captureState(page, 'vin-check-digit-warning');

  await field.fill(SAMPLE_VIN);
  await captureState(page, 'vin-valid');

  await setDevSettings(page, { modelBehavior: 'hang' });
  await pressButton(page, 'Decode VIN');
  await captureStateAtText(page, 'vin-decoding', 'Cancel');
});

test('Vehicle from a VIN', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`);
  await pressButton(page, 'Decode VIN');
  await captureStateAtText(page, 'result-vehicle-vin', 'From NHTSA vPIC');
});

test('Math', async ({ page }) => {
  await photographSample(page, 'math');
  await captureStateAtText(page, 'result-math', 'The idea');

  await pressButton(page, 'Edit the problem');
  await page
    .getByRole('textbox', { name: 'Problem' })
    .fill('12*x + 345 - 67*x + 890 = 23*x + 4567 - 1000/8');
  await captureState(page, 'result-math-editing');

  await setDevSettings(page, { modelBehavior: 'wrongMath' });
  await pressButton(page, 'Solve again');
  await captureStateAtText(page, 'result-math-failed-check', 'Check failed');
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
  await captureStateAtText(page, 'translation-refused', 'already in that language');
});

test('Translation', async ({ page }) => {
  await photographSample(page, 'ocr');
  await page.getByRole('textbox', { name: 'Recognized text' }).waitFor();
  await setDevSettings(page, { modelBehavior: 'hang' });
  await pressButton(page, 'Translate');
  await captureStateAtText(page, 'translation-translating', 'Cancel');
});

test('A translation that fails after leaving', async ({ page }) => {
  await photographSample(page, 'ocr');
  await page.getByRole('textbox', { name: 'Recognized text' }).waitFor();
  await holdToasts(page);
  const requestHeld = new Promise((resolve) => page.route('**/translate', resolve));
  await pressButton(page, 'Translate');
  const route = await requestHeld;
  await pressButton(page, 'Close');
  await route.fulfill({ json: { error: { status: 'INTERNAL' } } });
  await captureStateAtText(page, 'translation-failed-toast', "wasn't translated");
});

test('Translated text', async ({ page }) => {
  await photographSample(page, 'ocr');
  await pressButton(page, 'Translate');
  await captureStateAtText(page, 'translation-translated', 'El jardín del faro');

  await setDevSettings(page, { isDiskFull: true });
  await page.getByRole('textbox', { name: 'Recognized text' }).fill('The garden is closed today.');
  await captureStateAtText(page, 'result-text-not-saved', 'Save again');

  await setDevSettings(page, { isDiskFull: false });
  await pressButton(page, 'Save again');
  await captureStateAtText(page, 'translation-stale', 'El jardín del faro');
});

test('A right-to-left translation', async ({ page }) => {
  await interceptResults(page, 'translate', (result) => {
    result.translatedText =
      'حديقة المنارة\n\nكل صباح، كان الحارس يصعد التل (200 متر) ليسقي الحديقة.';
  });
  await photographSample(page, 'ocr');
  await chooseTargetLanguage(page, 'Arabic');
  await pressButton(page, 'Translate');
  await captureStateAtText(page, 'translation-right-to-left', 'حديقة المنارة');
});

test('Vehicle with long fields', async ({ page }) => {
  const longText = 'Twin-turbocharged Hochleistungsbenzindirekteinspritzer with mild hybrid drive';
  await interceptResults(page, 'analyze', (result) => {
    result.label = longText;
    result.payload.specs = [
      { key: 'Engine', value: longText },
      { key: longText, value: '5' },
    ];
    Object.assign(result.payload, { history: [], parts: [longText] });
  });
  await photographSample(page, 'vehicle');
  await captureStateAtText(page, 'result-vehicle-long-fields', '% match');
});

test('Nature with empty fields', async ({ page }) => {
  await interceptResults(page, 'analyze', (result) => {
    result.summary = '';
    result.payload = { scientificName: '', category: '', facts: [], lookAlikes: [] };
  });
  await photographSample(page, 'nature');
  await captureStateAtText(page, 'result-nature-empty-fields', 'Do not eat');
});
