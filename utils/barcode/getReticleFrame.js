const OPEN_WIDTH_RATIO = 0.72;
const OPEN_HEIGHT_RATIO = 0.38;
/** Above the middle, because the controls cover the bottom of the view. */
const CENTER_Y_RATIO = 0.42;
const CLOSED_SCALE_WITHOUT_BOUNDS = 0.8;
const PADDING_POINTS = 14;
/** Two corner brackets need this much. iOS reports a linear code as a thin line. */
const MIN_SIDE_POINTS = 84;

function centerFrame(centerX, centerY, width, height) {
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}

/** Returns `{ x, y, width, height }` in points: open if `barcode` is null, else around the code. */
export function getReticleFrame(viewSize, barcode) {
  if (barcode?.bounds) {
    const { x, y, width, height } = barcode.bounds;
    const addPadding = (side) => Math.max(side + 2 * PADDING_POINTS, MIN_SIDE_POINTS);
    return centerFrame(x + width / 2, y + height / 2, addPadding(width), addPadding(height));
  }
  const openSide = Math.min(viewSize.width * OPEN_WIDTH_RATIO, viewSize.height * OPEN_HEIGHT_RATIO);
  const side = barcode ? openSide * CLOSED_SCALE_WITHOUT_BOUNDS : openSide;
  return centerFrame(viewSize.width / 2, viewSize.height * CENTER_Y_RATIO, side, side);
}
