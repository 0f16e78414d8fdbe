import { Platform } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const MAX_FONT_SCALE = 2;
/** For the one-line title of a navigation bar, which the system's own bars limit too. */
export const MAX_NAVIGATION_TITLE_FONT_SCALE = 1.4;

export const TEXT_STYLES = {
  tabTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  section: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 17, lineHeight: 25 },
};
