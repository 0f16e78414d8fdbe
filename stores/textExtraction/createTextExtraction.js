import { applyTextScan, findExtraction } from '../../utils/results/extractions.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';

/** Copies the text of a Text scan to the scan it was sent from, which makes that one searchable. */
export function createTextExtraction({ services, scans }) {
  let unsubscribe = null;

  async function copyTextToSource(textScan) {
    const { mode, source, result } = textScan;
    if (mode !== 'ocr' || !source || !result) {
      return;
    }
    try {
      await scans.updateScan(source.scanId, (scan) => applyTextScan(scan, textScan));
    } catch (error) {
      reportUnexpectedError(services.crashReporter, error);
    }
  }

  function isMissingFromSource(textScan) {
    const sourceScan = textScan.source && scans.getScan(textScan.source.scanId);
    return Boolean(sourceScan) && !findExtraction(sourceScan, textScan);
  }

  async function start() {
    unsubscribe = scans.subscribeToChanges(
      ({ type, scan }) => type === 'saved' && copyTextToSource(scan),
    );
    // The app can be killed between the two writes.
    await scans.waitUntilLoaded();
    await Promise.all(scans.getState().scans.filter(isMissingFromSource).map(copyTextToSource));
  }

  return { start, stop: () => unsubscribe?.() };
}
