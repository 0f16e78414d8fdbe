import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';

/** `variant` is a key of TEXT_STYLES and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
