import { createI18n } from '../../../contexts/createI18n';
import { describeImport } from '../../../screens/archive/describeSummary';

const { t } = createI18n('en');

test.each([
  [{ scanCount: 2, paletteCount: 1 }, 'Imported 2 scans and 1 palette.'],
  [{ scanCount: 2, paletteCount: 0 }, 'Imported 2 scans.'],
  [{ scanCount: 0, paletteCount: 3 }, 'Imported 3 palettes.'],
  [
    { scanCount: 0, paletteCount: 0, skippedScanCount: 1 },
    'There was nothing new to add. 1 scan was already up to date.',
  ],
])('describes the import of %j', (summary, expectedText) => {
  expect(describeImport(summary, t)).toBe(expectedText);
});
