import { getEditablePages } from '../document/documentRecord.js';
import { getExtractedText } from '../scans/getExtractedText.js';

function getSubtitle(scan, t) {
  return scan.pages
    ? t('document.pdfPageCount', { count: scan.pages.length })
    : t('document.unfinishedPageCount', { count: getEditablePages(scan).length });
}

export const documentResult = {
  getSubtitle,
  // A document's only text is the extracted one, which search reads for every mode.
  getSearchText: () => '',
  getShareText: getExtractedText,
};
