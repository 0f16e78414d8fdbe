import { computeShapePrior } from './computeShapePrior.js';

/** Rejects small quadrilaterals at the periphery, even where their edges are clear. */
const MIN_SCORE = 0.2;
/** The lowest geometric mean of the four qualities that counts as a page. */
const MIN_MEAN_QUALITY = 0.33;
/** Above the quality of the image border and of a printed rule, neither of which shows a page. */
const MIN_VISIBLE_QUALITY = 0.25;
/**
 * The quality that each visible side needs, indexed by the number of sides that are not visible.
 * Furniture and floors often show two or three edges, so fewer edges must be clearer.
 */
const MIN_QUALITY_BY_HIDDEN_COUNT = [0, 0.45, 0.85];

function isRightTurn({ line: from }, { line: to }) {
  return from.normalX * to.normalY > from.normalY * to.normalX;
}

function hasEnoughVisibleEdges(sides) {
  const visibleSides = sides.filter((side) => side.quality >= MIN_VISIBLE_QUALITY);
  const minQuality = MIN_QUALITY_BY_HIDDEN_COUNT[sides.length - visibleSides.length];
  return minQuality !== undefined && visibleSides.every((side) => side.quality >= minQuality);
}

/**
 * Returns the clockwise cycle of four sides with the highest score, or null. The score is the
 * geometric mean of the qualities, which one weak side lowers sharply, times the shape prior.
 *
 * The search is branch and bound. It visits each cycle from its best side, so `first.quality`
 * bounds the sides not yet chosen, and the prior is at most 1.
 */
export function selectPageSides(sides, imageSize) {
  let best = { sides: null, score: MIN_SCORE };
  let minProduct = MIN_MEAN_QUALITY ** 4;

  function evaluateCycle(cycle, product) {
    if (!hasEnoughVisibleEdges(cycle)) {
      return;
    }
    const score = product ** (1 / 4) * computeShapePrior(cycle, imageSize);
    if (score > best.score) {
      best = { sides: cycle, score };
      minProduct = Math.max(minProduct, score ** 4);
    }
  }

  function extendPath(path, product) {
    const first = path[0];
    const last = path[path.length - 1];
    const remainingCount = 3 - path.length;
    const minQuality = minProduct / (product * first.quality ** remainingCount);
    last.end.outgoingSides.forEach((next) => {
      if (next.quality < minQuality || next.quality > first.quality) {
        return;
      }
      if (remainingCount > 0 && isRightTurn(last, next)) {
        extendPath([...path, next], product * next.quality);
      } else if (
        remainingCount === 0 &&
        next.end === first.start &&
        isRightTurn(last, next) &&
        isRightTurn(next, first)
      ) {
        evaluateCycle([...path, next], product * next.quality);
      }
    });
  }

  const bestFirst = sides
    .filter((side) => side.quality >= MIN_MEAN_QUALITY)
    .sort((first, second) => second.quality - first.quality);
  for (const side of bestFirst) {
    if (side.quality <= best.score) {
      break;
    }
    extendPath([side], side.quality);
  }
  return best.sides;
}
