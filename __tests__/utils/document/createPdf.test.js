import { createPdf } from '../../../utils/document/createPdf.js';
import { createDocumentPhoto } from '../../support/documentPhotos.js';
import { readPdfPages } from '../../support/readPdfPages.js';

test.each([
  ['A4', 210 / 297, 0, [595, 842]],
  ['Letter', 8.5 / 11, 0, [612, 792]],
  ['rotated A4', 210 / 297, 90, [842, 595]],
  ['receipt', 1 / 3, 0, [281, 842]],
  ['square', 1, 0, [595, 595]],
])(
  'field report 15: the MediaBox of a %s page is paper-sized',
  async (_name, aspectRatio, rotation, expectedSize) => {
    const { bytes, page } = createDocumentPhoto({ aspectRatio, tiltDegrees: 0 });

    const pdfBytes = await createPdf([{ page: { ...page, rotation }, jpegBytes: bytes }], {
      createdAt: 0,
    });

    const [{ widthPt, heightPt }] = await readPdfPages(pdfBytes);
    expect([Math.round(widthPt), Math.round(heightPt)]).toEqual(expectedSize);
  },
);

test('embeds the JPEG once, byte for byte', async () => {
  const { bytes, page } = createDocumentPhoto();

  const pdfBytes = await createPdf([{ page, jpegBytes: bytes }], { createdAt: 0 });

  const [{ images }] = await readPdfPages(pdfBytes);
  expect(Buffer.compare(images[0], bytes)).toBe(0);
  expect(pdfBytes.length).toBeLessThan(bytes.length + 2000);
});
