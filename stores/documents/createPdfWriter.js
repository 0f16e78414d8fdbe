import { createPdf } from '../../utils/document/createPdf.js';
import { getSavedFields } from '../../utils/document/documentRecord.js';
import { renderPage } from '../../utils/document/renderPage.js';
import { throwIfCancelled } from '../../utils/throwIfCancelled.js';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.js';

async function yieldOrCancel(signal) {
  await yieldToEventLoop();
  throwIfCancelled(signal);
}

export function createPdfWriter({ services, scans }) {
  const { clock, createId, files } = services;

  /** Renders `page` unless an earlier save has, so an edit of one page costs one page. */
  async function ensureRendered(page, storeFile) {
    if (page.renderedUri && (await files.getFileSize(page.renderedUri)) !== null) {
      return { page, jpegBytes: await files.readFile(page.renderedUri) };
    }
    const { jpegBytes, thumbnailBytes } = renderPage(await files.readFile(page.imageUri), page);
    const renderedUri = await storeFile('jpg', jpegBytes);
    const renderedThumbnailUri = await storeFile('jpg', thumbnailBytes);
    return { page: { ...page, renderedUri, renderedThumbnailUri }, jpegBytes };
  }

  /**
   * Writes the rendered `pages` and their PDF under `scanId`, one decoded page at a time, and
   * resolves to `commit(savedFields)`. Unless that yields a scan, the written files are removed.
   * `preparePage(page, storeFile)` can replace each page before it is rendered.
   */
  async function writePdf({ scanId, pages, preparePage, onPageStart, signal, commit }) {
    const writtenPaths = [];
    async function storeFile(extension, bytes) {
      const path = await scans.storeFile(scanId, extension, bytes);
      writtenPaths.push(path);
      return path;
    }

    let savedScan = null;
    try {
      const renderedPages = [];
      for (const [pageIndex, page] of pages.entries()) {
        onPageStart(pageIndex);
        await yieldOrCancel(signal);
        const preparedPage = preparePage ? await preparePage(page, storeFile) : page;
        renderedPages.push(await ensureRendered(preparedPage, storeFile));
      }

      const createdAt = clock.now();
      const pdfBytes = await createPdf(renderedPages, { createdAt });
      const uri = await storeFile('pdf', pdfBytes);
      await yieldOrCancel(signal);
      const pdfFile = { id: createId(), format: 'pdf', uri, createdAt, byteCount: pdfBytes.length };
      savedScan = await commit(
        getSavedFields({ pages: renderedPages.map(({ page }) => page), pdfFile }),
      );
      return savedScan;
    } finally {
      if (!savedScan) {
        await Promise.allSettled(writtenPaths.map((path) => files.removePath(path)));
      }
    }
  }

  return { writePdf };
}
