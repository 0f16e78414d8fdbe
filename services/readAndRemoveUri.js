/** Returns the bytes of a temporary file that a native module wrote, and leaves no file. */
export async function readAndRemoveUri(files, uri) {
  try {
    return await files.readUri(uri);
  } finally {
    await files.removeUri(uri);
  }
}
