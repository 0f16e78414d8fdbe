import { colord } from './colord.js';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** WCAG 2 minimum ratios, strictest first. */
const LEVELS = [
  { level: 'aaa', minRatio: 7 },
  { level: 'aa', minRatio: 4.5 },
  { level: 'largeText', minRatio: 3 },
  { level: 'fail', minRatio: 0 },
];

/** Returns `{ ratio, level }`. `ratio` is rounded down, so it never overstates a level. */
export function getContrast(hex, otherHex) {
  const ratio = colord(hex).contrast(otherHex);
  const { level } = LEVELS.find(({ minRatio }) => ratio >= minRatio);
  return { ratio, level };
}

/** White or black, whichever contrasts more with `hex`. The ratio is always above 4.5. */
export function getTextColor(hex) {
  return getContrast(hex, WHITE).ratio >= getContrast(hex, BLACK).ratio ? WHITE : BLACK;
}
