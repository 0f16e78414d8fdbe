export function hasColor(palette, hex) {
  return palette.colors.some((color) => color.hex === hex);
}

/** The actions on one palette's colors. A palette holds each HEX value once. */
export function createColorActions({ createId, updatePalette }) {
  function insertColor(paletteId, color, index) {
    return updatePalette(paletteId, (palette) => {
      const colors = [...palette.colors];
      if (!hasColor(palette, color.hex)) {
        colors.splice(index ?? colors.length, 0, color);
      }
      return { colors };
    });
  }

  function addColor(paletteId, { scanId, hex }) {
    return insertColor(paletteId, { id: createId(), scanId, hex });
  }

  /** Resolves to `{ undo }`, which puts the color back at its index. */
  async function removeColor(paletteId, color) {
    let colorIndex;
    await updatePalette(paletteId, ({ colors }) => {
      colorIndex = colors.findIndex(({ hex }) => hex === color.hex);
      return { colors: colors.filter(({ hex }) => hex !== color.hex) };
    });
    return { undo: () => insertColor(paletteId, color, colorIndex) };
  }

  return { addColor, removeColor };
}
