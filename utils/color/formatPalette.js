import { foldText } from '../search/foldText.js';

const DEFAULT_PROPERTY_PREFIX = 'color';

/** Only ASCII letters and digits remain, so no name can break out of the declaration. */
function createPropertyPrefix(paletteName) {
  const words = foldText(paletteName).match(/[a-z0-9]+/g);
  return words?.join('-') ?? DEFAULT_PROPERTY_PREFIX;
}

export function formatPaletteAsHex({ colors }) {
  return colors.map(({ hex }) => hex).join('\n');
}

export function formatPaletteAsCss({ name, colors }) {
  const prefix = createPropertyPrefix(name);
  const declarations = colors.map(({ hex }, index) => `  --${prefix}-${index + 1}: ${hex};`);
  return [':root {', ...declarations, '}'].join('\n');
}
