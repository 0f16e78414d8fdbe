import { findIntersections } from './findIntersections.js';
import { reverseLine } from './lineGeometry.js';
import { createSupportProfile, measureSupport } from './supportProfile.js';

const MIN_SIDE_LENGTH_PX = 30;
const MIN_SIDE_QUALITY = 0.15;
/** Discounts a side at which the page would be darker than its background. */
const INVERSE_POLARITY_WEIGHT = 0.7;
/** Low, so that the image border closes a page only where no visible edge does. */
const BORDER_QUALITY = 0.16;
/** Prefers a straight edge to a bowed one with the same support. */
const CHORD_WEIGHT = 0.9;
/** A bowed side must reach its corners, which an arc of a plate does not. */
const MIN_CHORD_QUALITY = 0.6;

function createBorderLines({ width, height }) {
  return [
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: -1, normalY: 0, offset: -width },
    { normalX: 0, normalY: -1, offset: -height },
    { normalX: 1, normalY: 0, offset: 0 },
  ].map((line) => ({ ...line, isBorder: true }));
}

function forEachInterval(intersections, visitInterval) {
  intersections.forEach((start, startIndex) => {
    for (let endIndex = startIndex + 1; endIndex < intersections.length; endIndex++) {
      const end = intersections[endIndex];
      if (end.position - start.position >= MIN_SIDE_LENGTH_PX) {
        visitInterval(start, end);
      }
    }
  });
}

/**
 * Builds a directed graph whose vertices are corners and whose edges are candidate page sides. A
 * side `{ line, start, end, quality }` has the page on its right, and a `quality` up to 1.
 */
export function findSides(edgeLines, imageSize) {
  const lines = [...edgeLines, ...createBorderLines(imageSize)];
  const sides = [];

  function addSide(line, start, end, support) {
    const quality = line.isChord ? CHORD_WEIGHT * support : support;
    if (quality >= (line.isChord ? MIN_CHORD_QUALITY : MIN_SIDE_QUALITY)) {
      const side = { line, start: start.corner, end: end.corner, quality };
      start.corner.outgoingSides.push(side);
      sides.push(side);
    }
  }

  findIntersections(lines, imageSize).forEach((intersections, lineIndex) => {
    const line = lines[lineIndex];
    if (intersections.length < 2) {
      return;
    }
    if (line.isBorder) {
      forEachInterval(intersections, (start, end) => addSide(line, start, end, BORDER_QUALITY));
      return;
    }
    const reversedLine = reverseLine(line);
    const rightProfile = createSupportProfile(line, 1, intersections);
    const leftProfile = createSupportProfile(line, -1, intersections);
    forEachInterval(intersections, (start, end) => {
      const right = measureSupport(rightProfile, start, end);
      const left = measureSupport(leftProfile, start, end);
      addSide(line, start, end, Math.max(right, INVERSE_POLARITY_WEIGHT * left));
      addSide(reversedLine, end, start, Math.max(left, INVERSE_POLARITY_WEIGHT * right));
    });
  });
  return sides;
}
