import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { resizeImage } from './resizeImage.js';
import { scaleToLongSide } from './scaleToLongSide.js';
import { decodeImage, runWithDisposal } from './skiaImage.js';

/** Returns `{ data, width, height }` with RGBA bytes, for `region` or the whole Skia `image`. */
export function readPixels(image, region) {
  const { x = 0, y = 0, width = image.width(), height = image.height() } = region ?? {};
  const data = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!data) {
    throw new Error(`Cannot read pixels at x=${x}, y=${y}, width=${width}, height=${height}`);
  }
  return { data, width, height };
}

/** Decodes JPEG or PNG `bytes` to RGBA pixels, scaled to `longSidePx` when that is given. */
export function decodePixels(bytes, { longSidePx } = {}) {
  return runWithDisposal((track) => {
    const image = track(decodeImage(bytes));
    if (longSidePx === undefined) {
      return readPixels(image);
    }
    const size = scaleToLongSide({ width: image.width(), height: image.height() }, longSidePx);
    return readPixels(track(resizeImage(image, size)));
  });
}
