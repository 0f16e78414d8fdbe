import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';

export function Card({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.card, borderRadius: RADII.card, borderWidth: 1 },
});
