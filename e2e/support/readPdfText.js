import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Extracts the text of each page, as a PDF reader copies it. */
export async function readPdfText(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pageTexts.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
  }
  await pdf.destroy();
  return pageTexts;
}
