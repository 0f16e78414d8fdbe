import { colord } from './colord.js';

export const SAMPLE_SIZE_PX = 5;
const SAMPLE_RADIUS_PX = (SAMPLE_SIZE_PX - 1) / 2;
const BYTES_PER_PIXEL = 4;

/** Returns `{ hex, r, g, b, h, s, l }`, all numbers integers, for a HEX string or `{ r, g, b }`. */
export function createColorSample(input) {
  const roundedColor = colord(colord(input).toHex());
  const { r, g, b } = roundedColor.toRgb();
  const { h, s, l } = roundedColor.toHsl();
  // A hue just below 360 rounds up to it.
  return { hex: roundedColor.toHex().toUpperCase(), r, g, b, h: h % 360, s, l };
}

export function getCenterPixel({ width, height }) {
  return { x: Math.floor(width / 2), y: Math.floor(height / 2) };
}

/** The mean of the 5×5 opaque RGBA pixels around `point`, without those outside the image. */
export function sampleColor({ data, width, height }, point) {
  const left = Math.max(0, point.x - SAMPLE_RADIUS_PX);
  const right = Math.min(width - 1, point.x + SAMPLE_RADIUS_PX);
  const top = Math.max(0, point.y - SAMPLE_RADIUS_PX);
  const bottom = Math.min(height - 1, point.y + SAMPLE_RADIUS_PX);

  const sum = { r: 0, g: 0, b: 0 };
  for (let y = top; y <= bottom; y += 1) {
    for (let x = left; x <= right; x += 1) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      sum.r += data[offset];
      sum.g += data[offset + 1];
      sum.b += data[offset + 2];
    }
  }
  const pixelCount = (right - left + 1) * (bottom - top + 1);
  return createColorSample({ r: sum.r / pixelCount, g: sum.g / pixelCount, b: sum.b / pixelCount });
}

/** Returns `{ notation, code }` for HEX, RGB and HSL, each code in CSS syntax. */
export function listColorCodes({ hex, r, g, b, h, s, l }) {
  return [
    { notation: 'HEX', code: hex },
    { notation: 'RGB', code: `rgb(${r}, ${g}, ${b})` },
    { notation: 'HSL', code: `hsl(${h}, ${s}%, ${l}%)` },
  ];
}
