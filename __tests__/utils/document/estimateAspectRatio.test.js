import fc from 'fast-check';
import { estimateAspectRatio } from '../../../utils/document/estimateAspectRatio.js';
import { createPagePose } from '../../support/documentPhotos.js';

function getRelativeError(pose) {
  return Math.abs(estimateAspectRatio(createPagePose(pose).page) / pose.aspectRatio - 1);
}

test('is exact for a page that faces the camera', () => {
  expect(getRelativeError({ aspectRatio: 0.5, tiltDegrees: 0 })).toBeCloseTo(0, 6);
});

test('measures the focal length of a zoomed photo that has two vanishing points', () => {
  const pose = { aspectRatio: 0.7, tiltDegrees: 40, turnDegrees: 20, focalLength: 1.5 };

  expect(getRelativeError(pose)).toBeLessThan(0.02);
});

test('stays within 5% for any page up to 30 degrees from a main camera', () => {
  const poses = fc.record({
    aspectRatio: fc.double({ min: 0.2, max: 2, noNaN: true }),
    tiltDegrees: fc.integer({ min: -30, max: 30 }),
    turnDegrees: fc.integer({ min: -30, max: 30 }),
    focalLength: fc.double({ min: 0.68, max: 0.95, noNaN: true }),
  });

  fc.assert(
    fc.property(poses, (pose) => {
      expect(getRelativeError(pose)).toBeLessThan(0.05);
    }),
    { seed: 1, numRuns: 300 },
  );
});
