import sharp from 'sharp';
import { chooseTargetLanguage, photographSample } from './support/analysis.js';
import {
  expect,
  getSamplePath,
  importImages,
  openApp,
  pressButton,
  readSharedFile,
  reloadApp,
  test,
} from './support/index.js';
import { readPdfText } from './support/readPdfText.js';

const EXIF_ROTATE_90_CLOCKWISE = 6;

function getEditor(page) {
  return page.getByRole('textbox', { name: 'Recognized text' });
}

function exportText(page, buttonName) {
  return readSharedFile(page, page.getByRole('button', { name: buttonName }));
}

test('field report 21: a photo stored sideways with EXIF rotation is read upright', async ({
  page,
}) => {
  const buffer = await sharp(getSamplePath('ocr'))
    .rotate(-90)
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .jpeg()
    .toBuffer();
  await openApp(page, '/camera?mode=ocr');

  await importImages(page, [{ name: 'sideways.jpg', mimeType: 'image/jpeg', buffer }]);

  await expect(getEditor(page)).toHaveValue(/^The Lighthouse Garden/);
});

test.describe('with the sample recognized', () => {
  test.beforeEach(async ({ page }) => {
    await photographSample(page, 'ocr');
    await getEditor(page).waitFor();
  });

  test('acceptance check 9: the exported TXT holds the Spanish translation in UTF-8', async ({
    page,
  }) => {
    await chooseTargetLanguage(page, 'Spanish');
    await pressButton(page, 'Translate');

    const { fileName, bytes } = await exportText(page, 'Export the translation as TXT');

    expect(fileName).toBe('The Lighthouse Garden (es).txt');
    expect(new TextDecoder('utf-8', { fatal: true }).decode(bytes)).toMatch(
      /^El jardín del faro\s+Cada mañana/,
    );
  });

  test("field report 20: text extracted from the PDF equals the editor's text", async ({
    page,
  }) => {
    const text = [
      'Привет, мир',
      'Қазақ тілі: әғқңөұүһі',
      'Ñandú, façade, Straße, office',
      '你好世界',
      'こんにちは',
      '안녕하세요',
    ].join('\n');
    await getEditor(page).fill(text);

    const { bytes } = await exportText(page, 'Export the text as PDF');

    expect(await readPdfText(bytes)).toEqual([text]);
  });

  test('exports right-to-left words to the PDF as real text', async ({ page }) => {
    await getEditor(page).fill('שלום עולם');

    const { bytes } = await exportText(page, 'Export the text as PDF');

    // A PDF stores words from left to right, so the first word of the line comes last.
    const [pageText] = await readPdfText(bytes);
    expect(pageText.split(' ').reverse()).toEqual(['שלום', 'עולם']);
  });

  test('field report 21: two consecutive exports both write their files', async ({ page }) => {
    await getEditor(page).fill('First');
    const firstFile = await exportText(page, 'Export the text as TXT');

    await getEditor(page).fill('Second');
    const secondFile = await exportText(page, 'Export the text as TXT');

    expect([firstFile.bytes.toString(), secondFile.bytes.toString()]).toEqual(['First', 'Second']);
  });

  test('keeps edited text after a restart', async ({ page }) => {
    await getEditor(page).fill('');
    await getEditor(page).pressSequentially('Closed on Sundays');

    await reloadApp(page);

    await expect(getEditor(page)).toHaveValue('Closed on Sundays');
  });
});
