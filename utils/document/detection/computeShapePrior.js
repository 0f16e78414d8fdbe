import { getArea } from '../quadrilateral.js';
import { getSignedDistance } from './lineGeometry.js';

const MIN_AREA_FRACTION = 0.03;
/** Prefers the page to a table or a picture printed on it. */
const AREA_EXPONENT = 0.2;
/** The cosine between the page's axes in space that halves the prior. */
const SKEW_TOLERANCE = 0.4;
/** Applies when the page does not contain the image center, at which the user aims. */
const OFF_CENTER_WEIGHT = 0.7;

/** Returns the unit direction in camera space of two lines that are parallel on the page. */
function getVanishingDirection(first, second, center, focalLength) {
  const firstZ = getSignedDistance(first, center) / focalLength;
  const secondZ = getSignedDistance(second, center) / focalLength;
  const x = first.normalY * secondZ - firstZ * second.normalY;
  const y = firstZ * second.normalX - first.normalX * secondZ;
  const z = first.normalX * second.normalY - first.normalY * second.normalX;
  const norm = Math.hypot(x, y, z);
  return { x: x / norm, y: y / norm, z: z / norm };
}

/** Rates from 0 to 1 how plausible the four `sides` are as a photographed page, by shape alone. */
export function computeShapePrior(sides, { width, height }) {
  const areaFraction = getArea(sides.map((side) => side.start)) / (width * height);
  if (areaFraction < MIN_AREA_FRACTION) {
    return 0;
  }
  const lines = sides.map((side) => side.line);
  const center = { x: width / 2, y: height / 2 };
  // The focal length of a phone's main camera is close to the image's long side.
  const focalLength = Math.max(width, height);
  const xAxis = getVanishingDirection(lines[0], lines[2], center, focalLength);
  const yAxis = getVanishingDirection(lines[1], lines[3], center, focalLength);
  const skew = xAxis.x * yAxis.x + xAxis.y * yAxis.y + xAxis.z * yAxis.z;
  const isCentered = lines.every((line) => getSignedDistance(line, center) > 0);

  const areaWeight = Math.min(areaFraction, 1) ** AREA_EXPONENT;
  const perspectiveWeight = 1 / (1 + (skew / SKEW_TOLERANCE) ** 2);
  return areaWeight * perspectiveWeight * (isCentered ? 1 : OFF_CENTER_WEIGHT);
}
