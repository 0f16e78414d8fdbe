// A document keeps the pages of its PDF in `pages`. Captures and edits go to `draftPages`, which
// replace `pages` only when a save succeeds. The order of either array is the page order.
//
// page = { id, imageUri, thumbnailUri, width, height,   the original photo
//          corners, detectedCorners, rotation, filter,  how to correct it; corners in photo pixels
//          renderedUri, renderedThumbnailUri }          the result; null until the next save
import { ScanStatus } from '../../constants/scans.js';
import { getBoundsCorners, getCornersProblem } from './quadrilateral.js';

export const PAGE_FILTERS = ['original', 'gray', 'bw'];
const DEFAULT_PAGE_FILTER = 'gray';
const NOT_RENDERED = { renderedUri: null, renderedThumbnailUri: null };

export function createPage({ id, photo, detectedCorners, filter = DEFAULT_PAGE_FILTER }) {
  const corners = detectedCorners ?? getBoundsCorners(photo);
  return { id, ...photo, corners, detectedCorners, rotation: 0, filter, ...NOT_RENDERED };
}

/** Keeps the page, and so its rendered files, when `changes` repeat its values. */
export function applyPageChanges(page, changes) {
  const changedPage = { ...page, ...changes };
  const isUnchanged = getRenderKey(changedPage) === getRenderKey(page);
  return isUnchanged ? page : { ...changedPage, ...NOT_RENDERED };
}

/** Two pages with the same key render to the same image. */
export function getRenderKey({ imageUri, corners, rotation, filter }) {
  return JSON.stringify([imageUri, corners, rotation, filter]);
}

export function getEditablePages(scan) {
  return scan?.draftPages ?? scan?.pages ?? [];
}

export function findInvalidPageIndex(pages) {
  return pages.findIndex((page) => getCornersProblem(page) !== null);
}

export function getPdfFile(scan) {
  return scan.exportFiles?.find((file) => file.format === 'pdf') ?? null;
}

/** Whether `scan` is a capture that has never been saved as a PDF. */
export function isUnfinishedDocument(scan) {
  return scan.mode === 'document' && scan.status === ScanStatus.DRAFT;
}

/** Returns the scan fields for `draftPages`. A saved document keeps the fields that lists show. */
export function getDraftFields(scan, draftPages) {
  if (scan?.pages) {
    return { draftPages };
  }
  const imageUris = draftPages.map((page) => page.imageUri);
  return { draftPages, imageUris, thumbnailUri: draftPages[0].thumbnailUri };
}

export function getSavedFields({ pages, pdfFile }) {
  return {
    status: ScanStatus.DONE,
    pages,
    draftPages: null,
    exportFiles: [pdfFile],
    imageUris: pages.map((page) => page.imageUri),
    thumbnailUri: pages[0].renderedThumbnailUri,
  };
}
