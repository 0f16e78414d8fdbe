/** Every file that the app has shared, in order, as `{ uri, mimeType, text }`. */
export function readSharedFiles({ files, sharing }) {
  return Promise.all(
    sharing.shareFile.mock.calls.map(async ([{ uri, mimeType }]) => {
      const text = Buffer.from(await files.readUri(uri)).toString('utf8');
      return { uri, mimeType, text };
    }),
  );
}
