const DIRECTORY_PATH = 'fakeMediaStorage';

/**
 * A media storage in the device's own file system. With `mediaStorageBehavior: 'delay'` each call
 * stays pending until that setting changes.
 */
export function createFakeMediaStorage({ devSettings, files }) {
  function waitUntilNotDelayed() {
    return new Promise((resolve) => {
      const resolveIfNotDelayed = ({ mediaStorageBehavior }) => {
        if (mediaStorageBehavior !== 'delay') {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = devSettings.subscribe(resolveIfNotDelayed);
      resolveIfNotDelayed(devSettings.getState());
    });
  }

  async function runOperation(key, accessFile) {
    await waitUntilNotDelayed();
    const { isOffline, mediaStorageBehavior } = devSettings.getState();
    if (isOffline || mediaStorageBehavior === 'error') {
      throw new Error('The fake media storage is set to be unreachable');
    }
    return accessFile(`${DIRECTORY_PATH}/${key}`);
  }

  return {
    put: (key, bytes) => runOperation(key, (path) => files.writeFile(path, bytes)),
    get: (key) =>
      runOperation(key, async (path) =>
        (await files.getFileSize(path)) === null ? null : files.readFile(path),
      ),
    remove: (key) => runOperation(key, (path) => files.removePath(path)),
  };
}
