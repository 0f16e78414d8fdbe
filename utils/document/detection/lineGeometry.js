/** An edge within this distance of a line supports it, which tolerates slightly curled paper. */
export const SUPPORT_DISTANCE_PX = 2;

/**
 * A line is `{ normalX, normalY, offset }`: the points where `normal · point = offset`. The normal
 * has unit length and points to the right of the line's direction, with y pointing down.
 */
export function getSignedDistance(line, point) {
  return line.normalX * point.x + line.normalY * point.y - line.offset;
}

/** Returns the coordinate of `point` along the direction of `line`. */
export function projectOntoLine(line, point) {
  return line.normalY * point.x - line.normalX * point.y;
}

/** Returns the cosine of the angle between the normals of two lines or edge points. */
export function getNormalCosine(first, second) {
  return first.normalX * second.normalX + first.normalY * second.normalY;
}

export function intersectLines(first, second) {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  };
}

/** Fits a line to `points` by total least squares. Its normal agrees in sign with `reference`. */
export function fitLine(points, reference) {
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  const count = points.length;
  for (let index = 0; index < count; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / count;
  const varianceDifference = sumXX - sumYY - (sumX * sumX - sumY * sumY) / count;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normal = { normalX: -Math.sin(angle), normalY: Math.cos(angle) };
  const sign = getNormalCosine(normal, reference) < 0 ? -1 : 1;
  const normalX = sign * normal.normalX;
  const normalY = sign * normal.normalY;
  return { normalX, normalY, offset: (normalX * sumX + normalY * sumY) / count };
}

export function reverseLine(line) {
  return { ...line, normalX: -line.normalX, normalY: -line.normalY, offset: -line.offset };
}
