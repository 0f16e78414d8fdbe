import { createContext, use } from 'react';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';

const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

const ThemeContext = createContext(THEMES.light);

/** Nest it with `scheme="dark"` for a screen that is dark in both appearances. */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
