import { renderPage, renderPagePreview } from '../../../utils/document/renderPage.js';
import { decodePixels } from '../../../utils/image/readPixels.js';
import {
  createDocumentPhoto,
  INK_AT_RIGHT,
  isRed,
  LEFT_MARGIN,
  readColor,
  RED_MARK,
  RIGHT_MARGIN,
} from '../../support/documentPhotos.js';

/** A palm and a finger that enter from the right, with sharp outlines. */
const HAND_SHADOW = [
  { color: 'rgba(0, 0, 10, 0.55)', rectangle: [0.6, 0.4, 0.6, 0.4] },
  { color: 'rgba(0, 0, 10, 0.55)', rectangle: [0.25, 0.4, 0.35, 0.1] },
];

function renderPhoto(photoOptions, pageChanges) {
  const { bytes, page } = createDocumentPhoto(photoOptions);
  return renderPage(bytes, { ...page, ...pageChanges }).jpegBytes;
}

function readLuma(jpegBytes, point) {
  return readColor(jpegBytes, point)[1];
}

test('field report 16: a 1:3 receipt photographed at 30 degrees comes out within 5% of 1:3', () => {
  const { width, height } = decodePixels(renderPhoto({ aspectRatio: 1 / 3, tiltDegrees: 30 }));

  expect(Math.abs(height / width / 3 - 1)).toBeLessThan(0.05);
});

test.each([
  [0, RED_MARK],
  [90, { x: 1 - RED_MARK.y, y: RED_MARK.x }],
  [180, { x: 1 - RED_MARK.x, y: 1 - RED_MARK.y }],
  [270, { x: RED_MARK.y, y: 1 - RED_MARK.x }],
])('straightens a skewed page and turns it %i degrees clockwise', (rotation, expectedPoint) => {
  const jpegBytes = renderPhoto({ tiltDegrees: 30, turnDegrees: 20 }, { rotation });

  expect(isRed(readColor(jpegBytes, expectedPoint))).toBe(true);
});

describe.each(['gray', 'bw'])('filter %s under the shadow of a hand', (filter) => {
  let jpegBytes;
  beforeAll(() => {
    jpegBytes = renderPhoto({ overlays: HAND_SHADOW }, { filter });
  });

  test.each([
    ['lit paper', LEFT_MARGIN],
    ['shadowed paper', RIGHT_MARGIN],
    ['paper under the finger', { x: 0.4, y: 0.459 }],
  ])('makes %s white', (_name, point) => {
    expect(readLuma(jpegBytes, point)).toBeGreaterThan(248);
  });

  test('keeps shadowed text dark', () => {
    expect(readLuma(jpegBytes, INK_AT_RIGHT)).toBeLessThan(60);
  });

  test('does not mistake a printed area for a shadow', () => {
    expect(readLuma(jpegBytes, RED_MARK)).toBeLessThan(100);
  });
});

test('bw turns faint pencil black', () => {
  const jpegBytes = renderPhoto({ inkColor: '#b4b0a8' }, { filter: 'bw' });

  expect(readLuma(jpegBytes, INK_AT_RIGHT)).toBeLessThan(60);
});

test('bw whitens a shaded table row, so that its text stays legible', () => {
  const overlays = [{ color: 'rgba(0, 0, 0, 0.25)', rectangle: [0.1, 0.56, 0.8, 0.07] }];

  const jpegBytes = renderPhoto({ overlays }, { filter: 'bw' });

  expect(readLuma(jpegBytes, { x: 0.5, y: 0.609 })).toBeGreaterThan(248);
});

test.each(['gray', 'bw'])('%s keeps light text on a dark page', (filter) => {
  const jpegBytes = renderPhoto({ paperColor: '#22304f', inkColor: '#f0f0f0' }, { filter });

  expect(readLuma(jpegBytes, INK_AT_RIGHT) - readLuma(jpegBytes, LEFT_MARGIN)).toBeGreaterThan(180);
});

test.each(['original', 'gray', 'bw'])('the %s preview matches the saved page', (filter) => {
  const { bytes, page } = createDocumentPhoto({ overlays: HAND_SHADOW });
  const preview = renderPagePreview(bytes, { ...page, filter }, 700);
  const { jpegBytes } = renderPage(bytes, { ...page, filter });

  const differences = [RED_MARK, LEFT_MARGIN, RIGHT_MARGIN, INK_AT_RIGHT].map((point) =>
    Math.abs(readLuma(preview, point) - readLuma(jpegBytes, point)),
  );
  expect(Math.max(...differences)).toBeLessThan(16);
});

test.each(['gray', 'bw'])('%s keeps a photo without any light black', (filter) => {
  const overlays = [{ color: '#000000', rectangle: [-1, -1, 3, 3] }];

  expect(readLuma(renderPhoto({ overlays }, { filter }), LEFT_MARGIN)).toBe(0);
});

test('renders a photo of a single pixel', () => {
  expect(decodePixels(renderPhoto({ width: 1, height: 1 }, { filter: 'gray' })).height).toBe(1400);
});
