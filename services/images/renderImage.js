import { ImageManipulator } from 'expo-image-manipulator';

/**
 * Decodes `source` (a URI or a native image) upright and returns what `save(image)` resolves to.
 * `addTransforms(context, { width, height })` receives the decoded size, because the sizes that the
 * camera and the picker report are unreliable. It returns whether it added a transform.
 */
export async function renderImage(source, { addTransforms, save }) {
  const context = ImageManipulator.manipulate(source);
  const images = [];
  try {
    images.push(await context.renderAsync());
    if (addTransforms(context, images[0])) {
      images.push(await context.renderAsync());
    }
    return await save(images[images.length - 1]);
  } finally {
    // Each holds a full bitmap. Android rejects a save whose image was released earlier.
    images.forEach((image) => image.release());
    context.release();
  }
}
