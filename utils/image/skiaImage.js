import { Skia } from '@shopify/react-native-skia';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../AppError.js';

/**
 * Returns `callback(track)`, then disposes every Skia object passed to `track`. Pixel memory is
 * outside the JavaScript heap, so the garbage collector frees it too late. `callback` is synchronous.
 */
export function runWithDisposal(callback) {
  const skiaObjects = [];
  try {
    return callback((skiaObject) => {
      skiaObjects.push(skiaObject);
      return skiaObject;
    });
  } finally {
    skiaObjects.reverse().forEach((skiaObject) => skiaObject.dispose());
  }
}

/** Decodes JPEG or PNG `bytes`. The caller disposes the image. */
export function decodeImage(bytes) {
  // The native Data.fromBytes reads the whole ArrayBuffer, ignoring a view's offset and length.
  const isView = bytes.byteLength !== bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isView ? new Uint8Array(bytes) : bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new AppError(ErrorCode.IMAGE_UNREADABLE, `Cannot decode byteCount=${bytes.length}`);
  }
  return image;
}

/** Returns what `draw(canvas)` paints on a white CPU surface. The caller disposes the image. */
export function drawToImage({ width, height }, draw) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface with width=${width}, height=${height}`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
