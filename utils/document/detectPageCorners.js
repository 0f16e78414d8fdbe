import { extendToBorders } from './detection/extendToBorders.js';
import { extractChannels } from './detection/extractChannels.js';
import { findChords } from './detection/findChords.js';
import { findLines } from './detection/findLines.js';
import { findSegments } from './detection/findSegments.js';
import { findSides } from './detection/findSides.js';
import { refineCorners } from './detection/refineCorners.js';
import { selectPageSides } from './detection/selectPageSides.js';
import { clampPoint, getCornersProblem } from './quadrilateral.js';

/** Hermes has no JIT, so detection runs on a thumbnail and recovers accuracy by line fitting. */
export const DETECTION_LONG_SIDE_PX = 256;

/** Makes the top side, which is the one that points most nearly to the right, the first side. */
function orderFromTop(sides) {
  const alignments = sides.map((side) => side.line.normalY);
  const topIndex = alignments.indexOf(Math.max(...alignments));
  return [...sides.slice(topIndex), ...sides.slice(0, topIndex)];
}

/**
 * Finds the page in RGBA pixels whose long side is DETECTION_LONG_SIDE_PX. Candidates are ranked
 * once, by the edges along their sides and by their shape. Do not re-rank them by the contrast
 * between their inside and outside regions: that is the method of US patent 12,608,816.
 *
 * @param {{ data: Uint8Array | Uint8ClampedArray, width: number, height: number }} image
 * @returns {{ x: number, y: number }[] | null} Four distinct corners of a convex quadrilateral
 *   within `width` × `height`, clockwise from top left, or null when no page is found.
 */
export function detectPageCorners(image) {
  const { width, height } = image;
  const segments = extractChannels(image).flatMap(findSegments);
  const lines = [...findLines(segments), ...findChords(segments)];
  const pageSides = selectPageSides(findSides(lines, image), image);
  if (pageSides === null) {
    return null;
  }
  const orderedSides = orderFromTop(extendToBorders(pageSides, image));
  const corners = refineCorners(orderedSides).map((corner) => clampPoint(corner, image));
  return getCornersProblem({ corners, width, height }) === null ? corners : null;
}
