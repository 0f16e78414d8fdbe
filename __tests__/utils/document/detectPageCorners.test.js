import { detectPageCorners } from '../../../utils/document/detectPageCorners.js';
import {
  createCorners,
  createPageLayer,
  createQuadrilateralLayer,
  createRectangleCorners,
  createRectangleLayer,
  createShadowLayer,
  createTableLayer,
  getMaxCornerError,
  INK_COLOR,
  PAPER_COLOR,
  renderScene,
  warpLayer,
} from '../../support/pageScenes.js';

const PAGE_CORNERS = createCorners([38.3, 42.6], [150.8, 36.2], [168.4, 214.7], [24.5, 208.1]);
const PAGE_LAYER = createPageLayer(PAGE_CORNERS);
const SKIN_COLOR = [205, 150, 120];
const BLUE_INK_COLOR = [120, 140, 190];
const TABLE = { left: 41, top: 80, right: 149, bottom: 220, rowHeight: 20, columnWidth: 36 };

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

  test('prefers the page to a dark picture printed on it', () => {
    const pictureCorners = createCorners([55, 70], [135, 68], [140, 170], [50, 168]);
    const pictureLayer = createQuadrilateralLayer(pictureCorners, () => INK_COLOR);

    const corners = detectPageCorners(renderScene({ layers: [PAGE_LAYER, pictureLayer] }));

    expect(getMaxCornerError(corners, PAGE_CORNERS)).toBeLessThan(1.5);
  });
});

