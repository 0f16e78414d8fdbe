import { getEditablePages, getPdfFile } from '../document/documentRecord.js';
import { formatByteCount } from '../formatByteCount.js';
import { joinDetails } from '../text/joinText.js';
import { getExtractedText } from './extractions.js';

function getSubtitle(scan, t) {
  const pdfFile = getPdfFile(scan);
  if (!pdfFile) {
    return t('document.unfinishedPageCount', { count: getEditablePages(scan).length });
  }
  return joinDetails([
    t('document.pageCount', { count: scan.pages.length }),
    formatByteCount(pdfFile.byteCount, t),
  ]);
}

export const documentResult = {
  getSubtitle,
  // A document's only text is the extracted one, which search reads for every mode.
  getSearchText: () => '',
  getShareText: getExtractedText,
};
