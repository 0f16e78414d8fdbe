import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

const PAGE_WIDTH_PX = 860;
const PAGES_STYLE = { display: 'grid', gap: 12 };

/** index.html loads pdf.js, whose module format Metro cannot bundle. */
async function drawPages(uri, { container, signal, initialPageNumber }) {
  const { getDocument, GlobalWorkerOptions } = globalThis.pdfjsLib;
  GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  const data = await (await fetch(uri)).arrayBuffer();
  const loadingTask = getDocument({ data });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width,
      });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.width = '100%';
      canvas.role = 'img';
      canvas.ariaLabel = `PDF page ${pageNumber} of ${pdf.numPages}`;
      await page.render({ canvas, viewport }).promise;
      if (signal.aborted) {
        return;
      }
      container.append(canvas);
      // The page can reach the top only once the pages after it exist.
      if (initialPageNumber > 1 && pageNumber - initialPageNumber <= 1) {
        container.children[initialPageNumber - 1]?.scrollIntoView({ container: 'nearest' });
      }
    }
  } finally {
    await loadingTask.destroy();
  }
}

export function BrowserPdfViewer({ uri, pageNumber = 1, onError, style }) {
  const containerRef = useRef(null);
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const container = containerRef.current;
    const abortController = new AbortController();
    const options = { container, signal: abortController.signal, initialPageNumber: pageNumber };
    drawPages(uri, options).catch((error) => reportError(error));
    return () => {
      abortController.abort();
      container.replaceChildren();
    };
  }, [uri, pageNumber]);

  return (
    <ScrollView tabIndex={0} style={style}>
      <div ref={containerRef} style={PAGES_STYLE} />
    </ScrollView>
  );
}
