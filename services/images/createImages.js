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
import { renderImage } from './renderImage';

/** The lower values serve only an image that exceeds MAX_IMAGE_BYTES at JPEG_QUALITY. */
const JPEG_QUALITIES = [JPEG_QUALITY, 0.6, 0.4];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const SKIA_FORMATS = { [SaveFormat.JPEG]: ImageFormat.JPEG, [SaveFormat.PNG]: ImageFormat.PNG };

function addDownscale(context, { width, height }, maxLongSidePx) {
  if (Math.max(width, height) <= maxLongSidePx) {
    return false;
  }
  context.resize(scaleToLongSide({ width, height }, maxLongSidePx));
  return true;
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

  /** `createBytes(encode)` calls `encode(format, quality)` as often as it needs. */
  function convertImage(uri, maxLongSidePx, createBytes) {
    return enqueue(async () => {
      const encodeImage = (await isJpegFile(uri)) ? saveToBytes : flattenToBytes;
      return renderImage(uri, {
        addTransforms: (context, size) => addDownscale(context, size, maxLongSidePx),
        save: async (image) => ({
          bytes: await createBytes((format, quality) => encodeImage(image, format, quality)),
          width: image.width,
          height: image.height,
        }),
      });
    }).catch(rethrowAsUnreadable);
  }

  function createJpeg(uri, { maxLongSidePx }) {
    return convertImage(uri, maxLongSidePx, async (encode) => {
      for (const quality of JPEG_QUALITIES) {
        const bytes = await encode(SaveFormat.JPEG, quality);
        if (bytes.length <= MAX_IMAGE_BYTES) {
          return bytes;
        }
      }
      throw new Error(`The JPEG exceeds MAX_IMAGE_BYTES=${MAX_IMAGE_BYTES} at every quality`);
    });
  }

  function createPng(uri, { maxLongSidePx }) {
    return convertImage(uri, maxLongSidePx, (encode) => encode(SaveFormat.PNG, 1));
  }

  return { createJpeg, createPng };
}
