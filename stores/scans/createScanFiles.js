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

  /** Stores an upright, downscaled copy of `sourceUri`, and its thumbnail. The source stays. */
  async function storeImage(scanId, sourceUri) {
    const { bytes, thumbnailBytes, width, height } = await images.createJpegWithThumbnail(
      sourceUri,
      { maxLongSidePx: MAX_IMAGE_LONG_SIDE_PX, thumbnailLongSidePx: THUMBNAIL_LONG_SIDE_PX },
    );
    const imageUri = await storeFile(scanId, 'jpg', bytes);
    return {
      imageUri,
      width,
      height,
      thumbnailUri: await storeFile(scanId, 'jpg', thumbnailBytes),
    };
  }

  /** Stores each source as storeImage does, but without a thumbnail, and returns the paths. */
  async function storePhotos(scanId, sourceUris) {
    const imageUris = [];
    for (const uri of sourceUris) {
      const { bytes } = await images.createJpeg(uri, { maxLongSidePx: MAX_IMAGE_LONG_SIDE_PX });
      imageUris.push(await storeFile(scanId, 'jpg', bytes));
    }
    return imageUris;
  }

  /** Returns the image fields of a new scan, whose thumbnail shows the first source. */
  async function storeScanImages(scanId, [firstUri, ...otherUris]) {
    if (!firstUri) {
      return { imageUris: [], thumbnailUri: null };
    }
    const { imageUri, thumbnailUri } = await storeImage(scanId, firstUri);
    return { imageUris: [imageUri, ...(await storePhotos(scanId, otherUris))], thumbnailUri };
  }

  /** The record is already saved, so a failed removal must not fail the update. */
  async function removeUnreferencedFiles(previousScan, nextScan) {
    const referencedPaths = new Set(getScanFilePaths(nextScan));
    const stalePaths = getScanFilePaths(previousScan).filter((path) => !referencedPaths.has(path));
    await Promise.allSettled(stalePaths.map((path) => files.removePath(path)));
  }

  return {
    storeFile,
    storeImage,
    storePhotos,
    storeScanImages,
    removeUnreferencedFiles,
    removeDirectory: (scanId) => files.removePath(getScanDirectory(scanId)),
  };
}
