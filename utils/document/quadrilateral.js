// A quadrilateral is four `{ x, y }` corners, clockwise from top left, with y pointing down.

const MIN_AREA_FRACTION = 0.01;
const MIN_SIDE_FRACTION = 0.03;
/** Corners within 3 degrees of a straight angle form a triangle, which no homography corrects. */
const MIN_TURN_SINE = 0.05;

export function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getBoundsCorners({ width, height }) {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function hasSameCorners(corners, otherCorners) {
  return corners.every((corner, index) => getDistance(corner, otherCorners[index]) === 0);
}

export function hasBoundsCorners(page) {
  return hasSameCorners(page.corners, getBoundsCorners(page));
}

export function replaceCorner(corners, cornerIndex, corner) {
  return corners.map((current, index) => (index === cornerIndex ? corner : current));
}

export function clampPoint({ x, y }, { width, height }) {
  return { x: Math.min(Math.max(x, 0), width), y: Math.min(Math.max(y, 0), height) };
}

/** Returns the lengths of the top, right, bottom and left sides. */
export function getSideLengths(corners) {
  return corners.map((corner, index) => getDistance(corner, corners[(index + 1) % 4]));
}

export function getArea([topLeft, topRight, bottomRight, bottomLeft]) {
  return Math.abs(getCrossProduct(topLeft, bottomRight, topRight, bottomLeft)) / 2;
}

/** Counterclockwise corners are rejected too, because they would mirror the page. */
export function isConvex(corners) {
  return corners.every((corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const sideProduct = getDistance(previous, corner) * getDistance(corner, next);
    return getCrossProduct(previous, corner, corner, next) > MIN_TURN_SINE * sideProduct;
  });
}

/** Returns 'notConvex', 'tooSmall', or null when `corners` can be a page in the image. */
export function getCornersProblem({ corners, width, height }) {
  if (!isConvex(corners)) {
    return 'notConvex';
  }
  const isAreaTooSmall = getArea(corners) < MIN_AREA_FRACTION * width * height;
  const isSideTooShort =
    Math.min(...getSideLengths(corners)) < MIN_SIDE_FRACTION * Math.min(width, height);
  return isAreaTooSmall || isSideTooShort ? 'tooSmall' : null;
}

/** Returns the index of the corner that is at `rotatedIndex` once the page is rotated clockwise. */
export function getCornerIndex(rotatedIndex, rotationDegrees) {
  return (rotatedIndex + 4 - rotationDegrees / 90) % 4;
}

/** Reorders `corners` so that the first is the top left of the page rotated clockwise. */
export function rotateCorners(corners, rotationDegrees) {
  return corners.map((_corner, index) => corners[getCornerIndex(index, rotationDegrees)]);
}

function getCrossProduct(firstStart, firstEnd, secondStart, secondEnd) {
  return (
    (firstEnd.x - firstStart.x) * (secondEnd.y - secondStart.y) -
    (firstEnd.y - firstStart.y) * (secondEnd.x - secondStart.x)
  );
}
