import fc from 'fast-check';
import { detectPageCorners } from '../../../utils/document/detectPageCorners.js';
import { clampPoint, isConvex } from '../../../utils/document/quadrilateral.js';
import { createPageLayer, renderScene } from '../../support/pageScenes.js';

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
    { seed: 18, numRuns: 150 },
  );
  expect(detectionCount).toBeGreaterThan(10);
});
