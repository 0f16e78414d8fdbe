import {
  fitLine,
  getNormalCosine,
  getSignedDistance,
  intersectLines,
  projectOntoLine,
  SUPPORT_DISTANCE_PX,
} from './lineGeometry.js';

const MIN_FIT_POINT_COUNT = 12;
/** Blur rounds a corner, so the points next to it are left out of the fit. */
const CORNER_INSET_PX = 2;
const INLIER_DISTANCE_PX = 1;

/**
 * Returns the points of one physical edge along `side`. Mixing polarities would average the page
 * edge with the far edge of its shadow, and mixing scales would add the error of the coarse ones.
 */
function selectEdgePoints({ line, start, end }) {
  const minPosition = projectOntoLine(line, start) + CORNER_INSET_PX;
  const maxPosition = projectOntoLine(line, end) - CORNER_INSET_PX;
  const isOnSide = (point) => {
    const position = projectOntoLine(line, point);
    const isNear = Math.abs(getSignedDistance(line, point)) < SUPPORT_DISTANCE_PX;
    return isNear && position > minPosition && position < maxPosition;
  };
  const groups = new Map();
  for (const segment of line.segments) {
    const key = segment.scale * Math.sign(getNormalCosine(line, segment));
    const group = groups.get(key) ?? { points: [], weight: 0 };
    const points = segment.points.filter(isOnSide);
    group.points.push(...points);
    group.weight += segment.weight * points.length;
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => second.weight - first.weight)[0].points;
}

function refitLine(line, points) {
  return points.length < MIN_FIT_POINT_COUNT ? line : fitLine(points, line);
}

/**
 * Moves a chord halfway to the apex of an edge that bulges outward, so that the crop neither loses
 * the whole bulge nor takes in as much background. A chord already encloses an inward bow.
 */
function offsetChord(chord) {
  const points = chord.segments.flatMap((segment) => segment.points);
  const apexDistance = Math.min(...points.map((point) => getSignedDistance(chord, point)));
  return { ...chord, offset: chord.offset + apexDistance / 2 };
}

function refineSide(side) {
  if (side.line.isBorder) {
    return side.line;
  }
  if (side.line.isChord) {
    return offsetChord(side.line);
  }
  const points = selectEdgePoints(side);
  const line = refitLine(side.line, points);
  const inliers = points.filter(
    (point) => Math.abs(getSignedDistance(line, point)) < INLIER_DISTANCE_PX,
  );
  return refitLine(line, inliers);
}

/** Refits each side to its sub-pixel edge points, and returns the corner at which each starts. */
export function refineCorners(sides) {
  const lines = sides.map(refineSide);
  return lines.map((line, index) => intersectLines(lines[(index + 3) % 4], line));
}
