import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

/** A bordered tile of `hex`, so that it shows on a background of the same color. */
export function Swatch({ hex, style, children }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: hex ?? colors.control, borderColor: colors.border };
  return <View style={[styles.swatch, surface, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  swatch: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
