import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useTheme } from '../../contexts/ThemeContext';

/** Makes the window, the native tab bar, the keyboard and system sheets follow the app's theme. */
export function useNativeAppearance() {
  const { systemAppearance } = useServices();
  const { colors } = useTheme();
  const appearance = useStore(useStores().settings, (state) => state.appearance);

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);
}
