import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { drawToImage } from './skiaImage.js';

/** Returns `image` scaled to `size`. The caller disposes both images. */
export function resizeImage(image, size) {
  return drawToImage(size, (canvas) => {
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());
    const destination = Skia.XYWHRect(0, 0, size.width, size.height);
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear);
  });
}
