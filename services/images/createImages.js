import { ImageFormat } from '@shopify/react-native-skia';
import { SaveFormat } from 'expo-image-manipulator';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { JPEG_QUALITY, MAX_IMAGE_BYTES } from '../../functions/shared/limits.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { scaleToLongSide } from '../../utils/image/scaleToLongSide.js';
import { readAndRemoveUri } from '../readAndRemoveUri';
import { rethrowStorageError } from '../rethrowStorageError';
import { flattenOntoWhite } from './flattenOntoWhite';
import { runWithImageContext } from './runWithImageContext';

/** The lower values serve only an image that exceeds MAX_IMAGE_BYTES at JPEG_QUALITY. */
const JPEG_QUALITIES = [JPEG_QUALITY, 0.6, 0.4];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const SKIA_FORMATS = { [SaveFormat.JPEG]: ImageFormat.JPEG, [SaveFormat.PNG]: ImageFormat.PNG };

async function encodeJpeg({ encode, width, height }) {
  for (const quality of JPEG_QUALITIES) {
    const bytes = await encode(SaveFormat.JPEG, quality);
    if (bytes.length <= MAX_IMAGE_BYTES) {
      return { bytes, width, height };
    }
  }
  throw new Error(`The JPEG exceeds MAX_IMAGE_BYTES=${MAX_IMAGE_BYTES} at every quality`);
}

async function encodePng({ encode, width, height }) {
  return { bytes: await encode(SaveFormat.PNG, 1), width, height };
}

function rethrowAsUnreadable(error) {
  if (error instanceof AppError) {
    throw error;
  }
  throw new AppError(ErrorCode.IMAGE_UNREADABLE, 'Cannot decode the image', { cause: error });
}

/** Results are upright, opaque, without EXIF data and never larger than the source. */
export function createImages({ files }) {
  // A decoded photo takes tens of megabytes, so only one is in memory at a time.
  const enqueue = createSerialQueue();

  async function isJpegFile(uri) {
    const reader = await files.createUriReader(uri);
    try {
      const header = await reader.read(0, JPEG_SIGNATURE.length);
      return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
    } finally {
      await reader.close();
    }
  }

  async function saveToBytes(image, format, quality) {
    const { uri } = await image.saveAsync({ format, compress: quality }).catch(rethrowStorageError);
    return readAndRemoveUri(files, uri);
  }

  /** The manipulator's JPEG encoder can turn transparent pixels black. */
  async function flattenToBytes(image, format, quality) {
    const pngBytes = await saveToBytes(image, SaveFormat.PNG, 1);
    return flattenOntoWhite(pngBytes, SKIA_FORMATS[format], Math.round(quality * 100));
  }

  /**
   * Decodes `uri` once and resolves to `convert(downscale)`. Each `downscale(maxLongSidePx)` reduces
   * the previous one's image and resolves to `{ width, height, encode(format, quality) }`.
   */
  function convertImage(uri, convert) {
    return enqueue(async () => {
      const encodeImage = (await isJpegFile(uri)) ? saveToBytes : flattenToBytes;
      return runWithImageContext(uri, async (context, renderImage) => {
        let latestImage = await renderImage();

        async function downscale(maxLongSidePx) {
          if (Math.max(latestImage.width, latestImage.height) > maxLongSidePx) {
            context.resize(scaleToLongSide(latestImage, maxLongSidePx));
            latestImage = await renderImage();
          }
          const image = latestImage;
          const encode = (format, quality) => encodeImage(image, format, quality);
          return { width: image.width, height: image.height, encode };
        }

        return convert(downscale);
      });
    }).catch(rethrowAsUnreadable);
  }

  function createJpeg(uri, { maxLongSidePx }) {
    return convertImage(uri, async (downscale) => encodeJpeg(await downscale(maxLongSidePx)));
  }

  function createJpegWithThumbnail(uri, { maxLongSidePx, thumbnailLongSidePx }) {
    return convertImage(uri, async (downscale) => {
      const photo = await encodeJpeg(await downscale(maxLongSidePx));
      const thumbnail = await encodeJpeg(await downscale(thumbnailLongSidePx));
      return { ...photo, thumbnailBytes: thumbnail.bytes };
    });
  }

  function createPng(uri, { maxLongSidePx }) {
    return convertImage(uri, async (downscale) => encodePng(await downscale(maxLongSidePx)));
  }

  return { createJpeg, createJpegWithThumbnail, createPng };
}
