import { createUnitSquareHomography } from './homography.js';

// Focal lengths are multiples of the photo's long side. 0.8 is a phone's main camera (28 mm).
const TYPICAL_FOCAL_LENGTH = 0.8;
const MIN_FOCAL_LENGTH = 0.35;
const MAX_FOCAL_LENGTH = 3;
const FOCAL_LENGTH_STEP = 0.01;
const LOG_FOCAL_LENGTH_DEVIATION = 0.3;
/** Inexact corners and curled paper leave about this cosine between perpendicular page axes. */
const AXIS_COSINE_DEVIATION = 0.015;

/**
 * Returns width / height of the physical rectangle that appears as `corners` in a photo of
 * `width` x `height` (Zhang and He, "Whiteboard scanning and image enhancement", 2007).
 *
 * Their closed form for the focal length is singular when two sides are parallel in the photo,
 * which is the usual pose. So this takes the focal length that best makes the page's axes
 * perpendicular while staying near TYPICAL_FOCAL_LENGTH.
 */
export function estimateAspectRatio({ corners, width, height }) {
  const longSide = Math.max(width, height);
  const homography = createUnitSquareHomography(
    corners.map(({ x, y }) => ({ x: (x - width / 2) / longSide, y: (y - height / 2) / longSide })),
  );

  let best = { cost: Infinity };
  for (
    let focalLength = MIN_FOCAL_LENGTH;
    focalLength <= MAX_FOCAL_LENGTH;
    focalLength += FOCAL_LENGTH_STEP
  ) {
    const { aspectRatio, axisCosine } = measurePageAxes(homography, focalLength);
    const cost =
      (axisCosine / AXIS_COSINE_DEVIATION) ** 2 +
      (Math.log(focalLength / TYPICAL_FOCAL_LENGTH) / LOG_FOCAL_LENGTH_DEVIATION) ** 2;
    if (cost < best.cost) {
      best = { cost, aspectRatio };
    }
  }
  return best.aspectRatio;
}

/** Back-projects the homography's first two columns to the page's axes in camera space. */
function measurePageAxes(homography, focalLength) {
  const xAxis = [homography[0], homography[3], homography[6] * focalLength];
  const yAxis = [homography[1], homography[4], homography[7] * focalLength];
  const xLength = Math.hypot(...xAxis);
  const yLength = Math.hypot(...yAxis);
  const dotProduct = xAxis[0] * yAxis[0] + xAxis[1] * yAxis[1] + xAxis[2] * yAxis[2];
  return { aspectRatio: xLength / yLength, axisCosine: dotProduct / (xLength * yLength) };
}
