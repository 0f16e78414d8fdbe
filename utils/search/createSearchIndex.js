import { getScanSearchText } from '../results/describeScan.js';
import { yieldToEventLoop } from '../yieldToEventLoop.js';
import { createCorpus, searchCorpus } from './corpus.js';
import { foldText } from './foldText.js';

const SCANS_PER_TASK = 250;

/** Keeps the folded text of each scan. A changed scan is a new object, so it is folded again. */
export function createSearchIndex() {
  const textsByScan = new WeakMap();
  let corpus = null;

  function getFoldedText(scan) {
    let text = textsByScan.get(scan);
    if (text === undefined) {
      text = foldText(`${scan.title}\n${getScanSearchText(scan)}`);
      textsByScan.set(scan, text);
    }
    return text;
  }

  /** Folds `scans` in short tasks, so that the first search does not block typing. */
  async function prepareScans(scans) {
    for (let start = 0; start < scans.length; start += SCANS_PER_TASK) {
      await yieldToEventLoop();
      scans.slice(start, start + SCANS_PER_TASK).forEach(getFoldedText);
    }
  }

  /** The scans that contain every one of `words`, which come from `splitQuery`. */
  function searchScans(scans, words) {
    if (corpus?.items !== scans) {
      corpus = createCorpus(scans, scans.map(getFoldedText));
    }
    return searchCorpus(corpus, words);
  }

  return { prepareScans, searchScans };
}
