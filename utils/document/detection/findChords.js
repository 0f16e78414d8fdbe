import { getDistance } from '../quadrilateral.js';
import { fitLine, getSignedDistance } from './lineGeometry.js';
import { traceCurves } from './traceCurves.js';

const MIN_CHORD_LENGTH_PX = 60;
/** A flatter curve supports its own fitted line. */
const MIN_BOW_PX = 3;
/** Relative to the chord's length. A deeper curve is the outline of a round object. */
const MAX_BOW_FRACTION = 0.15;

function createChord({ segments, first, last }) {
  const line = fitLine([first, last], segments[0]);
  const points = segments.flatMap((segment) => segment.points);
  const bowPx = Math.max(...points.map((point) => Math.abs(getSignedDistance(line, point))));
  return { ...line, segments, isChord: true, bowPx, lengthPx: getDistance(first, last) };
}

/**
 * Returns a line through the two ends of each bowed edge, such as the side of a curled receipt.
 * The edge's `segments` support that line although they are up to `bowPx` away from it.
 */
export function findChords(segments) {
  return traceCurves(segments)
    .map(createChord)
    .filter(({ lengthPx }) => lengthPx > MIN_CHORD_LENGTH_PX)
    .filter(({ bowPx, lengthPx }) => bowPx > MIN_BOW_PX && bowPx < MAX_BOW_FRACTION * lengthPx);
}
