/**
 * Returns `grid` with every 0, which marks an unknown value, interpolated from the known values
 * around it. Unknown cells take their value from the same grid at half the resolution.
 */
export function inpaintGrid(grid) {
  const { values, width, height } = grid;
  if (!values.includes(0) || values.length === 1) {
    return grid;
  }
  const coarseGrid = inpaintGrid(halveGrid(grid));
  const inpainted = values.map(
    (value, index) =>
      value || sampleGrid(coarseGrid, (index % width) / 2, Math.floor(index / width) / 2),
  );
  return { values: inpainted, width, height };
}

/** Averages the known values of each 2x2 block. */
function halveGrid(grid) {
  const width = Math.ceil(grid.width / 2);
  const height = Math.ceil(grid.height / 2);
  const sums = new Uint16Array(width * height);
  const counts = new Uint8Array(width * height);
  for (let y = 0; y < grid.height; y++) {
    for (let x = 0; x < grid.width; x++) {
      const value = grid.values[y * grid.width + x];
      const blockIndex = (y >> 1) * width + (x >> 1);
      sums[blockIndex] += value;
      counts[blockIndex] += value > 0 ? 1 : 0;
    }
  }
  const values = counts.map((count, index) => (count > 0 ? Math.round(sums[index] / count) : 0));
  return { values, width, height };
}

/** Bilinear interpolation. */
function sampleGrid({ values, width, height }, x, y) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const right = Math.min(left + 1, width - 1);
  const bottom = Math.min(top + 1, height - 1);
  const upper = mixValues(values[top * width + left], values[top * width + right], x - left);
  const lower = mixValues(values[bottom * width + left], values[bottom * width + right], x - left);
  return Math.round(mixValues(upper, lower, y - top));
}

function mixValues(from, to, fraction) {
  return from + (to - from) * fraction;
}
