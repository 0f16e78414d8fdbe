import { getNormalCosine, intersectLines, projectOntoLine } from './lineGeometry.js';

/** Allows corner angles from about 45 to 135 degrees. */
const MAX_CORNER_COSINE = 0.7;
const MAX_OUTSIDE_DISTANCE_PX = 25;

/** Negative outside the image. */
export function getBorderDistance({ x, y }, { width, height }) {
  return Math.min(x, y, width - x, height - y);
}

/**
 * Returns, for each line, its possible page corners with the other lines, sorted by their integer
 * `position` along it. Both lines of an intersection share one `corner` object.
 */
export function findIntersections(lines, imageSize) {
  const intersectionsByLine = lines.map(() => []);
  lines.forEach((line, lineIndex) => {
    lines.slice(0, lineIndex).forEach((otherLine, otherIndex) => {
      if (Math.abs(getNormalCosine(line, otherLine)) > MAX_CORNER_COSINE) {
        return;
      }
      const { x, y } = intersectLines(line, otherLine);
      const corner = { x, y, outgoingSides: [] };
      if (getBorderDistance(corner, imageSize) < -MAX_OUTSIDE_DISTANCE_PX) {
        return;
      }
      for (const index of [lineIndex, otherIndex]) {
        const position = Math.round(projectOntoLine(lines[index], corner));
        intersectionsByLine[index].push({ corner, position });
      }
    });
  });
  return intersectionsByLine.map((intersections) =>
    intersections.sort((first, second) => first.position - second.position),
  );
}
