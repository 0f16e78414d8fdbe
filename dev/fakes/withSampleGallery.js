/** Returns `imagePicker`, which picks `devSettings.gallerySampleName` while that is set. */
export function withSampleGallery(imagePicker, { devSettings, devServer, files }) {
  async function pickImages(options) {
    const { gallerySampleName } = devSettings.getState();
    if (!gallerySampleName) {
      return imagePicker.pickImages(options);
    }
    const bytes = await devServer.getSampleBytes(gallerySampleName);
    return [await files.writeCacheFile(gallerySampleName, bytes)];
  }

  return { ...imagePicker, pickImages };
}
