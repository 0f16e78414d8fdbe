import sharp from 'sharp';

const GAP_PX = 16;
const BACKGROUND_COLOR = '#8A93A3';

/** Joins `rows` of `{ png, width, height }` into one PNG at `outputPath`. */
export async function writeContactSheet(rows, outputPath) {
  const layers = [];
  let sheetWidth = 0;
  let top = GAP_PX;

  for (const row of rows) {
    let left = GAP_PX;
    for (const { png, width } of row) {
      layers.push({ input: png, left, top });
      left += width + GAP_PX;
    }
    sheetWidth = Math.max(sheetWidth, left);
    top += Math.max(...row.map(({ height }) => height)) + GAP_PX;
  }

  const create = { width: sheetWidth, height: top, channels: 3, background: BACKGROUND_COLOR };
  await sharp({ create }).composite(layers).toFile(outputPath);
}
