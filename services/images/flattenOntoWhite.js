import { decodeImage, drawToImage, runWithDisposal } from '../../utils/image/skiaImage.js';

/** Draws `pngBytes` onto white and encodes the result. `quality` is from 0 to 100. */
export function flattenOntoWhite(pngBytes, imageFormat, quality) {
  return runWithDisposal((track) => {
    const image = track(decodeImage(pngBytes));
    const size = { width: image.width(), height: image.height() };
    const opaqueImage = track(drawToImage(size, (canvas) => canvas.drawImage(image, 0, 0)));
    return opaqueImage.encodeToBytes(imageFormat, quality);
  });
}
