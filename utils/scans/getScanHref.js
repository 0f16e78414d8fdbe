import { isUnfinishedDocument } from '../document/documentRecord.js';

/** The route that opens `scan`. A document that was never saved resumes in Crop. */
export function getScanHref(scan) {
  return isUnfinishedDocument(scan) ? `/crop/${scan.id}` : `/result/${scan.id}`;
}
