import { createI18n } from '../../../contexts/createI18n';
import { foodResult } from '../../../utils/results/food.js';
import { mathResult } from '../../../utils/results/math.js';
import { natureResult } from '../../../utils/results/nature.js';
import { getDefaultTargetLang, ocrResult } from '../../../utils/results/ocr.js';
import { productResult } from '../../../utils/results/product.js';
import { studyResult } from '../../../utils/results/study.js';
import { vehicleResult } from '../../../utils/results/vehicle.js';
import { createAnalysisResult, createVinDecode } from '../../support/analysisResults.js';

const { t } = createI18n('en');

function createScan(mode, resultOverrides) {
  const result = createAnalysisResult(mode, resultOverrides);
  return { result, flashcards: result.payload.flashcards };
}

describe.each([
  ['food', foodResult, '45 min · Serves 2', 'chicken stock'],
  ['nature', natureResult, 'Danaus plexippus', 'milkweed'],
  ['product', productResult, 'Bialetti', 'stovetop'],
  ['vehicle', vehicleResult, '2003–2007', 'Timing belt kit'],
  ['math', mathResult, 'x = 2, x = 3', 'Factor the left side'],
  ['study', studyResult, '5 flashcards', 'Two pyruvates'],
  ['ocr', ocrResult, expect.stringMatching(/^Opening hours The library/), 'nine to six'],
])('%s result', (mode, modeResult, expectedSubtitle, expectedDetail) => {
  const scan = createScan(mode);

  test('has a subtitle for list rows', () => {
    expect(modeResult.getSubtitle(scan, t)).toEqual(expectedSubtitle);
  });

  test('makes its details searchable', () => {
    expect(modeResult.getSearchText(scan)).toContain(expectedDetail);
  });

  test('shares its details', () => {
    expect(modeResult.getShareText(scan, t)).toContain(expectedDetail);
  });
});

describe('getShareText', () => {
  test('warns about a math answer that failed its check', () => {
    const scan = createScan('math', { payload: { verification: 'failed' } });

    expect(mathResult.getShareText(scan, t)).toContain('This answer looks wrong');
  });

  test("labels a vehicle's history as unverified", () => {
    expect(vehicleResult.getShareText(createScan('vehicle'), t)).toContain(
      'History (unverified, AI-generated)',
    );
  });

  test('names the source of decoded VIN facts', () => {
    const scan = createScan('vehicle', { payload: { vinDecode: createVinDecode() } });

    expect(vehicleResult.getShareText(scan, t)).toContain('Specs (From NHTSA vPIC)\n• Make: Honda');
  });

  test.each([
    ['includes a current translation', 'Open', 'Open\n\nTranslation\nAbierto'],
    ['omits a stale translation', 'Closed', 'Closed'],
  ])('%s', (_description, text, expectedText) => {
    const scan = createScan('ocr', {
      text,
      translatedText: 'Abierto',
      translatedSourceText: 'Open',
    });

    expect(ocrResult.getShareText(scan, t)).toBe(expectedText);
  });
});

test.each([
  ['fr', 'en', 'en'],
  [null, 'es', 'es'],
  ['en', 'en', 'es'],
  ['es', 'es', 'en'],
])('defaults sourceLang=%s with appLanguage=%s to %s', (sourceLang, appLanguage, expectedLang) => {
  expect(getDefaultTargetLang(sourceLang, appLanguage)).toBe(expectedLang);
});
