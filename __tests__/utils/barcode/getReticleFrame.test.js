import { getReticleFrame } from '../../../utils/barcode/getReticleFrame';

const VIEW_SIZE = { width: 390, height: 844 };

test('surrounds the bounds of a code', () => {
  const bounds = { x: 100, y: 200, width: 120, height: 120 };
  expect(getReticleFrame(VIEW_SIZE, { bounds })).toEqual({
    x: 86,
    y: 186,
    width: 148,
    height: 148,
  });
});

test('leaves room for the brackets around a thin linear code', () => {
  const bounds = { x: 100, y: 200, width: 200, height: 2 };
  expect(getReticleFrame(VIEW_SIZE, { bounds }).height).toBe(84);
});

test('contracts for a code without bounds', () => {
  const openFrame = getReticleFrame(VIEW_SIZE, null);
  expect(getReticleFrame(VIEW_SIZE, { bounds: null }).width).toBeLessThan(openFrame.width);
});
