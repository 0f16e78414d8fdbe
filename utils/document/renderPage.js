import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { JPEG_QUALITY } from '../../functions/shared/limits.js';
import { readPixels } from '../image/readPixels.js';
import { resizeImage } from '../image/resizeImage.js';
import { scaleToLongSide } from '../image/scaleToLongSide.js';
import { decodeImage, drawToImage, runWithDisposal } from '../image/skiaImage.js';
import { createLevelsMap } from './illumination/createLevelsMap.js';
import { createLevelsShader, createWarpShader } from './pageShaders.js';
import { getRenderSize } from './pageSize.js';

const PAGE_THUMBNAIL_LONG_SIDE_PX = 480;
/** The lighting is measured in JavaScript, at this size; only Skia touches the full-size page. */
const ANALYSIS_LONG_SIDE_PX = 512;

/**
 * Applies the corners, rotation and filter of `page` to `photoBytes`, which can be the photo or a
 * smaller copy of it. Returns `{ jpegBytes, thumbnailBytes }` and keeps no decoded pixels.
 */
export function renderPage(photoBytes, page) {
  return runWithDisposal((track) => {
    const size = getRenderSize(page);
    const image = drawPage({ photoBytes, page, size }, track);
    const thumbnail = track(resizeImage(image, scaleToLongSide(size, PAGE_THUMBNAIL_LONG_SIDE_PX)));
    return { jpegBytes: encodeJpeg(image), thumbnailBytes: encodeJpeg(thumbnail) };
  });
}

/** Returns the JPEG bytes of renderPage's result at `longSidePx` or less. */
export function renderPagePreview(photoBytes, page, longSidePx) {
  return runWithDisposal((track) =>
    encodeJpeg(drawPage({ photoBytes, page, size: getRenderSize(page, longSidePx) }, track)),
  );
}

function drawPage({ photoBytes, page, size }, track) {
  const photo = track(decodeImage(photoBytes));
  const pageShader = createWarpShader({ photo, page, size }, track);
  if (page.filter === 'original') {
    return drawShader(pageShader, size, track);
  }

  const analysisLongSidePx = Math.min(ANALYSIS_LONG_SIDE_PX, Math.max(size.width, size.height));
  const analysisSize = scaleToLongSide(size, analysisLongSidePx);
  const analysisShader = createWarpShader({ photo, page, size: analysisSize }, track);
  const analysisPixels = readPixels(drawShader(analysisShader, analysisSize, track));
  const levelsMap = createLevelsMap(analysisPixels, page.filter);
  return drawShader(createLevelsShader({ pageShader, levelsMap, size }, track), size, track);
}

function drawShader(shader, size, track) {
  const paint = track(Skia.Paint());
  paint.setShader(shader);
  return track(drawToImage(size, (canvas) => canvas.drawPaint(paint)));
}

function encodeJpeg(image) {
  return image.encodeToBytes(ImageFormat.JPEG, 100 * JPEG_QUALITY);
}
