import { getDistance } from '../quadrilateral.js';
import { getBorderDistance } from './findIntersections.js';
import { projectOntoLine } from './lineGeometry.js';

/** A wider strip can be the facing page of a notebook. */
const MAX_STRIP_WIDTH_PX = 14;
const MIN_OVERSHOOT_PX = 6;
/** The gradient is undefined in the outermost pixels, so a segment ends this close to the border. */
const UNMEASURED_MARGIN_PX = 2;
/** Allows a continuous edge to drift from its line toward the border. */
const MIN_CONTINUOUS_QUALITY_RATIO = 0.9;

function getLength({ start, end }) {
  return getDistance(start, end);
}

/**
 * Tests whether `line` is the border or has a full-resolution segment that runs through `corner`:
 * at each end the segment overshoots the corner or leaves the image.
 */
function isContinuousAt(line, corner, imageSize) {
  if (line.isBorder) {
    return true;
  }
  const getOffset = (point) => projectOntoLine(line, point) - projectOntoLine(line, corner);
  const isOnBorder = (point) => getBorderDistance(point, imageSize) < UNMEASURED_MARGIN_PX;
  return line.segments.some(({ first, last, scale }) => {
    const [start, end] = getOffset(first) < getOffset(last) ? [first, last] : [last, first];
    return (
      scale === 1 &&
      (getOffset(start) < -MIN_OVERSHOOT_PX || isOnBorder(start)) &&
      (getOffset(end) > MIN_OVERSHOOT_PX || isOnBorder(end))
    );
  });
}

/** Returns the sides that replace the three given ones when `side` moves to the image border. */
function findExtension(previous, side, next, imageSize) {
  // A binding notches the page's outline, whereas print leaves it continuous.
  const isPrinted =
    isContinuousAt(previous.line, side.start, imageSize) &&
    isContinuousAt(next.line, side.end, imageSize);
  const minQualityRatio = isPrinted ? MIN_CONTINUOUS_QUALITY_RATIO : 1;
  const isExtensionOf = (candidate, original) =>
    candidate.line === original.line &&
    candidate.quality >= minQualityRatio * original.quality &&
    getLength(candidate) > getLength(original);
  const isReachableBorder = ({ line, start, end }) => {
    const stripWidth = (getDistance(start, side.start) + getDistance(end, side.end)) / 2;
    return line.isBorder && (isPrinted || stripWidth < MAX_STRIP_WIDTH_PX);
  };

  const candidates = previous.start.outgoingSides.filter((candidate) =>
    isExtensionOf(candidate, previous),
  );
  for (const newPrevious of candidates) {
    for (const border of newPrevious.end.outgoingSides.filter(isReachableBorder)) {
      const newNext = border.end.outgoingSides.find(
        (candidate) => candidate.end === next.end && isExtensionOf(candidate, next),
      );
      if (newNext) {
        return [newPrevious, border, newNext];
      }
    }
  }
  return null;
}

/**
 * Moves a side to the image border when both adjacent edges continue to that border. Such a side
 * is a printed line on a page that leaves the image, and cropping there would lose text.
 */
export function extendToBorders(pageSides, imageSize) {
  let sides = pageSides;
  for (let rotationCount = 0; rotationCount < 4; rotationCount++) {
    const [previous, side, next, opposite] = sides;
    // Two borders always continue, so they show nothing about the side between them.
    const isFixed = side.line.isBorder || (previous.line.isBorder && next.line.isBorder);
    const extension = isFixed ? null : findExtension(previous, side, next, imageSize);
    sides = [opposite, ...(extension ?? [previous, side, next])];
  }
  return sides;
}
