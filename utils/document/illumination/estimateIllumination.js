import { getPercentile } from './getPercentile.js';
import { inpaintGrid } from './inpaintGrid.js';
import { dilateGrid, erodeGrid, fillHoles } from './morphology.js';

const PAPER_PERCENTILE = 0.99;
/** No shadow is darker than this fraction of the lit paper. */
const MIN_SHADOW_RATIO = 0.28;
/** A shadow tints paper by less than this, in red and blue chromaticity combined. */
const MAX_TINT = 0.16;

/**
 * Returns the luma that blank paper would have in each cell of `brightest`, a grid from
 * poolPixels. Dividing the page by it removes shadows.
 *
 * A morphological closing removes the text. What stays dark is shadow or printed area. A shadow
 * enters from outside the page and keeps the paper's hue; the rest is interpolated over.
 *
 * `strokeRadiusFraction` is half the thickest stroke of text, as a fraction of the long side. An
 * enclosed region is printed when it is darker than `printedAreaRatio` of its surroundings.
 */
export function estimateIllumination(brightest, { strokeRadiusFraction, printedAreaRatio }) {
  const radius = Math.ceil(strokeRadiusFraction * Math.max(brightest.width, brightest.height));
  // The extra cell of erosion undoes the pooling, which would outline each shadow in gray.
  const background = erodeGrid(dilateGrid(brightest, radius), radius + 1);
  const enclosing = fillHoles(background);
  const paper = measurePaper(brightest);

  const printMask = background.values.map((luma, index) => {
    const tint =
      Math.abs(brightest.redShares[index] - paper.redShare) +
      Math.abs(brightest.blueShares[index] - paper.blueShare);
    const isPaper =
      luma >= MIN_SHADOW_RATIO * paper.luma &&
      luma >= printedAreaRatio * enclosing.values[index] &&
      tint <= MAX_TINT;
    return isPaper ? 0 : 1;
  });
  // Dilating widens the printed regions over their blurred outlines.
  const isUnknown = dilateGrid({ ...background, values: printMask }, radius).values;
  const knownValues = background.values.map((luma, index) => (isUnknown[index] ? 0 : luma));
  // Light print on a dark page has no blank paper to measure, so its lighting counts as even.
  const hasPaper = knownValues.some((luma) => luma > 0);
  return inpaintGrid({
    ...background,
    values: hasPaper ? knownValues : knownValues.fill(paper.luma),
  });
}

/** Returns the luma and the mean chromaticity of the brightest cells. */
function measurePaper({ values, redShares, blueShares }) {
  const luma = getPercentile(values, PAPER_PERCENTILE);
  let cellCount = 0;
  let redSum = 0;
  let blueSum = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] >= luma) {
      cellCount++;
      redSum += redShares[index];
      blueSum += blueShares[index];
    }
  }
  return { luma, redShare: redSum / cellCount, blueShare: blueSum / cellCount };
}
