import { getScanSearchText } from '../results/describeScan.js';
import { yieldToEventLoop } from '../yieldToEventLoop.js';
import { foldText } from './foldText.js';

const SCANS_PER_TASK = 250;
const RARITY_SAMPLE_SIZE = 50;

function containsAll(text, words) {
  return words.every((word) => text.includes(word));
}

/** The rarest word goes first, since it rules out the most scans. */
function sortByRarity(words, texts) {
  const sample = texts.slice(0, RARITY_SAMPLE_SIZE);
  const countMatches = (word) => sample.filter((text) => text.includes(word)).length;
  return [...words].sort((first, second) => countMatches(first) - countMatches(second));
}

/** Keeps the folded text of each scan. A changed scan is a new object, so it is folded again. */
export function createSearchIndex() {
  const textsByScan = new WeakMap();
  let indexedScans = [];
  let indexedTexts = [];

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
    if (scans !== indexedScans) {
      indexedScans = scans;
      indexedTexts = scans.map(getFoldedText);
    }
    const [firstWord, ...otherWords] = sortByRarity(words, indexedTexts);
    const texts = indexedTexts;
    const matches = [];
    // Without a JIT, a callback for each scan, or `includes` for `indexOf`, is measurably slower.
    for (let index = 0; index < texts.length; index += 1) {
      if (texts[index].indexOf(firstWord) !== -1 && containsAll(texts[index], otherWords)) {
        matches.push(scans[index]);
      }
    }
    return matches;
  }

  return { prepareScans, searchScans };
}
