import { getDistance } from '../quadrilateral.js';

/** A wider strip is more likely to be the facing page of a notebook. */
const MAX_EXTENSION_PX = 14;

/** Returns the sides that replace the three given ones when `side` moves to the image border. */
function findExtension(previous, side, next) {
  const isExtensionOf = (candidate, original) =>
    candidate.line === original.line && candidate.quality > original.quality;
  const isNearbyBorder = ({ line, start, end }) =>
    line.isBorder &&
    getDistance(start, side.start) + getDistance(end, side.end) < 2 * MAX_EXTENSION_PX;

  const candidates = previous.start.outgoingSides.filter((candidate) =>
    isExtensionOf(candidate, previous),
  );
  for (const newPrevious of candidates) {
    for (const border of newPrevious.end.outgoingSides.filter(isNearbyBorder)) {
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
 * Moves a side to the nearby image border when both adjacent edges continue to that border. Such a
 * side is a printed line on a page that leaves the image, and cropping there would lose text.
 */
export function extendToBorders(pageSides) {
  let sides = pageSides;
  for (let rotationCount = 0; rotationCount < 4; rotationCount++) {
    const [previous, side, next, opposite] = sides;
    const extension = side.line.isBorder ? null : findExtension(previous, side, next);
    sides = [opposite, ...(extension ?? [previous, side, next])];
  }
  return sides;
}
