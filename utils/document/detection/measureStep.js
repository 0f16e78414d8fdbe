const SOBEL_GAIN = 4;
const CLOSING_RADIUS_PX = 5;
/** Keeps some evidence for white paper on white, whose boundary is only a thin shadow. */
const THIN_LINE_FRACTION = 0.2;
/** Caps a printed rule lower than a wide dark line at a coarse scale, such as a spiral binding. */
const MAX_THIN_LINE_STEP_PER_SCALE = 10;
/** The fraction of a thin line's contrast that blur and ringing add to the pixels next to it. */
const LEAKAGE_FRACTION = 0.1;

/** Returns the index of the highest value among the `count` pixels after `index` along `stride`. */
function findMaximumIndex(values, index, stride, count) {
  let maximumIndex = index;
  let maximum = -Infinity;
  for (let distance = 1; distance <= count; distance++) {
    const value = values[index + distance * stride];
    if (value > maximum) {
      maximum = value;
      maximumIndex = index + distance * stride;
    }
  }
  return maximumIndex;
}

/**
 * Returns the indices of the maxima of `channel` on the high and the low side of an edge at
 * `index`. Their difference is the edge's height after a morphological closing across it.
 */
function findSideMaxima({ values, width, height }, index, { isVertical, isRising }) {
  const stride = isVertical ? 1 : width;
  const coordinate = isVertical ? index % width : Math.floor(index / width);
  const maxCoordinate = (isVertical ? width : height) - 1;
  const afterCount = Math.min(CLOSING_RADIUS_PX, maxCoordinate - coordinate);
  const beforeCount = Math.min(CLOSING_RADIUS_PX, coordinate);
  const afterIndex = findMaximumIndex(values, index, stride, afterCount);
  const beforeIndex = findMaximumIndex(values, index, -stride, beforeCount);
  return isRising
    ? { highIndex: afterIndex, lowIndex: beforeIndex }
    : { highIndex: beforeIndex, lowIndex: afterIndex };
}

function describeEdge({ gradientX, gradientY, squaredMagnitudes, crossStrides }, index) {
  const isVertical = crossStrides[index] === 1;
  const isRising = (isVertical ? gradientX[index] : gradientY[index]) > 0;
  return { isVertical, isRising, localStep: Math.sqrt(squaredMagnitudes[index]) / SOBEL_GAIN };
}

/**
 * Measures the height of the edge at pixel `index` after a morphological closing across it, which
 * erases thin dark lines such as text and table rules.
 */
export function measureStep(edges, index) {
  const edge = describeEdge(edges, index);
  const { highIndex, lowIndex } = findSideMaxima(edges, index, edge);
  const closedStep = edges.values[highIndex] - edges.values[lowIndex];
  const thinLineStep = Math.min(
    THIN_LINE_FRACTION * edge.localStep,
    MAX_THIN_LINE_STEP_PER_SCALE * edges.scale,
  );
  return Math.max(Math.min(closedStep, edge.localStep), thinLineStep);
}

/**
 * Measures the same edge between the brightest image pixels on either side of its `point`. Next to
 * a printed rule both are paper, whatever the color of the ink and the scale of the channel. The
 * result is signed, so that noise cancels in a mean.
 */
export function measureSurfaceStep(edges, index, point) {
  const { luma, getImageValue } = edges;
  const edge = describeEdge(edges, index);
  const imageIndex = Math.floor(point.y) * luma.width + Math.floor(point.x);
  const { highIndex, lowIndex } = findSideMaxima(luma, imageIndex, edge);
  const step = Math.min(getImageValue(highIndex) - getImageValue(lowIndex), edge.localStep);
  return step - LEAKAGE_FRACTION * (edge.localStep - step);
}
