// `scan.extractions` lists the texts that the Text tool read from the scan's pages, oldest first.
//
// extraction = { id, pageKeys, text }
//
// One text covers up to MAX_ANALYSIS_PAGE_COUNT pages and cannot be split. Once one of them is
// cropped, retaken or deleted, the extraction is outdated: kept, but not searched or shared.
//
// A record without `extractions` can have `extractedTexts`, which maps the index of an
// extraction's first page to its text. That index is the extraction's id.
import { MAX_ANALYSIS_PAGE_COUNT } from '../../functions/shared/limits.js';

/** Identifies a page's content. It omits the directory, which differs in a copy of the scan. */
function getPageKey({ imageUri, corners = [] }) {
  const fileName = imageUri.split('/').at(-1);
  return [fileName, ...corners.flatMap(({ x, y }) => [x, y])].join(' ');
}

function listPageKeys(scan) {
  const pages = scan.pages ?? scan.imageUris.map((imageUri) => ({ imageUri }));
  return pages.map(getPageKey);
}

function createIndexedExtraction(scan, pageIndex, text) {
  const pageKeys = listPageKeys(scan).slice(pageIndex, pageIndex + MAX_ANALYSIS_PAGE_COUNT);
  return { id: String(pageIndex), pageKeys, text };
}

export function listExtractions(scan) {
  return (
    scan.extractions ??
    Object.entries(scan.extractedTexts ?? {}).map(([pageIndex, text]) =>
      createIndexedExtraction(scan, Number(pageIndex), text),
    )
  );
}

function isCoveredBy({ pageKeys }, availablePageKeys) {
  return pageKeys.length > 0 && pageKeys.every((key) => availablePageKeys.includes(key));
}

function isCurrent(extraction, scan) {
  return isCoveredBy(extraction, listPageKeys(scan));
}

/** Leaves out an extraction whose pages were all extracted again. */
function listCurrentExtractions(scan) {
  const extractions = listExtractions(scan).filter((extraction) => isCurrent(extraction, scan));
  return extractions.filter((extraction, index) => {
    const laterPageKeys = extractions.slice(index + 1).flatMap(({ pageKeys }) => pageKeys);
    return !isCoveredBy(extraction, laterPageKeys);
  });
}

export function listOutdatedExtractions(scan) {
  return listExtractions(scan).filter((extraction) => !isCurrent(extraction, scan));
}

function joinTexts(extractions) {
  return extractions.map(({ text }) => text).join('\n\n');
}

/** The current texts, in the order of their first pages. */
export function getExtractedText(scan) {
  const getFirstPageIndex = ({ pageKeys }) =>
    listPageKeys(scan).findIndex((key) => pageKeys.includes(key));
  const extractions = listCurrentExtractions(scan);
  extractions.sort((first, second) => getFirstPageIndex(first) - getFirstPageIndex(second));
  return joinTexts(extractions);
}

export function getOutdatedText(scan) {
  return joinTexts(listOutdatedExtractions(scan));
}

/** The `source` field of a scan that analyzes `pageCount` pages of `scan` from `pageIndex`. */
export function createExtractionSource(scan, pageIndex, pageCount) {
  const pageKeys = listPageKeys(scan).slice(pageIndex, pageIndex + pageCount);
  return { scanId: scan.id, pageIndex, pageKeys };
}

export function findExtraction(scan, { id, source }) {
  const extractionId = source.pageKeys ? id : String(source.pageIndex);
  return listExtractions(scan).find((extraction) => extraction.id === extractionId);
}

/** The current extractions of `sources`, for the copies `copiedPages` of their `originalPages`. */
export function copyExtractions(sources, originalPages, copiedPages) {
  const copiedKeys = new Map(
    originalPages.map((page, index) => [getPageKey(page), getPageKey(copiedPages[index])]),
  );
  return sources
    .flatMap(listCurrentExtractions)
    .map((extraction) => ({
      ...extraction,
      pageKeys: extraction.pageKeys.flatMap((key) => copiedKeys.get(key) ?? []),
    }))
    .filter(({ pageKeys }) => pageKeys.length > 0);
}

// The functions below return the changed fields of `scan`, for `scans.updateScan`.

function replaceExtractions(extractions) {
  return { extractions, extractedTexts: undefined };
}

/** Must accompany every change of `pages`, which invalidates the indexes of `extractedTexts`. */
export function migrateExtractedTexts(scan) {
  return scan.extractedTexts ? replaceExtractions(listExtractions(scan)) : {};
}

export function addExtractions(scan, extractions) {
  return replaceExtractions([...listExtractions(scan), ...extractions]);
}

export function removeOutdatedExtractions(scan) {
  return replaceExtractions(
    listExtractions(scan).filter((extraction) => isCurrent(extraction, scan)),
  );
}

/** Returns null if `scan` has the text of `textScan`, or neither its extraction nor its pages. */
export function applyTextScan(scan, textScan) {
  const { id, source, result } = textScan;
  const { text } = result;
  const storedExtraction = findExtraction(scan, textScan);
  if (storedExtraction?.text === text) {
    return null;
  }
  if (storedExtraction) {
    return replaceExtractions(
      listExtractions(scan).map((extraction) =>
        extraction.id === storedExtraction.id ? { ...extraction, text } : extraction,
      ),
    );
  }
  if (!source.pageKeys) {
    // `source.pageIndex` is valid only until the migration.
    return scan.extractions
      ? null
      : { extractedTexts: { ...scan.extractedTexts, [source.pageIndex]: text } };
  }
  const extraction = { id, pageKeys: source.pageKeys, text };
  return isCurrent(extraction, scan) ? addExtractions(scan, [extraction]) : null;
}
