import { getEditablePages } from '../document/documentRecord.js';

function getSubtitle(scan, t) {
  return scan.pages
    ? t('document.pdfPageCount', { count: scan.pages.length })
    : t('document.unfinishedPageCount', { count: getEditablePages(scan).length });
}

export const documentResult = {
  getSubtitle,
  // A document's only text is `extractedText`, which search reads for every mode.
  getSearchText: () => '',
  getShareText: (scan) => scan.extractedText ?? '',
};
