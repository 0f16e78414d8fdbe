import { MAX_DOCUMENT_PAGE_COUNT, MAX_TITLE_CHARACTERS } from '../../functions/shared/limits.js';
import { copyExtractions } from '../../utils/results/extractions.js';
import { getScanFilePaths } from '../../utils/scans/scanFilePaths.js';
import { splitIntoChunks } from '../../utils/splitIntoChunks.js';
import { truncateText } from '../../utils/truncateText.js';

function createPartTitle(title, partIndex, partCount) {
  const suffix = partCount > 1 ? ` (${partIndex + 1}/${partCount})` : '';
  return truncateText(title, MAX_TITLE_CHARACTERS - suffix.length) + suffix;
}

export function createDocumentMerger({ services, scans, writePdf, removeScans }) {
  const { createId, files } = services;

  /** Each scan owns its files, so that deleting a source leaves the merged document whole. */
  async function copyPage(page, storeFile) {
    const copy = { ...page, id: createId() };
    const paths = getScanFilePaths(page);
    for (const [key, path] of Object.entries(page).filter(([, value]) => paths.includes(value))) {
      copy[key] = await storeFile('jpg', await files.readFile(path));
    }
    return copy;
  }

  /**
   * Copies the saved pages and extracted text of `scanIds`, in that order, into new documents of at
   * most MAX_DOCUMENT_PAGE_COUNT pages, and resolves to them. Scans without a PDF are skipped.
   * Calls `onProgress({ pageNumber, pageCount })`. A failure or an abort leaves no new scan.
   */
  async function mergeDocuments(scanIds, { title, onProgress, signal } = {}) {
    const sources = scanIds.map((scanId) => scans.getScan(scanId)).filter((scan) => scan?.pages);
    const allPages = sources.flatMap((source) => source.pages);
    const parts = splitIntoChunks(allPages, MAX_DOCUMENT_PAGE_COUNT);
    const mergedScans = [];
    try {
      for (const [partIndex, pages] of parts.entries()) {
        const id = createId();
        const partTitle = createPartTitle(title ?? sources[0].title, partIndex, parts.length);
        const firstPageNumber = partIndex * MAX_DOCUMENT_PAGE_COUNT + 1;
        const mergedScan = await writePdf({
          scanId: id,
          pages,
          signal,
          preparePage: copyPage,
          onPageStart: (pageIndex) =>
            onProgress?.({ pageNumber: firstPageNumber + pageIndex, pageCount: allPages.length }),
          commit: (savedFields) =>
            scans.createScan({
              id,
              mode: 'document',
              title: partTitle,
              extractions: copyExtractions(sources, pages, savedFields.pages),
              ...savedFields,
            }),
        });
        mergedScans.push(mergedScan);
      }
      return mergedScans;
    } catch (error) {
      await removeScans(mergedScans.map((scan) => scan.id));
      throw error;
    }
  }

  return { mergeDocuments };
}
