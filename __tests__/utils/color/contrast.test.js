import fc from 'fast-check';
import { createColorSample } from '../../../utils/color/colorSample';
import { BLACK, getContrast, getTextColor, WHITE } from '../../../utils/color/contrast';

test.each([
  [BLACK, 21, 'aaa'],
  ['#595959', 7, 'aaa'],
  ['#767676', 4.54, 'aa'],
  ['#777777', 4.47, 'largeText'],
  ['#949494', 3.03, 'largeText'],
  ['#959595', 2.99, 'fail'],
  [WHITE, 1, 'fail'],
])('%s against white has the ratio %d and the level %s', (hex, ratio, level) => {
  expect(getContrast(hex, WHITE)).toEqual({ ratio, level });
});

test('getTextColor meets WCAG AA on every color', () => {
  const channel = fc.nat(255);

  fc.assert(
    fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
      const { hex } = createColorSample(rgb);
      expect(getContrast(hex, getTextColor(hex)).ratio).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1 },
  );
});
