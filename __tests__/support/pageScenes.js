// Renders thumbnails for page detection without Skia, so that they also work under `--jitless`.
import { createUnitSquareHomography, invertHomography } from '../../utils/document/homography.js';
import { getDistance } from '../../utils/document/quadrilateral.js';

export const PAPER_COLOR = [228, 226, 220];
const DESK_COLOR = [84, 62, 46];
export const INK_COLOR = [48, 50, 56];

const SAMPLES_PER_AXIS = 3;

export function createCorners(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export function getMaxCornerError(actualCorners, expectedCorners) {
  return Math.max(
    ...expectedCorners.map((corner, index) => getDistance(corner, actualCorners[index])),
  );
}

/** A layer maps `(x, y, colorBelow)` to a color. `getColor` takes fractions of the page. */
export function createQuadrilateralLayer(corners, getColor) {
  const [a, b, c, d, e, f, g, h, i] = invertHomography(createUnitSquareHomography(corners));
  return (x, y, colorBelow) => {
    const divisor = g * x + h * y + i;
    const u = (a * x + b * y + c) / divisor;
    const v = (d * x + e * y + f) / divisor;
    return u >= 0 && u < 1 && v >= 0 && v < 1 ? getColor(u, v) : colorBelow;
  };
}

/** Returns a layer with a page whose lines of text end at a margin. */
export function createPageLayer(corners, paperColor = PAPER_COLOR) {
  return createQuadrilateralLayer(corners, (u, v) => {
    const isWithinMargins = Math.abs(u - 0.5) < 0.38 && Math.abs(v - 0.5) < 0.38;
    return isWithinMargins && (v * 24) % 1 < 0.15 ? INK_COLOR : paperColor;
  });
}

/** Returns `layer` with each point moved by `getOffset(x, y)`, which returns `[dx, dy]`. */
export function warpLayer(layer, getOffset) {
  return (x, y, colorBelow) => {
    const [dx, dy] = getOffset(x, y);
    return layer(x - dx, y - dy, colorBelow);
  };
}

export function createRectangleCorners({ left, top, right, bottom }) {
  return createCorners([left, top], [right, top], [right, bottom], [left, bottom]);
}

export function createRectangleLayer(bounds, color) {
  return createQuadrilateralLayer(createRectangleCorners(bounds), () => color);
}

/** Returns a layer with the rules of a table, each 1 pixel wide, between the given bounds. */
export function createTableLayer({ rowHeight, columnWidth, inkColor = INK_COLOR, ...bounds }) {
  const { left, top, right, bottom } = bounds;
  return (x, y, colorBelow) => {
    const isInside = x >= left && x < right + 1 && y >= top && y < bottom + 1;
    const isOnRule = (x - left) % columnWidth < 1 || (y - top) % rowHeight < 1;
    return isInside && isOnRule ? inkColor : colorBelow;
  };
}

/** Returns a layer that darkens the points for which `isInShadow(x, y)` is true. */
export function createShadowLayer(isInShadow) {
  return (x, y, colorBelow) =>
    isInShadow(x, y) ? colorBelow.map((value) => 0.6 * value) : colorBelow;
}

function renderPixel(column, row, deskColor, layers) {
  const sums = [0, 0, 0];
  for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_AXIS ** 2; sampleIndex++) {
    const x = column + ((sampleIndex % SAMPLES_PER_AXIS) + 0.5) / SAMPLES_PER_AXIS;
    const y = row + (Math.floor(sampleIndex / SAMPLES_PER_AXIS) + 0.5) / SAMPLES_PER_AXIS;
    const color = layers.reduce((colorBelow, layer) => layer(x, y, colorBelow), deskColor);
    color.forEach((value, channelIndex) => {
      sums[channelIndex] += value;
    });
  }
  return sums.map((sum) => sum / SAMPLES_PER_AXIS ** 2);
}

/** Renders `layers` over a desk as antialiased RGBA pixels, with reproducible sensor noise. */
export function renderScene({
  width = 192,
  height = 256,
  deskColor = DESK_COLOR,
  noiseAmplitude = 2,
  layers = [],
}) {
  const data = new Uint8ClampedArray(width * height * 4);
  // The Park-Miller generator.
  let randomState = 1;
  for (let index = 0; index < width * height; index++) {
    randomState = (randomState * 48271) % 2147483647;
    const noise = noiseAmplitude * ((2 * randomState) / 2147483647 - 1);
    const color = renderPixel(index % width, Math.floor(index / width), deskColor, layers);
    data.set([...color.map((value) => value + noise), 255], index * 4);
  }
  return { data, width, height };
}
