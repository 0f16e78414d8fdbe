import fc from 'fast-check';
import { clampToImage } from '../../../utils/color/clampToImage';
import { createColorSample, sampleColor } from '../../../utils/color/colorSample';

function createPixels(size, getRgb) {
  const data = new Uint8Array(size * size * 4);
  for (let index = 0; index < size * size; index += 1) {
    data.set([...getRgb(index % size, Math.floor(index / size)), 255], index * 4);
  }
  return { data, width: size, height: size };
}

describe('createColorSample', () => {
  test('gives uppercase HEX, RGB and integer HSL', () => {
    expect(createColorSample('#d8432f')).toEqual({
      hex: '#D8432F',
      r: 216,
      g: 67,
      b: 47,
      h: 7,
      s: 68,
      l: 52,
    });
  });

  test('gives a hue that rounds to 360 as 0', () => {
    expect(createColorSample('#FF0001').h).toBe(0);
  });

  test('gives a fractional mean the same codes as its HEX value', () => {
    const channel = fc.double({ min: 0, max: 255, noNaN: true });

    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (mean) => {
        const sample = createColorSample(mean);
        expect(sample).toEqual(createColorSample(sample.hex));
      }),
      { seed: 1 },
    );
  });
});

describe('sampleColor', () => {
  test('weighs each of the 25 pixels equally', () => {
    const pixels = createPixels(9, (x, y) => (x === 2 && y === 6 ? [250, 125, 25] : [0, 0, 0]));

    expect(sampleColor(pixels, { x: 4, y: 4 })).toMatchObject({ r: 10, g: 5, b: 1 });
  });

  test('ignores the pixels outside the 5×5 area', () => {
    const isInArea = (x, y) => Math.abs(x - 4) <= 2 && Math.abs(y - 4) <= 2;
    const pixels = createPixels(9, (x, y) => (isInArea(x, y) ? [255, 0, 0] : [0, 0, 255]));

    expect(sampleColor(pixels, { x: 4, y: 4 }).hex).toBe('#FF0000');
  });

  test.each([
    [{ x: 0, y: 0 }, '#0A0A00'],
    [{ x: 8, y: 8 }, '#464600'],
  ])('averages only the pixels inside the image at the corner %j', (point, expectedHex) => {
    const pixels = createPixels(9, (x, y) => [10 * x, 10 * y, 0]);

    expect(sampleColor(pixels, point).hex).toBe(expectedHex);
  });

  test('reads an image of one pixel', () => {
    expect(
      sampleColor(
        createPixels(1, () => [1, 2, 3]),
        { x: 0, y: 0 },
      ).hex,
    ).toBe('#010203');
  });
});

test('clampToImage returns the nearest pixel for a point outside the image', () => {
  expect(clampToImage({ x: -3.5, y: 80 }, { width: 100, height: 80 })).toEqual({ x: 0, y: 79 });
});
