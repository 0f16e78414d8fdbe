import { getDistance } from '../quadrilateral.js';
import { compareByStrength } from './findSegments.js';
import { getNormalCosine } from './lineGeometry.js';

const MAX_CURVE_COUNT = 8;
/** Leaves out print and texture, in which almost any segment has a continuation. */
const MIN_CURVE_WEIGHT = 0.5;
const MAX_GAP_PX = 6;
const MIN_LINK_COSINE = 0.9;

function reverseCurve({ segments, first, last }) {
  return { segments: [...segments].reverse(), first: last, last: first };
}

/** Appends each segment that continues `curve` at its last point, and removes it from `unused`. */
function extendCurve(curve, unused) {
  const { segments, first, last } = curve;
  const lastSegment = segments[segments.length - 1];
  for (const segment of unused) {
    if (getNormalCosine(segment, lastSegment) < MIN_LINK_COSINE) {
      continue;
    }
    const isForward = getDistance(first, segment.first) < getDistance(first, segment.last);
    const start = isForward ? segment.first : segment.last;
    const end = isForward ? segment.last : segment.first;
    if (getDistance(last, start) < MAX_GAP_PX) {
      unused.delete(segment);
      return extendCurve({ segments: [...segments, segment], first, last: end }, unused);
    }
  }
  return curve;
}

/**
 * Links the strongest full-resolution segments end to end, as long as the edge has no corner.
 * Returns curves `{ segments, first, last }`, where `first` and `last` are the end points.
 */
export function traceCurves(segments) {
  const candidates = segments.filter(
    ({ scale, weight }) => scale === 1 && weight > MIN_CURVE_WEIGHT,
  );
  const unused = new Set(candidates.sort(compareByStrength));
  const curves = [];
  while (unused.size > 0 && curves.length < MAX_CURVE_COUNT) {
    const [seed] = unused;
    unused.delete(seed);
    const curve = extendCurve({ segments: [seed], first: seed.first, last: seed.last }, unused);
    curves.push(extendCurve(reverseCurve(curve), unused));
  }
  return curves;
}
