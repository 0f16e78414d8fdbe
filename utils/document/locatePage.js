import { decodePixels } from '../image/readPixels.js';
import { DETECTION_LONG_SIDE_PX, detectPageCorners } from './detectPageCorners.js';
import { clampPoint, getCornersProblem } from './quadrilateral.js';

/** Moves each corner toward the opposite one, so that the crop includes no background. */
const INSET_FRACTION = 0.005;

/** Returns corners that Crop accepts, in the pixels of a photo of `size`, or null for no page. */
export function locatePage(photoBytes, size) {
  const pixels = decodePixels(photoBytes, { longSidePx: DETECTION_LONG_SIDE_PX });
  const detectedCorners = detectPageCorners(pixels);
  if (!detectedCorners) {
    return null;
  }

  const corners = detectedCorners.map((corner, index) => {
    const opposite = detectedCorners[(index + 2) % 4];
    const x = corner.x + INSET_FRACTION * (opposite.x - corner.x);
    const y = corner.y + INSET_FRACTION * (opposite.y - corner.y);
    return clampPoint(
      {
        x: Math.round((x * size.width) / pixels.width),
        y: Math.round((y * size.height) / pixels.height),
      },
      size,
    );
  });
  return getCornersProblem({ ...size, corners }) ? null : corners;
}
