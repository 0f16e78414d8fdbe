import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { AppProviders } from '../../contexts/AppProviders';
import { useStores } from '../../contexts/StoresContext';
import { createFakeServices } from './createFakeServices';

function StoresProbe({ onStores }) {
  const stores = useStores();
  useEffect(() => onStores(stores), [onStores, stores]);
  return null;
}

/** Lets pending promises, and timers due within `durationMs`, run. */
export function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes at `url`, with fake timers. Resolves to `{ services, stores }`. */
export async function renderApp({ url = '/', services = createFakeServices() } = {}) {
  const app = { services, stores: null };
  const setStores = (stores) => void (app.stores = stores);

  function Providers({ children }) {
    return (
      <AppProviders services={services}>
        <StoresProbe onStores={setStores} />
        {children}
      </AppProviders>
    );
  }

  renderRouter('./app', { initialUrl: url, wrapper: Providers });
  await waitFor(() => expect(app.stores).not.toBeNull());
  await advanceTimers();
  return app;
}
