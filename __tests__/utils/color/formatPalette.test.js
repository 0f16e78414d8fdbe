import { formatPaletteAsCss, formatPaletteAsHex } from '../../../utils/color/formatPalette';

const colors = [{ hex: '#FF0000' }, { hex: '#14214D' }];

test('formatPaletteAsHex gives one value a line', () => {
  expect(formatPaletteAsHex({ colors })).toBe('#FF0000\n#14214D');
});

test.each([
  ['Warm kitchen', 'warm-kitchen'],
  ['Salón de otoño', 'salon-de-otono'],
  ['a: b; } */ </style>', 'a-b-style'],
  ['🎨 色', 'color'],
])('formatPaletteAsCss names the properties of "%s" after %s', (name, prefix) => {
  expect(formatPaletteAsCss({ name, colors })).toBe(
    `:root {\n  --${prefix}-1: #FF0000;\n  --${prefix}-2: #14214D;\n}`,
  );
});
