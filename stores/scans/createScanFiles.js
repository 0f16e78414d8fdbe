import { THUMBNAIL_LONG_SIDE_PX } from '../../constants/scans.js';
import { MAX_IMAGE_LONG_SIDE_PX } from '../../functions/shared/limits.js';
import { getScanDirectory, getScanFilePaths } from '../../utils/scans/scanFilePaths.js';

export function createScanFiles({ files, images, createId }) {
  /** Writes `bytes` under a fresh name in the scan's directory and returns the relative path. */
  async function storeFile(scanId, extension, bytes) {
    const path = `${getScanDirectory(scanId)}/${createId()}.${extension}`;
    await files.writeFile(path, bytes);
    return path;
  }

  async function storeThumbnail(scanId, imagePath) {
    const { bytes } = await images.createJpeg(files.getFileUri(imagePath), {
      maxLongSidePx: THUMBNAIL_LONG_SIDE_PX,
    });
    return storeFile(scanId, 'jpg', bytes);
  }

  /** Stores an upright, downscaled copy of `sourceUri`. The source stays. */
  async function storePhoto(scanId, sourceUri) {
    const { bytes, width, height } = await images.createJpeg(sourceUri, {
      maxLongSidePx: MAX_IMAGE_LONG_SIDE_PX,
    });
    return { imageUri: await storeFile(scanId, 'jpg', bytes), width, height };
  }

  /** Stores a photo together with its thumbnail. */
  async function storeImage(scanId, sourceUri) {
    const photo = await storePhoto(scanId, sourceUri);
    return { ...photo, thumbnailUri: await storeThumbnail(scanId, photo.imageUri) };
  }

  /** Stores each source in order and returns the paths. */
  async function storePhotos(scanId, sourceUris) {
    const imageUris = [];
    for (const sourceUri of sourceUris) {
      const { imageUri } = await storePhoto(scanId, sourceUri);
      imageUris.push(imageUri);
    }
    return imageUris;
  }

  /** The record is already saved, so a failed removal must not fail the update. */
  async function removeUnreferencedFiles(previousScan, nextScan) {
    const referencedPaths = new Set(getScanFilePaths(nextScan));
    const stalePaths = getScanFilePaths(previousScan).filter((path) => !referencedPaths.has(path));
    await Promise.allSettled(stalePaths.map((path) => files.removePath(path)));
  }

  return {
    storeFile,
    storeThumbnail,
    storeImage,
    storePhotos,
    removeUnreferencedFiles,
    removeDirectory: (scanId) => files.removePath(getScanDirectory(scanId)),
  };
}
