import { getNormalCosine, SUPPORT_DISTANCE_PX } from './lineGeometry.js';

/** Evidence beyond a corner is measured over this length, after a gap that allows for blur. */
const OVERSHOOT_LENGTH_PX = 10;
const CORNER_GAP_PX = 2;
const OVERSHOOT_PENALTY = 0.3;
/** Weights are stored as integers, which an interpreter adds without allocating. */
const WEIGHT_SCALE = 256;

/** Returns the highest segment weight at each position along `line`. */
function rasterizeWeights(line, segments, origin, binCount) {
  const { normalX, normalY, offset } = line;
  const maxDistance = SUPPORT_DISTANCE_PX + (line.isChord ? line.bowPx : 0);
  const weights = new Int32Array(binCount);
  for (const { points, weight, scale } of segments) {
    const scaledWeight = Math.round(weight * WEIGHT_SCALE);
    const firstBinOffset = origin - Math.floor(scale / 2);
    points.forEach(({ x, y }) => {
      const distance = normalX * x + normalY * y - offset;
      if (distance > maxDistance || distance < -maxDistance) {
        return;
      }
      // Points of a diagonal edge are up to 1.4 × scale apart, hence the additional bin.
      const firstBin = Math.floor(normalY * x - normalX * y + firstBinOffset);
      for (let bin = firstBin; bin <= firstBin + scale; bin++) {
        if (weights[bin] < scaledWeight) {
          weights[bin] = scaledWeight;
        }
      }
    });
  }
  return weights;
}

/**
 * Tabulates the cumulative edge evidence along `line` between the first and last of its sorted
 * `intersections`. `polarity` is 1 for the edges whose gradient agrees with the line's normal, and
 * -1 for the rest.
 */
export function createSupportProfile(line, polarity, intersections) {
  const padding = CORNER_GAP_PX + OVERSHOOT_LENGTH_PX;
  const origin = padding - intersections[0].position;
  const binCount = origin + intersections[intersections.length - 1].position + padding + 1;
  const segments = line.segments.filter((segment) => polarity * getNormalCosine(line, segment) > 0);
  const sums = rasterizeWeights(line, segments, origin, binCount);
  for (let bin = 1; bin < binCount; bin++) {
    sums[bin] += sums[bin - 1];
  }
  return { sums, origin };
}

/**
 * Returns the mean evidence between two intersections, less a penalty for evidence beyond them:
 * the edge of a page stops at its corners, whereas a table edge or a shadow continues.
 */
export function measureSupport({ sums, origin }, start, end) {
  const startBin = origin + start.position;
  const endBin = origin + end.position;
  const beforeBin = startBin - CORNER_GAP_PX;
  const afterBin = endBin + CORNER_GAP_PX;
  const overshoot =
    sums[beforeBin] -
    sums[beforeBin - OVERSHOOT_LENGTH_PX] +
    sums[afterBin + OVERSHOOT_LENGTH_PX] -
    sums[afterBin];
  const meanSupport = (sums[endBin] - sums[startBin]) / (endBin - startBin);
  return (meanSupport - (OVERSHOOT_PENALTY * overshoot) / OVERSHOOT_LENGTH_PX) / WEIGHT_SCALE;
}
