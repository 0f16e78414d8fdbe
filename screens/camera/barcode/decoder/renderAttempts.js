/* eslint-disable no-restricted-globals -- runs in the WebView */

/** Larger images are reduced for the retries, smaller ones enlarged. */
const MAX_ENLARGED_SIDE_PX = 2048;
const ENLARGEMENT_SCALE = 2;
/** Drawing at this scale and back blurs by about one module of a small code. */
const BLUR_SCALE = 0.2;
const SHARPEN_AMOUNT = 4;

function drawScaled(source, width, height) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
}

function readPixels(canvas) {
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
}

/** Unsharp mask: amplifies the difference from a blurred copy, which separates out-of-focus bars. */
function readSharpenedPixels(canvas) {
  const { width, height } = canvas;
  const reducedCanvas = drawScaled(canvas, width * BLUR_SCALE, height * BLUR_SCALE);
  const blurredData = readPixels(drawScaled(reducedCanvas, width, height)).data;
  const pixels = readPixels(canvas);
  const { data } = pixels;
  for (let index = 0; index < data.length; index += 1) {
    data[index] += SHARPEN_AMOUNT * (data[index] - blurredData[index]);
  }
  return pixels;
}

/** Lazily yields `{ pixels, readerOptions }` for each decoding attempt, the original first. */
export function* renderAttempts(image) {
  const { naturalWidth: width, naturalHeight: height } = image;
  yield { pixels: readPixels(drawScaled(image, width, height)) };

  const canEnlarge = Math.max(width, height) * ENLARGEMENT_SCALE <= MAX_ENLARGED_SIDE_PX;
  const scale = canEnlarge ? ENLARGEMENT_SCALE : 1 / ENLARGEMENT_SCALE;
  const scaledCanvas = drawScaled(image, width * scale, height * scale);
  yield { pixels: readPixels(scaledCanvas), readerOptions: { tryDenoise: true } };
  yield { pixels: readSharpenedPixels(scaledCanvas) };
}
