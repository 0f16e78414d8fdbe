import { getPaperSize } from './pageSize.js';

const PDF_CREATOR = 'Kenlet';

/** Returns a PDF with one paper-sized page per `{ page, jpegBytes }`. JPEGs are not re-encoded. */
export async function createPdf(renderedPages, { createdAt }) {
  // Loaded on first use: it is the app's largest library, and launch does not need it.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setCreator(PDF_CREATOR);
  pdf.setCreationDate(new Date(createdAt));

  for (const { page, jpegBytes } of renderedPages) {
    const { widthPt, heightPt } = getPaperSize(page);
    const image = await pdf.embedJpg(jpegBytes);
    pdf.addPage([widthPt, heightPt]).drawImage(image, { width: widthPt, height: heightPt });
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
