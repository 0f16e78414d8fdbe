import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { decodePixels } from '../../utils/image/readPixels.js';
import { drawToImage, runWithDisposal } from '../../utils/image/skiaImage.js';

const LINE_COUNT = 24;
const LINE_HEIGHT = 0.008;

/** Landmarks of the generated page, as fractions of its width and height. */
export const RED_MARK = { x: 0.2, y: 0.1 };
export const LEFT_MARGIN = { x: 0.05, y: 0.6 };
export const RIGHT_MARGIN = { x: 0.95, y: 0.6 };
export const INK_AT_RIGHT = { x: 0.8, y: 0.2 + 13 * 0.03 + LINE_HEIGHT / 2 };

/** The pinhole projection of the unit square, tilted about x and then turned about y. */
function createProjection({ width, height, aspectRatio, tiltDegrees, turnDegrees, focalLength }) {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const turn = (turnDegrees * Math.PI) / 180;
  const focalPx = focalLength * Math.max(width, height);
  const distance = (1.5 * focalPx * Math.max(1, (aspectRatio * height) / width)) / height;
  const xAxis = [aspectRatio * Math.cos(turn), 0, aspectRatio * Math.sin(turn)];
  const yAxis = [Math.sin(tilt) * Math.sin(turn), Math.cos(tilt), -Math.sin(tilt) * Math.cos(turn)];
  const origin = [0, 0, distance].map((value, axis) => value - (xAxis[axis] + yAxis[axis]) / 2);
  const columns = [xAxis, yAxis, origin];
  return [
    ...columns.map(([x, , z]) => focalPx * x + (width / 2) * z),
    ...columns.map(([, y, z]) => focalPx * y + (height / 2) * z),
    ...columns.map(([, , z]) => z),
  ];
}

/** Returns the `page` record of a sheet in a photo, and the matrix that projects the sheet. */
export function createPagePose(options = {}) {
  const pose = {
    width: 600,
    height: 800,
    aspectRatio: 210 / 297,
    tiltDegrees: 15,
    turnDegrees: 0,
    focalLength: 0.75,
    ...options,
  };
  const matrix = createProjection(pose);
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ].map(([u, v]) => {
    const [x, y, z] = [0, 3, 6].map(
      (row) => matrix[row] * u + matrix[row + 1] * v + matrix[row + 2],
    );
    return { x: x / z, y: y / z };
  });
  return {
    matrix,
    page: { width: pose.width, height: pose.height, corners, rotation: 0, filter: 'original' },
  };
}

function fillRectangle(canvas, color, [x, y, width, height]) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  canvas.drawRect(Skia.XYWHRect(x, y, width, height), paint);
  paint.dispose();
}

/**
 * Photographs a lined page with a red mark at its top left. `overlays` are `{ color, rectangle }`
 * in page fractions, drawn last. Returns `{ bytes, page }`, where `page` has the true corners.
 */
export function createDocumentPhoto({
  deskColor = '#4a382a',
  paperColor = '#e2ded4',
  inkColor = '#30343a',
  overlays = [],
  ...pose
} = {}) {
  const { matrix, page } = createPagePose(pose);
  const bytes = runWithDisposal((track) => {
    const image = drawToImage(page, (canvas) => {
      canvas.clear(Skia.Color(deskColor));
      canvas.concat(matrix);
      fillRectangle(canvas, paperColor, [0, 0, 1, 1]);
      fillRectangle(canvas, '#c81e1e', [RED_MARK.x - 0.08, RED_MARK.y - 0.04, 0.16, 0.08]);
      for (let index = 0; index < LINE_COUNT; index++) {
        fillRectangle(canvas, inkColor, [0.12, 0.2 + index * 0.03, 0.76, LINE_HEIGHT]);
      }
      overlays.forEach(({ color, rectangle }) => fillRectangle(canvas, color, rectangle));
    });
    return track(image).encodeToBytes(ImageFormat.JPEG, 90);
  });
  return { bytes, page };
}

/** Returns `[red, green, blue]` at a point given as fractions of the encoded image. */
export function readColor(imageBytes, { x, y }) {
  const { data, width, height } = decodePixels(imageBytes);
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

export function isRed([red, green, blue]) {
  return red > 170 && green < 70 && blue < 70;
}
