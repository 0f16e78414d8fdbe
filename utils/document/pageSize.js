import { MAX_IMAGE_LONG_SIDE_PX } from '../../functions/shared/limits.js';
import { scaleToLongSide } from '../image/scaleToLongSide.js';
import { estimateAspectRatio } from './estimateAspectRatio.js';
import { getSideLengths, rotateCorners } from './quadrilateral.js';

const A4 = { shortSidePt: 595.28, longSidePt: 841.89 };
const LETTER = { shortSidePt: 612, longSidePt: 792 };
const PAPER_ASPECT_TOLERANCE = 0.03;
/** The smallest page side that the PDF specification allows. */
const MIN_PAPER_SIDE_PT = 3;
/** Small pages are enlarged to this, so that thresholded glyphs keep smooth outlines. */
const MIN_RENDER_LONG_SIDE_PX = 1400;

/** Returns A4 or Letter when `page` has nearly that shape, else its own shape fitted into A4. */
export function getPaperSize(page) {
  const corners = rotateCorners(page.corners, page.rotation);
  const aspectRatio = estimateAspectRatio({ ...page, corners });
  const { shortSidePt, longSidePt } = selectPaper(Math.max(aspectRatio, 1 / aspectRatio));
  return aspectRatio > 1
    ? { widthPt: longSidePt, heightPt: shortSidePt }
    : { widthPt: shortSidePt, heightPt: longSidePt };
}

/** Returns the pixel size of the corrected `page`, which keeps the photo's detail. */
export function getRenderSize(page, maxLongSidePx = MAX_IMAGE_LONG_SIDE_PX) {
  const { widthPt, heightPt } = getPaperSize(page);
  const detailPx = Math.max(...getSideLengths(page.corners), MIN_RENDER_LONG_SIDE_PX);
  return scaleToLongSide({ width: widthPt, height: heightPt }, Math.min(detailPx, maxLongSidePx));
}

function selectPaper(longToShortRatio) {
  const standardPaper = [A4, LETTER].find(
    ({ shortSidePt, longSidePt }) =>
      Math.abs((longToShortRatio * shortSidePt) / longSidePt - 1) <= PAPER_ASPECT_TOLERANCE,
  );
  if (standardPaper) {
    return standardPaper;
  }
  const longSidePt = Math.min(A4.longSidePt, A4.shortSidePt * longToShortRatio);
  return { shortSidePt: Math.max(MIN_PAPER_SIDE_PT, longSidePt / longToShortRatio), longSidePt };
}
