import { UNDO_TIMEOUT_MS } from '../../constants/scans.js';

/** Makes the `files` service's `methodName` never finish, which holds a progress state. */
export function stallFiles(page, methodName) {
  return page.evaluate((name) => {
    window.kenletDev.services.files[name] = () => new Promise(() => {});
  }, methodName);
}

/** From the next launch on, only the first batch of scan records is ever read. */
export function stallScanLoading(page) {
  return page.addInitScript(() => {
    function stallLaterBatches({ keyValueStorage }) {
      const { multiGet } = keyValueStorage;
      let batchCount = 0;
      keyValueStorage.multiGet = (keys) => {
        const isScanBatch = keys.some((key) => key.startsWith('scan:'));
        batchCount += isScanBatch ? 1 : 0;
        return isScanBatch && batchCount > 1 ? new Promise(() => {}) : multiGet(keys);
      };
    }
    Object.defineProperty(window, 'kenletDev', {
      configurable: true,
      set(value) {
        stallLaterBatches(value.services);
        Object.defineProperty(window, 'kenletDev', { value });
      },
    });
  });
}

/** Keeps every later Undo or error toast visible, however long a capture takes. */
export function holdToasts(page) {
  return page.evaluate((durationMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === durationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, UNDO_TIMEOUT_MS);
}
