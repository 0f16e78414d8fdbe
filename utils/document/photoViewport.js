import { clampPoint } from './quadrilateral.js';

function rotateVector({ x, y }, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.round(Math.cos(radians));
  const sine = Math.round(Math.sin(radians));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Maps between the pixels of `page`'s photo and a view that shows it rotated, fitted and centered. */
export function createPhotoViewport(page, viewSize, padding) {
  const rotatedSize = rotateVector({ x: page.width, y: page.height }, page.rotation);
  const scale = Math.min(
    (viewSize.width - 2 * padding) / Math.abs(rotatedSize.x),
    (viewSize.height - 2 * padding) / Math.abs(rotatedSize.y),
  );

  function toViewPoint({ x, y }) {
    const offset = rotateVector({ x: x - page.width / 2, y: y - page.height / 2 }, page.rotation);
    return { x: viewSize.width / 2 + offset.x * scale, y: viewSize.height / 2 + offset.y * scale };
  }

  return { scale, toViewPoint };
}

/** Returns corner `cornerIndex` of `page` moved by `offset`: photo pixels along the view's axes. */
export function moveCorner(page, cornerIndex, offset) {
  const corner = page.corners[cornerIndex];
  const { x, y } = rotateVector(offset, -page.rotation);
  return clampPoint({ x: Math.round(corner.x + x), y: Math.round(corner.y + y) }, page);
}
