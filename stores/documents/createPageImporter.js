import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { MAX_DOCUMENT_PAGE_COUNT } from '../../functions/shared/limits.js';
import {
  createPage,
  getDraftFields,
  getEditablePages,
} from '../../utils/document/documentRecord.js';
import { locatePage } from '../../utils/document/locatePage.js';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.js';

/** Turns photos into draft pages. Each page is on disk, with its record, before the next starts. */
export function createPageImporter({ services, scans, updateDraftPages }) {
  const { createId, files } = services;

  /** Stores the photo and resolves to `commit(page)`. If that fails, the photo is removed again. */
  async function storePage({ scanId, sourceUri, filter }, commit) {
    const photo = await scans.storeImage(scanId, sourceUri);
    try {
      const photoBytes = await files.readFile(photo.imageUri);
      const detectedCorners = locatePage(photoBytes, { width: photo.width, height: photo.height });
      return await commit(createPage({ id: createId(), photo, detectedCorners, filter }));
    } catch (error) {
      await Promise.allSettled(
        [photo.imageUri, photo.thumbnailUri].map((path) => files.removePath(path)),
      );
      throw error;
    }
  }

  function createDraft(sourceUri, title) {
    const id = createId();
    return storePage({ scanId: id, sourceUri }, (page) =>
      scans.createScan({ id, mode: 'document', title, ...getDraftFields(null, [page]) }),
    );
  }

  function appendPage(scan, sourceUri) {
    const { filter } = getEditablePages(scan).at(-1);
    return storePage({ scanId: scan.id, sourceUri, filter }, (page) =>
      updateDraftPages(scan.id, (pages) => [...pages, page]),
    );
  }

  /**
   * Appends `sourceUris` to `scanId`, or to a new draft named `title` when there is no such scan.
   * Calls `onPageAdded(scan)` after each page. Resolves to the counts of the images left out:
   * `refusedCount` past the page limit, and `unreadableCount`.
   */
  async function addPages(scanId, sourceUris, { title, onPageAdded, signal } = {}) {
    let scan = scans.getScan(scanId);
    const counts = { refusedCount: 0, unreadableCount: 0 };
    for (const sourceUri of sourceUris) {
      if (signal?.aborted) {
        break;
      }
      if (getEditablePages(scan).length >= MAX_DOCUMENT_PAGE_COUNT) {
        counts.refusedCount++;
        continue;
      }
      try {
        scan = await (scan ? appendPage(scan, sourceUri) : createDraft(sourceUri, title));
        onPageAdded?.(scan);
      } catch (error) {
        if (error.code !== ErrorCode.IMAGE_UNREADABLE) {
          throw error;
        }
        counts.unreadableCount++;
      }
      await yieldToEventLoop();
    }
    return counts;
  }

  /** Replaces the photo of `pageId`. The page keeps its id, index and filter. */
  function retakePage(scanId, pageId, sourceUri) {
    return storePage({ scanId, sourceUri }, (newPage) =>
      updateDraftPages(scanId, (pages) =>
        pages.map((page) =>
          page.id === pageId ? { ...newPage, id: pageId, filter: page.filter } : page,
        ),
      ),
    );
  }

  return { addPages, retakePage };
}
