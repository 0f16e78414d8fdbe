import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { createStores } from '../stores/createStores';
import { createI18n } from './createI18n';
import { createOverlayStore } from './createOverlayStore';
import { OverlayContext } from './OverlayContext';
import { ServicesContext } from './ServicesContext';
import { StoresContext } from './StoresContext';
import { ThemeProvider } from './ThemeContext';

function useLoadedStores(services) {
  const [stores] = useState(() => createStores(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    stores.load().then(() => setIsLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    stores.start();
    return stores.stop;
  }, [isLoaded, stores]);

  return isLoaded ? stores : null;
}

function SettingsProviders({ settings, children }) {
  const appearance = useStore(settings, (state) => state.appearance);
  const language = useStore(settings, settings.getLanguage);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Creates the stores from `services`, and renders `children` once the first screen's data is read. */
export function AppProviders({ services, children }) {
  const stores = useLoadedStores(services);
  const [overlayStore] = useState(createOverlayStore);
  if (!stores) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <OverlayContext value={overlayStore}>
            <SettingsProviders settings={stores.settings}>{children}</SettingsProviders>
          </OverlayContext>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
