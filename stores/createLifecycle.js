import { createRetryTimer } from './createRetryTimer.js';

/**
 * Runs the optional lifecycle methods of `stores`. `load` reads what the first screen needs and
 * never waits for the network; `start` and `stop` bracket background work. One store's failure is
 * reported and leaves the others running, and a rejected `start` is called again with backoff.
 */
export function createLifecycle(stores, crashReporter) {
  const retryTimers = new Map(
    stores.map((store) => [store, createRetryTimer(() => startStore(store))]),
  );
  let isStarted = false;

  async function loadStore(store) {
    try {
      await store.load?.();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  async function startStore(store) {
    try {
      await store.start?.();
    } catch (error) {
      crashReporter.reportError(error);
      if (isStarted) {
        retryTimers.get(store).schedule();
      }
    }
  }

  function start() {
    isStarted = true;
    return Promise.all(stores.map(startStore));
  }

  function stop() {
    isStarted = false;
    retryTimers.forEach((retryTimer) => retryTimer.cancel());
    stores.forEach((store) => store.stop?.());
  }

  return { load: () => Promise.all(stores.map(loadStore)), start, stop };
}
