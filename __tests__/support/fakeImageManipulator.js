const { File, Paths } = require('expo-file-system');
const sharp = require('sharp');

/** The contexts and images that were not released. */
const liveObjects = new Set();
let savedFileCount = 0;

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => liveObjects.delete(sharedObject) };
  liveObjects.add(sharedObject);
  return sharedObject;
}

async function createImage(png) {
  const { width, height } = await sharp(png).metadata();

  async function saveAsync({ format, compress = 1 }) {
    if (!liveObjects.has(image)) {
      throw new Error('Cannot use shared object that was already released');
    }
    const jpegOptions = { quality: Math.round(compress * 100) };
    const bytes = format === 'png' ? png : await sharp(png).flatten().jpeg(jpegOptions).toBuffer();
    savedFileCount += 1;
    const file = new File(Paths.cache, 'ImageManipulator', `${savedFileCount}.${format}`);
    file.create({ intermediates: true });
    file.write(bytes);
    return { uri: file.uri, width, height };
  }

  const image = createSharedObject({ width, height, saveAsync });
  return image;
}

/** `source` is a file URI, or `{ bytes }` in place of a camera's picture reference. */
function manipulate(source) {
  const transforms = [(image) => image.autoOrient()];

  return createSharedObject({
    resize: (size) => transforms.push((image) => image.resize({ ...size, fit: 'fill' })),
    crop: ({ originX, originY, width, height }) =>
      transforms.push((image) => image.extract({ left: originX, top: originY, width, height })),
    async renderAsync() {
      let bytes = Buffer.from(source.bytes ?? new File(source).bytesSync());
      for (const transform of transforms) {
        bytes = await transform(sharp(bytes)).png().toBuffer();
      }
      return createImage(bytes);
    },
  });
}

/**
 * expo-image-manipulator as it behaves on a phone: loading applies the EXIF orientation, saving
 * drops metadata, resizing also enlarges, and Android's JPEG encoder turns transparency black.
 */
module.exports = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  liveObjects,
};
