/**
 * Makes `fetch` fail for the emulators while `devSettings.isOffline` is set, as it does without a
 * network. The Firebase SDK and the backend adapter then run their real offline paths.
 */
export function installOfflineFetch({ devSettings, emulator }) {
  const { host, authPort, firestorePort, functionsPort } = emulator;
  const origins = [authPort, firestorePort, functionsPort].map((port) => `http://${host}:${port}/`);
  const fetchOnline = globalThis.fetch;

  globalThis.fetch = (resource, options) => {
    const url = resource.url ?? String(resource);
    if (devSettings.getState().isOffline && origins.some((origin) => url.startsWith(origin))) {
      return Promise.reject(new TypeError('Network request failed'));
    }
    return fetchOnline(resource, options);
  };
}
