import fc from 'fast-check';
import { detectPageCorners } from '../../../utils/document/detectPageCorners.js';
import { clampPoint, isConvex } from '../../../utils/document/quadrilateral.js';
import {
  createCorners,
  createPageLayer,
  createQuadrilateralLayer,
  createShadowLayer,
  getMaxCornerError,
  INK_COLOR,
  PAPER_COLOR,
  renderScene,
} from '../../support/pageScenes.js';

const PAGE_CORNERS = createCorners([38.3, 42.6], [150.8, 36.2], [168.4, 214.7], [24.5, 208.1]);
const PAGE_LAYER = createPageLayer(PAGE_CORNERS);
const SKIN_COLOR = [205, 150, 120];

function getTileColor(x, y) {
  return (Math.floor(x / 24) + Math.floor(y / 24)) % 2 === 0 ? [70, 70, 70] : [150, 150, 150];
}

describe('accuracy', () => {
  test.each([
    ['an upright page', createCorners([30.4, 35.7], [160.4, 35.7], [160.4, 220.3], [30.4, 220.3])],
    ['a page in perspective', PAGE_CORNERS],
    ['a page rotated by 40 degrees', createCorners([99, 53], [176, 117], [92, 217], [15, 153])],
    ['a narrow receipt', createCorners([72, 20], [122, 22], [126, 236], [66, 234])],
    ['a small card', createCorners([62, 106], [130, 102], [133, 146], [63, 150])],
  ])(
    'locates the corners of %s within half a pixel, clockwise from top left',
    (_name, expected) => {
      const image = renderScene({ layers: [createPageLayer(expected)] });

      const corners = detectPageCorners(image);

      expect(getMaxCornerError(corners, expected)).toBeLessThan(0.5);
    },
  );
});

