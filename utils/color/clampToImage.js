import { clampPoint } from '../document/quadrilateral.js';

/** Returns the pixel of the image that is nearest to `point`. */
export function clampToImage({ x, y }, { width, height }) {
  const pixel = { x: Math.floor(x), y: Math.floor(y) };
  return clampPoint(pixel, { width: width - 1, height: height - 1 });
}
