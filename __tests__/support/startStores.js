import { createStores } from '../../stores/createStores';
import { createFakeServices } from './createFakeServices';

const runningStores = new Set();

afterEach(() => {
  runningStores.forEach((stores) => stores.stop());
  runningStores.clear();
});

/** Needs fake timers. Lets pending promises, and timers due within `durationMs`, run. */
export const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Launches the stores without a UI. They stop when the test ends. */
export async function startStores(services = createFakeServices()) {
  const stores = createStores(services);
  runningStores.add(stores);
  await stores.load();
  await stores.start();
  return { services, stores };
}

/** Stops `app` and launches new stores on the same storage and backend. */
export function restartStores(app) {
  app.stores.stop();
  return startStores(app.services);
}
