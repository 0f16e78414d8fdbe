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
  const filled = values.slice();
  for (let y = 1; y < height - 1; y++) {
    filled.fill(255, y * width + 1, (y + 1) * width - 1);
  }

  // Two round trips follow a shadow around two bends, which is enough for a hand.
  const lastRowStart = values.length - width;
  for (const step of [1, -1, 1, -1]) {
    const firstIndex = step > 0 ? width + 1 : lastRowStart - 2;
    for (let index = firstIndex; index > width && index < lastRowStart; index += step) {
      if (filled[index] > values[index]) {
        const level = Math.min(filled[index], filled[index - step], filled[index - step * width]);
        filled[index] = level > values[index] ? level : values[index];
      }
    }
  }
  return { values: filled, width, height };
}

function invertGrid(grid) {
  return { ...grid, values: grid.values.map((value) => 255 - value) };
}

/** Slides a window along each row, and searches it again only when its maximum drops out. */
function dilateRowsAndTranspose({ values, width, height }, radius) {
  const dilated = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    let maximum = 0;
    let maximumIndex = rowStart;
    let nextIndex = rowStart;
    for (let center = rowStart, dilatedIndex = y; center < rowEnd; center++) {
      if (maximumIndex < center - radius) {
        maximum = 0;
        nextIndex = center - radius;
      }
      const windowEnd = center + radius < rowEnd ? center + radius + 1 : rowEnd;
      for (; nextIndex < windowEnd; nextIndex++) {
        const value = values[nextIndex];
        if (value >= maximum) {
          maximum = value;
          maximumIndex = nextIndex;
        }
      }
      dilated[dilatedIndex] = maximum;
      dilatedIndex += height;
    }
  }
  return { values: dilated, width: height, height: width };
}
