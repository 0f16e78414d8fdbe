// Grayscale morphology on a grid: `{ values: Uint8Array, width, height }`, row by row.

/** Replaces each value with the maximum of the square of `radius` cells around it. */
export function dilateGrid(grid, radius) {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(grid, radius), radius);
}

export function erodeGrid(grid, radius) {
  return invertGrid(dilateGrid(invertGrid(grid), radius));
}

/**
 * Raises every dark region that does not reach the border to the level that encloses it
 * (reconstruction by erosion). Each pass propagates from two sides, in raster order.
 */
export function fillHoles({ values, width, height }) {
  const filled = Uint8Array.from(values);
  for (let y = 1; y < height - 1; y++) {
    filled.fill(255, y * width + 1, (y + 1) * width - 1);
  }

  // Two round trips follow a shadow around two bends, which is enough for a hand.
  for (const step of [1, -1, 1, -1]) {
    const firstIndex = step > 0 ? width + 1 : values.length - width - 2;
    for (let index = firstIndex; index > width && index < values.length - width; index += step) {
      const level = Math.min(filled[index], filled[index - step], filled[index - step * width]);
      filled[index] = Math.max(level, values[index]);
    }
  }
  return { values: filled, width, height };
}

function invertGrid(grid) {
  return { ...grid, values: grid.values.map((value) => 255 - value) };
}

function dilateRowsAndTranspose({ values, width, height }, radius) {
  const dilated = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    for (let x = 0; x < width; x++) {
      const firstIndex = rowStart + (x > radius ? x - radius : 0);
      const lastIndex = rowStart + (x + radius < width ? x + radius : width - 1);
      let maximum = 0;
      for (let index = firstIndex; index <= lastIndex; index++) {
        if (values[index] > maximum) {
          maximum = values[index];
        }
      }
      dilated[x * height + y] = maximum;
    }
  }
  return { values: dilated, width: height, height: width };
}
