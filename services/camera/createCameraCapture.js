import { SaveFormat } from 'expo-image-manipulator';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout.js';
import { runWithImageContext } from '../images/runWithImageContext';
import { readAndRemoveUri } from '../readAndRemoveUri';
import { rethrowStorageError } from '../rethrowStorageError';

/** An Android capture can stay pending forever. */
export const CAPTURE_TIMEOUT_MS = 10_000;
/** iOS sends no event when a new `pictureSize` has been applied, so this is an estimate. */
export const RECONFIGURATION_DELAY_MS = 600;
/** The photo is encoded again before it is stored. */
const PHOTO_QUALITY = 0.92;

function getCenterSquare({ width, height }, sizePx) {
  return {
    originX: Math.floor((width - sizePx) / 2),
    originY: Math.floor((height - sizePx) / 2),
    width: sizePx,
    height: sizePx,
  };
}

function rethrowAsCaptureFailure(error) {
  if (error instanceof AppError) {
    throw error;
  }
  throw new AppError(ErrorCode.CAPTURE_FAILED, 'The camera capture failed', { cause: error });
}

/** The methods of the Camera's ref. `getCameraView()` returns null once the view is unmounted. */
export function createCameraCapture({ files, getCameraView }) {
  // iOS rejects a capture while another one is running.
  const enqueue = createSerialQueue();

  function runCapture(capture) {
    return enqueue(() =>
      rejectAfterTimeout(capture(), CAPTURE_TIMEOUT_MS, ErrorCode.CAPTURE_FAILED),
    )
      .catch(rethrowStorageError)
      .catch(rethrowAsCaptureFailure);
  }

  // `exif` and `skipProcessing` stay unset: Android leaves the pixels unrotated with either.
  function capturePhoto() {
    return runCapture(async () => {
      const photo = await getCameraView().takePictureAsync({ quality: PHOTO_QUALITY });
      return photo.uri;
    });
  }

  function captureCenterPng(sizePx) {
    return runCapture(async () => {
      const options = { pictureRef: true, shutterSound: false };
      const picture = await getCameraView().takePictureAsync(options);
      try {
        const { uri } = await runWithImageContext(picture, async (context, renderImage) => {
          context.crop(getCenterSquare(await renderImage(), sizePx));
          const croppedImage = await renderImage();
          return croppedImage.saveAsync({ format: SaveFormat.PNG });
        });
        return await readAndRemoveUri(files, uri);
      } finally {
        picture.release();
      }
    });
  }

  /** Both systems rebuild the session for a new `pictureSize`, and fail a capture meanwhile. */
  function delayCaptures() {
    enqueue(() => new Promise((resolve) => setTimeout(resolve, RECONFIGURATION_DELAY_MS)));
  }

  return { capturePhoto, captureCenterPng, delayCaptures };
}
