import { compareByStrength } from './findSegments.js';
import {
  fitLine,
  getNormalCosine,
  getSignedDistance,
  SUPPORT_DISTANCE_PX,
} from './lineGeometry.js';

/** Bounds the search, whose cost grows with the cube of the line count. */
const MAX_LINE_COUNT = 40;
const MAX_SEED_COUNT = 70;
const MERGE_DISTANCE_PX = 1.5;
const MIN_PARALLEL_COSINE = 0.975;

/** Returns `seed` and the almost parallel segments of either polarity that touch its line. */
function findSupportingSegments(seed, segments) {
  const { normalX, normalY } = seed;
  return segments.filter((segment) => {
    const cosine = normalX * segment.normalX + normalY * segment.normalY;
    if (cosine < MIN_PARALLEL_COSINE && cosine > -MIN_PARALLEL_COSINE) {
      return false;
    }
    // Both ends of a bowed seed can be far from its own fitted line.
    if (segment === seed) {
      return true;
    }
    const firstDistance = getSignedDistance(seed, segment.first);
    const lastDistance = getSignedDistance(seed, segment.last);
    return (
      Math.min(firstDistance, lastDistance) < SUPPORT_DISTANCE_PX &&
      Math.max(firstDistance, lastDistance) > -SUPPORT_DISTANCE_PX
    );
  });
}

function isCollinear(line, { first, last }) {
  return [first, last].every(
    (point) => Math.abs(getSignedDistance(line, point)) < MERGE_DISTANCE_PX,
  );
}

/**
 * Merges collinear segments, strongest first, so that a side interrupted by a finger or a pen
 * becomes one line. Returns the strongest lines, each with the `segments` that support it.
 */
export function findLines(segments) {
  const mergedSegments = new Set();
  const lines = [];
  for (const seed of [...segments].sort(compareByStrength)) {
    if (lines.length === MAX_SEED_COUNT) {
      break;
    }
    if (mergedSegments.has(seed)) {
      continue;
    }
    const supporting = findSupportingSegments(seed, segments);
    const collinear = supporting.filter(
      (segment) => segment === seed || isCollinear(seed, segment),
    );
    collinear.forEach((segment) => mergedSegments.add(segment));
    const samePolarity = collinear.filter((segment) => getNormalCosine(segment, seed) > 0);
    const points = samePolarity.flatMap((segment) => segment.points);
    const strength = samePolarity.reduce((sum, segment) => sum + segment.strength, 0);
    lines.push({ ...fitLine(points, seed), segments: supporting, strength });
  }
  return lines.sort(compareByStrength).slice(0, MAX_LINE_COUNT);
}
