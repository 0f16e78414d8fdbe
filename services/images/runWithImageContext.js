import { ImageManipulator } from 'expo-image-manipulator';

/**
 * Decodes `source` (a URI or a native image) upright and resolves to `task(context, renderImage)`.
 * `renderImage()` resolves to the image with the transforms added to `context` so far. Take sizes
 * from that image, because those that the camera and the picker report are unreliable.
 */
export async function runWithImageContext(source, task) {
  const context = ImageManipulator.manipulate(source);
  const images = [];
  async function renderImage() {
    const image = await context.renderAsync();
    images.push(image);
    return image;
  }

  try {
    return await task(context, renderImage);
  } finally {
    // Each holds a full bitmap. Android rejects a save whose image was released earlier.
    images.forEach((image) => image.release());
    context.release();
  }
}
