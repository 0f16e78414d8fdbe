import { reportUnexpectedError } from '../reportUnexpectedError.js';

/** Copies the text of a Text scan to the scan it was sent from, which makes that one searchable. */
export function createTextExtraction({ services, scans }) {
  let unsubscribe = null;

  async function copyTextToSource({ mode, source, result }) {
    if (mode !== 'ocr' || !source || !result) {
      return;
    }
    try {
      await scans.updateScan(source.scanId, ({ extractedTexts }) =>
        extractedTexts?.[source.pageIndex] === result.text
          ? null
          : { extractedTexts: { ...extractedTexts, [source.pageIndex]: result.text } },
      );
    } catch (error) {
      reportUnexpectedError(services.crashReporter, error);
    }
  }

  function isMissingFromSource({ source }) {
    return source && scans.getScan(source.scanId)?.extractedTexts?.[source.pageIndex] === undefined;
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
