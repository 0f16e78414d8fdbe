import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

/** Parses a PDF into `{ widthPt, heightPt, images }` per page; `images` are the embedded streams. */
export async function readPdfPages(pdfBytes) {
  const pdf = await PDFDocument.load(pdfBytes, { parseSpeed: Infinity });
  return pdf.getPages().map((page) => {
    const references = page.node.Resources().lookup(PDFName.of('XObject'), PDFDict).values();
    const { width, height } = page.getMediaBox();
    const images = references.map((reference) => pdf.context.lookup(reference).getContents());
    return { widthPt: width, heightPt: height, images };
  });
}
