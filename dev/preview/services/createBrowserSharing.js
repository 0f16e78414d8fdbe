const SHARED_TEXT_FILE_NAME = 'Shared text.txt';

/** Shares by downloading. */
export function createBrowserSharing({ files }) {
  async function shareFile({ uri }) {
    const fileName = files.getCacheFileName(uri);
    if (!fileName) {
      throw new Error(`shareFile needs a URI from writeCacheFile, got uri=${uri}`);
    }
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  }

  async function shareText(text) {
    const uri = await files.writeCacheFile(SHARED_TEXT_FILE_NAME, new TextEncoder().encode(text));
    await shareFile({ uri });
  }

  return { shareFile, shareText };
}
