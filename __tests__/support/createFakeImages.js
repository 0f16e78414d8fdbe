import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { JPEG_QUALITY } from '../../functions/shared/limits.js';
import { AppError } from '../../utils/AppError.js';

function encodeDrawing({ width, height, format }, draw) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  const bytes = surface.makeImageSnapshot().encodeToBytes(format, JPEG_QUALITY * 100);
  surface.dispose();
  return new Uint8Array(bytes);
}

/** A real PNG of one color. */
export function createSolidPng({ color = 'white', width = 64, height = 48 } = {}) {
  return encodeDrawing({ width, height, format: ImageFormat.PNG }, (canvas) =>
    canvas.clear(Skia.Color(color)),
  );
}

/** The images service on real Skia pixels. */
export function createFakeImages(files) {
  async function convertImage(uri, { maxLongSidePx }, format) {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(files.getBytes(uri)));
    if (!image) {
      throw new AppError(ErrorCode.IMAGE_UNREADABLE, `No image at uri=${uri}`);
    }
    const scale = Math.min(1, maxLongSidePx / Math.max(image.width(), image.height()));
    const width = Math.round(image.width() * scale);
    const height = Math.round(image.height() * scale);
    const bytes = encodeDrawing({ width, height, format }, (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.scale(scale, scale);
      canvas.drawImage(image, 0, 0);
    });
    image.dispose();
    return { bytes, width, height };
  }

  async function createJpegWithThumbnail(uri, { maxLongSidePx, thumbnailLongSidePx }) {
    const photo = await convertImage(uri, { maxLongSidePx }, ImageFormat.JPEG);
    const thumbnail = await convertImage(
      uri,
      { maxLongSidePx: thumbnailLongSidePx },
      ImageFormat.JPEG,
    );
    return { ...photo, thumbnailBytes: thumbnail.bytes };
  }

  return {
    createJpeg: (uri, options) => convertImage(uri, options, ImageFormat.JPEG),
    createJpegWithThumbnail,
    createPng: (uri, options) => convertImage(uri, options, ImageFormat.PNG),
  };
}
