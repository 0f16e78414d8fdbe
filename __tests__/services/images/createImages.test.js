import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '../../../functions/shared/limits.js';
import { createFiles } from '../../../services/createFiles';
import { createImages } from '../../../services/images/createImages';
import { liveObjects } from '../../support/fakeImageManipulator';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => require('../../support/fakeImageManipulator'));

const files = createFiles();
const images = createImages({ files });
const OPTIONS = { maxLongSidePx: 100 };
const ROTATE_90_CLOCKWISE = 6;

function createImage({ width = 40, height = 20, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function writeSource(image) {
  return files.writeCacheFile('source', await image.toBuffer());
}

async function readFirstPixel(bytes) {
  const pixels = await sharp(Buffer.from(bytes)).removeAlpha().raw().toBuffer();
  return [...pixels.subarray(0, 3)];
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.clearCache();
});

test('field report 21: a photo with an EXIF rotation becomes upright', async () => {
  const uri = await writeSource(
    createImage({ width: 400, height: 200 })
      .withMetadata({ orientation: ROTATE_90_CLOCKWISE })
      .jpeg(),
  );

  const { bytes } = await images.createJpeg(uri, OPTIONS);

  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({ width: 50, height: 100 });
});

test('drops the GPS position of a photo that needs no downscaling', async () => {
  const uri = await writeSource(
    createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg(),
  );

  const { bytes } = await images.createJpeg(uri, OPTIONS);

  expect((await sharp(Buffer.from(bytes)).metadata()).exif).toBeUndefined();
});

test.each([
  ['downscales a landscape image', { width: 400, height: 300 }, { width: 100, height: 75 }],
  ['downscales a portrait image', { width: 300, height: 400 }, { width: 75, height: 100 }],
  ['keeps one row of a very thin image', { width: 900, height: 1 }, { width: 100, height: 1 }],
  ['never enlarges', { width: 40, height: 20 }, { width: 40, height: 20 }],
])('%s', async (_name, sourceSize, expectedSize) => {
  const uri = await writeSource(createImage(sourceSize).jpeg());

  expect(await images.createJpeg(uri, OPTIONS)).toMatchObject(expectedSize);
});

test.each([
  ['createJpeg', 'png'],
  ['createJpeg', 'webp'],
  ['createPng', 'png'],
])('%s puts a transparent %s onto white', async (methodName, format) => {
  const uri = await writeSource(createImage({ background: '#00000000' }).toFormat(format));

  const { bytes } = await images[methodName](uri, OPTIONS);

  expect(await readFirstPixel(bytes)).toEqual([255, 255, 255]);
});

test('createJpeg encodes a PNG as JPEG', async () => {
  const { bytes } = await images.createJpeg(await writeSource(createImage().png()), OPTIONS);

  expect((await sharp(Buffer.from(bytes)).metadata()).format).toBe('jpeg');
});

describe('createJpegWithThumbnail', () => {
  const thumbnailOptions = { ...OPTIONS, thumbnailLongSidePx: 10 };

  test('encodes the photo and the thumbnail at their own sizes', async () => {
    const uri = await writeSource(createImage({ width: 400, height: 200 }).jpeg());

    const { bytes, thumbnailBytes } = await images.createJpegWithThumbnail(uri, thumbnailOptions);

    const metadata = await Promise.all(
      [bytes, thumbnailBytes].map((jpegBytes) => sharp(Buffer.from(jpegBytes)).metadata()),
    );
    expect(metadata).toMatchObject([
      { width: 100, height: 50 },
      { width: 10, height: 5 },
    ]);
  });

  test('puts the thumbnail of a transparent image onto white', async () => {
    const uri = await writeSource(createImage({ background: '#00000000' }).png());

    const { thumbnailBytes } = await images.createJpegWithThumbnail(uri, thumbnailOptions);

    expect(await readFirstPixel(thumbnailBytes)).toEqual([255, 255, 255]);
  });

  test('decodes the source once', async () => {
    const uri = await writeSource(createImage().jpeg());
    jest.spyOn(ImageManipulator, 'manipulate');

    await images.createJpegWithThumbnail(uri, thumbnailOptions);

    expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
  });
});

test('createPng keeps exact colors', async () => {
  const uri = await writeSource(createImage({ background: '#D8432F' }).png());

  const { bytes } = await images.createPng(uri, OPTIONS);

  expect(await readFirstPixel(bytes)).toEqual([0xd8, 0x43, 0x2f]);
});

test('encodes again when a JPEG exceeds the size limit', async () => {
  const uri = await writeSource(createImage().jpeg());
  jest.spyOn(files, 'readUri').mockResolvedValueOnce(new Uint8Array(MAX_IMAGE_BYTES + 1));

  const { bytes } = await images.createJpeg(uri, OPTIONS);

  expect(bytes.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
});

test.each([
  ['text', new TextEncoder().encode('This is no image.')],
  ['nothing', new Uint8Array()],
])('rejects a file that holds %s with IMAGE_UNREADABLE', async (_name, bytes) => {
  const uri = await files.writeCacheFile('photo.jpg', bytes);

  await expect(images.createJpeg(uri, OPTIONS)).rejects.toMatchObject({ code: 'IMAGE_UNREADABLE' });
});

test('releases every bitmap', async () => {
  await images.createJpeg(await writeSource(createImage({ width: 400 }).jpeg()), OPTIONS);

  expect(liveObjects.size).toBe(0);
});

test("removes the manipulator's file", async () => {
  await images.createJpeg(await writeSource(createImage().jpeg()), OPTIONS);

  expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
});

test('decodes one image at a time', async () => {
  const uri = await writeSource(createImage().jpeg());
  const { manipulate } = ImageManipulator;
  const liveCounts = [];
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((source) => {
    liveCounts.push(liveObjects.size);
    return manipulate(source);
  });

  await Promise.all([images.createJpeg(uri, OPTIONS), images.createPng(uri, OPTIONS)]);

  expect(liveCounts).toEqual([0, 0]);
});
