import { estimateIllumination } from './estimateIllumination.js';
import { getPercentile } from './getPercentile.js';
import { erodeGrid } from './morphology.js';
import { poolPixels } from './poolPixels.js';

const INK_RADIUS_CELLS = 2;
const BLANK_PAPER_PERCENTILE = 0.75;
const MIN_GRAIN_REFLECTANCE = 0.88;
const MIN_INK_CONTRAST = 0.2;

/**
 * `getLevels(ink)` takes the reflectance of the darkest ink nearby (0 is black, 1 is paper) and
 * returns the reflectances that become pure black and pure white there.
 */
const FILTERS = {
  // Faint pencil gains contrast; a picture, which has dark tones, keeps its range.
  gray: {
    strokeRadiusFraction: 0.012,
    printedAreaRatio: 0.88,
    getLevels: (ink) => ({ black: Math.min(0.55, 0.85 * ink), white: 0.95 }),
  },
  // The threshold lies between ink and paper (Bernsen, 1986); the narrow ramp antialiases glyphs.
  // Light fills count as paper, so that the text in a shaded table cell stays legible.
  bw: {
    strokeRadiusFraction: 0.007,
    printedAreaRatio: 0.6,
    getLevels(ink) {
      const contrast = Math.max(1 - ink, MIN_INK_CONTRAST);
      return { black: 1 - 0.7 * contrast, white: 1 - 0.3 * contrast };
    },
  },
};

/**
 * Returns RGBA pixels at half the resolution of the page's `pixels`. Red is the luma that `filter`
 * ('gray' or 'bw') maps to black at each point. Green, never 0, is the luma range from there to white.
 */
export function createLevelsMap(pixels, filter) {
  const { getLevels, ...illuminationOptions } = FILTERS[filter];
  const { brightest, darkest } = poolPixels(pixels);
  const illumination = estimateIllumination(brightest, illuminationOptions).values;
  const reflectances = illumination.map((paperLuma, index) =>
    Math.min(255, (255 * darkest.values[index]) / paperLuma),
  );
  const inks = erodeGrid({ ...darkest, values: reflectances }, INK_RADIUS_CELLS).values;
  // The illumination follows the brightest grains of rough paper; its darker grains are paper too.
  const grainReflectance = Math.max(
    MIN_GRAIN_REFLECTANCE,
    getPercentile(reflectances, BLANK_PAPER_PERCENTILE) / 255,
  );
  const levelsByInk = Array.from({ length: 256 }, (_value, ink) =>
    getLevels(ink / 255 / grainReflectance),
  );

  const data = new Uint8Array(4 * inks.length).fill(255);
  for (let index = 0; index < inks.length; index++) {
    const { black, white } = levelsByInk[inks[index]];
    const paperLuma = grainReflectance * illumination[index];
    data[4 * index] = black * paperLuma;
    data[4 * index + 1] = Math.max(1, Math.round((white - black) * paperLuma));
  }
  return { data, width: darkest.width, height: darkest.height };
}
