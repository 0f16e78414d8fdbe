import sharp from 'sharp';
import {
  CAPTURE_TIMEOUT_MS,
  createCameraCapture,
  RECONFIGURATION_DELAY_MS,
} from '../../../services/camera/createCameraCapture';
import { createFiles } from '../../../services/createFiles';

jest.mock('expo-image-manipulator', () => require('../../support/fakeImageManipulator'));

const PHOTO = { uri: 'file:///cache/Camera/photo.jpg' };

function createCapture(takePictureAsync) {
  return createCameraCapture({ files: createFiles(), getCameraView: () => ({ takePictureAsync }) });
}

/** A blue portrait picture with a red center, which reports the size of the sideways sensor. */
async function createPictureRef() {
  const bytes = await sharp({ create: { width: 6, height: 6, channels: 3, background: 'red' } })
    .extend({ left: 21, right: 21, top: 29, bottom: 29, background: 'blue' })
    .png()
    .toBuffer();
  return { bytes, width: 64, height: 48, release: jest.fn() };
}

afterEach(() => jest.useRealTimers());

test('field report 21: a photo is taken without the options that leave it unrotated', async () => {
  const takePictureAsync = jest.fn().mockResolvedValue(PHOTO);

  await createCapture(takePictureAsync).capturePhoto();

  expect(takePictureAsync).toHaveBeenCalledWith({ quality: expect.any(Number) });
});

test('serializes captures, because iOS rejects overlapping ones', async () => {
  let isCapturing = false;
  const capture = createCapture(async () => {
    if (isCapturing) {
      throw new Error('Camera is not ready yet');
    }
    isCapturing = true;
    await Promise.resolve();
    isCapturing = false;
    return PHOTO;
  });

  const uris = await Promise.all([capture.capturePhoto(), capture.capturePhoto()]);

  expect(uris).toEqual([PHOTO.uri, PHOTO.uri]);
});

test.each([
  [RECONFIGURATION_DELAY_MS - 1, 0],
  [RECONFIGURATION_DELAY_MS, 1],
])('%i ms after delayCaptures, the capture count is %i', async (elapsedMs, expectedCount) => {
  jest.useFakeTimers();
  const takePictureAsync = jest.fn().mockResolvedValue(PHOTO);
  const capture = createCapture(takePictureAsync);
  capture.delayCaptures();

  capture.capturePhoto();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(takePictureAsync).toHaveBeenCalledTimes(expectedCount);
});

test('rejects with CAPTURE_FAILED when an Android capture never settles', async () => {
  jest.useFakeTimers();
  const results = Promise.allSettled([createCapture(() => new Promise(() => {})).capturePhoto()]);

  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

  expect(await results).toMatchObject([{ reason: { code: 'CAPTURE_FAILED' } }]);
});

test('rejects with CAPTURE_FAILED after the view was unmounted', async () => {
  const capture = createCameraCapture({ files: createFiles(), getCameraView: () => null });

  await expect(capture.capturePhoto()).rejects.toMatchObject({ code: 'CAPTURE_FAILED' });
});

test('captureCenterPng crops the center of the decoded picture', async () => {
  const bytes = await createCapture(createPictureRef).captureCenterPng(5);

  const pixels = await sharp(Buffer.from(bytes)).removeAlpha().raw().toBuffer();
  expect([...pixels]).toEqual(Array(25).fill([255, 0, 0]).flat());
});

test('captureCenterPng is silent and writes no photo', async () => {
  const takePictureAsync = jest.fn(createPictureRef);

  await createCapture(takePictureAsync).captureCenterPng(5);

  expect(takePictureAsync).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
});

test('captureCenterPng releases the picture', async () => {
  const pictureRef = await createPictureRef();

  await createCapture(async () => pictureRef).captureCenterPng(5);

  expect(pictureRef.release).toHaveBeenCalledTimes(1);
});
