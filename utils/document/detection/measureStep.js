const SOBEL_GAIN = 4;
const CLOSING_RADIUS_PX = 5;
/** Keeps some evidence for white paper on white, whose boundary is only a thin shadow. */
const THIN_LINE_FRACTION = 0.2;
/** Caps a printed rule lower than a wide dark line at a coarse scale, such as a spiral binding. */
const MAX_THIN_LINE_STEP_PER_SCALE = 10;

/** Returns the highest value among the `count` pixels after `index` along `stride`. */
function findMaximum(values, index, stride, count) {
  let maximum = values[index + stride];
  for (let distance = 2; distance <= count; distance++) {
    const value = values[index + distance * stride];
    if (value > maximum) {
      maximum = value;
    }
  }
  return maximum;
}

/**
 * Measures the height of the edge at pixel `index` after a morphological closing across it, which
 * erases thin dark lines such as text and table rules.
 */
export function measureStep(edges, index) {
  const { gradientX, gradientY, squaredMagnitudes, crossStrides, width, height, scale } = edges;
  const stride = crossStrides[index];
  const isVertical = stride === 1;
  const coordinate = isVertical ? index % width : Math.floor(index / width);
  const maxCoordinate = (isVertical ? width : height) - 1;
  const radius = Math.min(CLOSING_RADIUS_PX, coordinate, maxCoordinate - coordinate);
  const gradient = isVertical ? gradientX[index] : gradientY[index];
  const after = findMaximum(edges.values, index, stride, radius);
  const before = findMaximum(edges.values, index, -stride, radius);
  const closedStep = gradient > 0 ? after - before : before - after;

  const localStep = Math.sqrt(squaredMagnitudes[index]) / SOBEL_GAIN;
  const thinLineStep = Math.min(
    THIN_LINE_FRACTION * localStep,
    MAX_THIN_LINE_STEP_PER_SCALE * scale,
  );
  return Math.max(Math.min(closedStep, localStep), thinLineStep);
}
