import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import {
  applyPageChanges,
  findInvalidPageIndex,
  getDraftFields,
  getEditablePages,
} from '../../utils/document/documentRecord.js';
import { migrateExtractedTexts } from '../../utils/results/extractions.js';
import { createDocumentMerger } from './createDocumentMerger.js';
import { createPageImporter } from './createPageImporter.js';
import { createPdfWriter } from './createPdfWriter.js';

/**
 * The actions on document scans; their state is in the scan records (see documentRecord.js).
 * Actions run one at a time, so a save includes every edit that was started before it.
 */
export function createDocumentStore({ services, scans }) {
  const enqueue = createSerialQueue();
  const { writePdf } = createPdfWriter({ services, scans });
  const { addPages, retakePage } = createPageImporter({ services, scans, updateDraftPages });
  const { mergeDocuments } = createDocumentMerger({ services, scans, writePdf, removeScans });

  function updateDraftPages(scanId, updatePages) {
    return scans.updateScan(scanId, (scan) => {
      const pages = getEditablePages(scan);
      const nextPages = updatePages(pages);
      const isUnchanged =
        nextPages.length === pages.length &&
        nextPages.every((page, index) => page === pages[index]);
      return isUnchanged ? null : getDraftFields(scan, nextPages);
    });
  }

  async function removeScans(scanIds) {
    await scans.deleteScans(scanIds);
    await scans.purgeDeletedScans(scanIds);
  }

  /** `getChanges(page)` returns new `corners`, `rotation` or `filter` for each of `pageIds`. */
  function updatePages(scanId, pageIds, getChanges) {
    return updateDraftPages(scanId, (pages) =>
      pages.map((page) =>
        pageIds.includes(page.id) ? applyPageChanges(page, getChanges(page)) : page,
      ),
    );
  }

  function movePage(scanId, pageId, toIndex) {
    return updateDraftPages(scanId, (pages) => {
      const otherPages = pages.filter((page) => page.id !== pageId);
      const movedPages = pages.filter((page) => page.id === pageId);
      return [...otherPages.slice(0, toIndex), ...movedPages, ...otherPages.slice(toIndex)];
    });
  }

  /** A document always keeps one page; discardDraft and the scan store remove the last. */
  function deletePage(scanId, pageId) {
    return updateDraftPages(scanId, (pages) =>
      pages.length > 1 ? pages.filter((page) => page.id !== pageId) : pages,
    );
  }

  /** Drops the unsaved edits of a saved document, or the whole of an unfinished one. */
  async function discardDraft(scanId) {
    if (scans.getScan(scanId)?.pages) {
      await scans.updateScan(scanId, () => ({ draftPages: null }));
    } else {
      await removeScans([scanId]);
    }
  }

  /**
   * Builds the PDF from the draft pages and resolves to the scan, or to null if it was deleted.
   * Calls `onProgress({ pageNumber, pageCount })`, and rejects with CANCELLED when `signal` aborts.
   */
  function saveDocument(scanId, { onProgress, signal } = {}) {
    const pages = getEditablePages(scans.getScan(scanId));
    if (pages.length === 0) {
      return null;
    }
    const invalidPageIndex = findInvalidPageIndex(pages);
    if (invalidPageIndex >= 0) {
      throw new AppError(
        ErrorCode.INVALID_REQUEST,
        `Invalid corners at pageIndex=${invalidPageIndex}`,
      );
    }
    return writePdf({
      scanId,
      pages,
      signal,
      onPageStart: (pageIndex) =>
        onProgress?.({ pageNumber: pageIndex + 1, pageCount: pages.length }),
      commit: (savedFields) =>
        scans.updateScan(scanId, (scan) => ({ ...migrateExtractedTexts(scan), ...savedFields })),
    });
  }

  function serializeAction(action) {
    return (...parameters) => enqueue(() => action(...parameters));
  }

  return {
    addPages: serializeAction(addPages),
    retakePage: serializeAction(retakePage),
    updatePages: serializeAction(updatePages),
    movePage: serializeAction(movePage),
    deletePage: serializeAction(deletePage),
    discardDraft: serializeAction(discardDraft),
    saveDocument: serializeAction(saveDocument),
    mergeDocuments: serializeAction(mergeDocuments),
    // Waits for the running action, which could otherwise write after a data deletion.
    reset: () => enqueue(() => {}),
  };
}
