import { ScanStatus } from '../../constants/scans.js';

/** The route that opens `scan`. A document that was never saved resumes in Crop. */
export function getScanHref(scan) {
  const isUnsavedDocument = scan.mode === 'document' && scan.status === ScanStatus.DRAFT;
  return isUnsavedDocument ? `/crop/${scan.id}` : `/result/${scan.id}`;
}
