import { colord } from './colord.js';
import { NAMED_COLORS } from './namedColors.js';

const CANDIDATES = Object.entries(NAMED_COLORS).map(([key, hex]) => ({ key, color: colord(hex) }));

/** The translated name of the named color that is nearest to `hex` by CIEDE2000. */
export function getColorName(hex, t) {
  const color = colord(hex);
  const differences = CANDIDATES.map((candidate) => color.delta(candidate.color));
  const { key } = CANDIDATES[differences.indexOf(Math.min(...differences))];
  return t(`color.names.${key}`);
}