describe('a page that is not flat', () => {
  test('finds a page with a bowed side', () => {
    const getInset = (y) => 9 * ((y - 125) / 90) ** 2;
    const bowedLayer = (x, y, colorBelow) =>
      x > 30 && x < 165 - getInset(y) && y > 35 && y < 215 ? PAPER_COLOR : colorBelow;

    const corners = detectPageCorners(renderScene({ layers: [bowedLayer] }));

    const expected = createCorners([30, 35], [160, 35], [160, 215], [30, 215]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(5);
  });

  // A quadrilateral cannot follow a curve, so a side may be off by half of its bow.
  const getTolerance = (bowPx) => Math.abs(bowPx) / 2 + 1.5;
  const receiptCorners = createRectangleCorners({ left: 56, top: 28, right: 136, bottom: 228 });
  const getReceiptBow = (y) => 1 - ((y - 128) / 100) ** 2;

  test.each([6, 10, 14, -14])('finds a receipt that curls sideways by %i pixels', (bowPx) => {
    const receiptLayer = warpLayer(createPageLayer(receiptCorners), (_x, y) => [
      bowPx * getReceiptBow(y),
      0,
    ]);

    const corners = detectPageCorners(renderScene({ layers: [receiptLayer] }));

    expect(getMaxCornerError(corners, receiptCorners)).toBeLessThan(getTolerance(bowPx));
  });

  test('keeps the corners of a receipt whose ends curl toward the camera', () => {
    const receiptLayer = warpLayer(createPageLayer(receiptCorners), (x, y) => [
      0.3 * (96 - x) * getReceiptBow(y),
      0,
    ]);

    const corners = detectPageCorners(renderScene({ layers: [receiptLayer] }));

    expect(getMaxCornerError(corners, receiptCorners)).toBeLessThan(1.5);
  });

  test('follows a bowed side across a gap', () => {
    const receiptLayer = warpLayer(createPageLayer(receiptCorners), (_x, y) => [
      10 * getReceiptBow(y),
      0,
    ]);
    const hairLayer = createRectangleLayer(
      { left: 0, top: 100, right: 192, bottom: 101 },
      INK_COLOR,
    );

    const corners = detectPageCorners(renderScene({ layers: [receiptLayer, hairLayer] }));

    expect(getMaxCornerError(corners, receiptCorners)).toBeLessThan(getTolerance(10));
  });

  test.each([6, 10, 14])('finds a book page that arches by %i pixels near the spine', (bowPx) => {
    const expected = createRectangleCorners({ left: 26, top: 40, right: 166, bottom: 220 });
    // A cubic that is 0 at both ends and 1 at a third of the page's width.
    const getArch = (fraction) => 6.75 * fraction * (1 - fraction) ** 2;
    const pageLayer = warpLayer(createPageLayer(expected), (x) => [
      0,
      -bowPx * getArch((x - 26) / 140),
    ]);

    const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

    expect(getMaxCornerError(corners, expected)).toBeLessThan(getTolerance(bowPx));
  });
});

describe('a page that leaves the image', () => {
  const pageBounds = { left: 30, top: 40, right: 160, bottom: 300 };
  const paperLayer = createRectangleLayer(pageBounds, PAPER_COLOR);
  const visibleCorners = createRectangleCorners({ ...pageBounds, bottom: 256 });

  test.each([280, 290, 300, 310, 320])(
    'uses the image border for a page of text that ends at y = %i',
    (bottom) => {
      const pageLayer = createPageLayer(createRectangleCorners({ ...pageBounds, bottom }));

      const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

      expect(getMaxCornerError(corners, visibleCorners)).toBeLessThan(1);
    },
  );

  test.each([10, 25, 40, 55])(
    'uses two image borders for a printed receipt that overflows each by %i pixels',
    (overflowPx) => {
      const bounds = { left: 50, top: -overflowPx, right: 140, bottom: 256 + overflowPx };
      const receiptLayer = createPageLayer(createRectangleCorners(bounds));

      const corners = detectPageCorners(renderScene({ layers: [receiptLayer] }));

      const expected = createRectangleCorners({ ...bounds, top: 0, bottom: 256 });
      expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
    },
  );

  describe.each([
    ['a printed line', 2],
    ['a dark table header', 12],
  ])('with %s', (_name, heightPx) => {
    test.each([4, 10, 20, 40, 80])('is not cropped %i pixels from the border', (distancePx) => {
      const bottom = 256 - distancePx;
      const bounds = { left: 34, top: bottom - heightPx, right: 156, bottom };
      const layers = [paperLayer, createRectangleLayer(bounds, INK_COLOR)];

      const corners = detectPageCorners(renderScene({ layers }));

      expect(getMaxCornerError(corners, visibleCorners)).toBeLessThan(1);
    });
  });

  test.each([
    ['a black table', TABLE],
    ['a blue table', { ...TABLE, inkColor: BLUE_INK_COLOR }],
    ['a box', { ...TABLE, rowHeight: 140, columnWidth: 108 }],
    ['ruling from edge to edge', { ...TABLE, left: 30, right: 159, columnWidth: Infinity }],
  ])('is not cropped to %s', (_name, table) => {
    const layers = [paperLayer, createTableLayer(table)];

    const corners = detectPageCorners(renderScene({ layers }));

    expect(getMaxCornerError(corners, visibleCorners)).toBeLessThan(1);
  });

  test('is not cropped to a table when only two sides are visible', () => {
    const bounds = { ...pageBounds, top: -40 };
    const layers = [createRectangleLayer(bounds, PAPER_COLOR), createTableLayer(TABLE)];

    const corners = detectPageCorners(renderScene({ layers }));

    const expected = createRectangleCorners({ ...bounds, top: 0, bottom: 256 });
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });

  test('leaves out the facing page beyond a binding', () => {
    const bounds = { left: 20, top: 40, right: 140, bottom: 216 };
    const facingLayer = createRectangleLayer({ ...bounds, left: 148, right: 268 }, PAPER_COLOR);
    const expected = createRectangleCorners(bounds);

    const corners = detectPageCorners(
      renderScene({ layers: [createPageLayer(expected), facingLayer] }),
    );

    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });

  test('clamps a corner outside the image to the border', () => {
    const pageLayer = createPageLayer(createCorners([30, 40], [165, 30], [200, 220], [25, 235]));

    const corners = detectPageCorners(renderScene({ layers: [pageLayer] }));

    const expected = createCorners([30, 40], [165, 30], [192, 220], [25, 235]);
    expect(getMaxCornerError(corners, expected)).toBeLessThan(1);
  });
});

describe('a page that fills the image', () => {
  const tableCases = [
    ['a black table', TABLE],
    ['a blue table', { ...TABLE, inkColor: BLUE_INK_COLOR }],
    [
      'a frame 8 pixels from the border',
      { left: 8, top: 8, right: 183, bottom: 247, rowHeight: 239, columnWidth: 175 },
    ],
  ];

  test.each(tableCases)('returns null, which keeps the whole image, for %s', (_name, table) => {
    const image = renderScene({ deskColor: PAPER_COLOR, layers: [createTableLayer(table)] });

    expect(detectPageCorners(image)).toBeNull();
  });

  test.each(tableCases)('finds edges 3 pixels from the border around %s', (_name, table) => {
    const bounds = { left: 3, top: 3, right: 189, bottom: 253 };
    const layers = [createRectangleLayer(bounds, PAPER_COLOR), createTableLayer(table)];

    const corners = detectPageCorners(renderScene({ layers }));

    expect(getMaxCornerError(corners, createRectangleCorners(bounds))).toBeLessThan(1);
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
