/**
 * Reduces RGBA pixels to two luma grids of half the resolution. `darkest` keeps the ink of each
 * 2x2 block. `brightest` keeps the paper between lines of small text, and its chromaticity.
 */
export function poolPixels({ data, width: pixelWidth, height: pixelHeight }) {
  const width = Math.ceil(pixelWidth / 2);
  const height = Math.ceil(pixelHeight / 2);
  const minima = new Uint8Array(width * height).fill(255);
  const maxima = new Uint8Array(width * height);
  const redShares = new Float32Array(width * height);
  const blueShares = new Float32Array(width * height);

  for (let y = 0, offset = 0; y < pixelHeight; y++) {
    for (let x = 0; x < pixelWidth; x++, offset += 4) {
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      const luma = (77 * red + 150 * green + 29 * blue) >> 8;
      const index = (y >> 1) * width + (x >> 1);
      if (luma < minima[index]) {
        minima[index] = luma;
      }
      if (luma > maxima[index]) {
        maxima[index] = luma;
        redShares[index] = red / (red + green + blue);
        blueShares[index] = blue / (red + green + blue);
      }
    }
  }
  return {
    darkest: { values: minima, width, height },
    brightest: { values: maxima, redShares, blueShares, width, height },
  };
}