describe('difficult scenes', () => {
  test.each([
    ['on a desk 8 levels darker', { deskColor: [220, 218, 212], layers: [PAGE_LAYER] }],
    ['on a desk that differs only in hue', { deskColor: [244, 226, 204], layers: [PAGE_LAYER] }],
    ['on a tiled floor', { layers: [getTileColor, PAGE_LAYER] }],
    [
      'that is darker than the desk',
      { deskColor: PAPER_COLOR, layers: [createPageLayer(PAGE_CORNERS, [120, 90, 70])] },
    ],
    ['under a shadow', { layers: [PAGE_LAYER, createShadowLayer((x, y) => y > 150 + x / 8)] }],
    ['in a noisy photo', { noiseAmplitude: 25, layers: [PAGE_LAYER] }],
  ])('finds a page %s', (_name, scene) => {
    const corners = detectPageCorners(renderScene(scene));

    expect(getMaxCornerError(corners, PAGE_CORNERS)).toBeLessThan(1.5);
  });

  test('extrapolates a corner that a thumb covers', () => {
    const thumbLayer = (x, y, colorBelow) =>
      Math.hypot(x - 26, y - 206) < 22 ? SKIN_COLOR : colorBelow;

    const corners = detectPageCorners(renderScene({ layers: [PAGE_LAYER, thumbLayer] }));

    expect(getMaxCornerError(corners, PAGE_CORNERS)).toBeLessThan(1.5);
  });

  test('finds a page with a side bowed by 5 pixels', () => {
    const getInset = (y) => 5 * ((y - 125) / 90) ** 2;
    const bowedLayer = (x, y, colorBelow) =>
      x > 30 && x < 165 - getInset(y) && y > 35 && y < 215 ? PAPER_COLOR : colorBelow;

    const corners = detectPageCorners(renderScene({ layers: [bowedLayer] }));

    const expected = createCorners([30, 35], [160, 35], [160, 215], [30, 215]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(5);
  });

  test('prefers the page to a dark picture printed on it', () => {
    const pictureCorners = createCorners([55, 70], [135, 68], [140, 170], [50, 168]);
    const pictureLayer = createQuadrilateralLayer(pictureCorners, () => INK_COLOR);

    const corners = detectPageCorners(renderScene({ layers: [PAGE_LAYER, pictureLayer] }));

    expect(getMaxCornerError(corners, PAGE_CORNERS)).toBeLessThan(1.5);
  });
});

describe('a page that leaves the image', () => {
  test('uses the image border for a side that is not visible', () => {
    const pageLayer = createQuadrilateralLayer(
      createCorners([30, 80], [160, 80], [160, 300], [30, 300]),
      () => PAPER_COLOR,
    );

    const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

    const expected = createCorners([30, 80], [160, 80], [160, 256], [30, 256]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });

  test('uses two image borders for a receipt that is longer than the image', () => {
    const pageLayer = createQuadrilateralLayer(
      createCorners([50, -40], [140, -40], [140, 300], [50, 300]),
      () => PAPER_COLOR,
    );

    const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

    const expected = createCorners([50, 0], [140, 0], [140, 256], [50, 256]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });

  test('does not crop at a printed line 10 pixels from the border', () => {
    const pageCorners = createCorners([30, 80], [160, 80], [160, 300], [30, 300]);
    const lineCorners = createCorners([34, 245], [156, 245], [156, 247], [34, 247]);
    const layers = [
      createQuadrilateralLayer(pageCorners, () => PAPER_COLOR),
      createQuadrilateralLayer(lineCorners, () => INK_COLOR),
    ];

    const corners = detectPageCorners(renderScene({ layers }));

    const expected = createCorners([30, 80], [160, 80], [160, 256], [30, 256]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });

  test('clamps a corner outside the image to the border', () => {
    const pageLayer = createPageLayer(createCorners([30, 40], [165, 30], [200, 220], [25, 235]));

    const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

    const expected = createCorners([30, 40], [165, 30], [192, 220], [25, 235]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });
});

describe('scenes without a page', () => {
  test.each([
    ['a plain desk', {}],
    ['noise', { noiseAmplitude: 60 }],
    ['the edge of a table', { layers: [(x, y, desk) => (y < 90 + x / 10 ? PAPER_COLOR : desk)] }],
    [
      'a plate',
      { layers: [(x, y, desk) => (Math.hypot(x - 96, y - 128) < 70 ? PAPER_COLOR : desk)] },
    ],
  ])('returns null for %s', (_name, scene) => {
    expect(detectPageCorners(renderScene(scene))).toBeNull();
  });

  test.each([
    [0, 0],
    [1, 1],
    [256, 1],
    [3, 256],
  ])('returns null for an image of %i × %i pixels', (width, height) => {
    expect(detectPageCorners(renderScene({ width, height, noiseAmplitude: 60 }))).toBeNull();
  });
});

test('field report 18: the result is null or four distinct, convex corners inside the image', () => {
  const sideLength = fc.integer({ min: 1, max: 256 });
  const color = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
  // Percentages that overlap between corners and exceed the image, to include degenerate shapes.
  const low = fc.integer({ min: -20, max: 55 });
  const high = fc.integer({ min: 45, max: 120 });
  const shape = fc.record({
    percentages: fc.tuple(
      fc.tuple(low, low),
      fc.tuple(high, low),
      fc.tuple(high, high),
      fc.tuple(low, high),
    ),
    paperColor: color,
  });
  const scene = fc.record({
    width: sideLength,
    height: sideLength,
    deskColor: color,
    noiseAmplitude: fc.nat(40),
    shapes: fc.array(shape, { minLength: 1, maxLength: 3 }),
  });
  let detectionCount = 0;

  fc.assert(
    fc.property(scene, ({ shapes, ...options }) => {
      const layers = shapes.map(({ percentages, paperColor }) => {
        const corners = percentages.map(([x, y]) => ({
          x: (x * options.width) / 100,
          y: (y * options.height) / 100,
        }));
        return createPageLayer(corners, paperColor);
      });

      const corners = detectPageCorners(renderScene({ ...options, layers }));

      if (corners !== null) {
        detectionCount++;
        expect(new Set(corners.map(({ x, y }) => `${x},${y}`)).size).toBe(4);
        expect(isConvex(corners)).toBe(true);
        expect(corners).toEqual(corners.map((corner) => clampPoint(corner, options)));
      }
    }),
    { seed: 18, numRuns: 100 },
  );
  expect(detectionCount).toBeGreaterThan(10);
});
