import { resources } from '../../../locales';
import { getColorName } from '../../../utils/color/getColorName';
import { NAMED_COLORS } from '../../../utils/color/namedColors';

const getNameKey = (hex) => getColorName(hex, (key) => key.replace('color.names.', ''));

test.each([
  ['#FE0102', 'red'],
  ['#D8432F', 'tomatoRed'],
  ['#7A7C7D', 'gray'],
  ['#0A0A0B', 'black'],
  ['#FCFCFC', 'white'],
  ['#14214D', 'navy'],
  ['#8B5A2B', 'brown'],
])('names %s %s', (hex, expectedKey) => {
  expect(getNameKey(hex)).toBe(expectedKey);
});

test('each named color is nearest to itself', () => {
  expect(Object.values(NAMED_COLORS).map(getNameKey)).toEqual(Object.keys(NAMED_COLORS));
});

test.each(['en', 'es'])('each named color has a distinct name in %s', (language) => {
  const { names } = resources[language].translation.color;
  const keys = Object.keys(NAMED_COLORS);

  const distinctNames = new Set(keys.map((key) => names[key]).filter(Boolean));

  expect(distinctNames.size).toBe(keys.length);
});
