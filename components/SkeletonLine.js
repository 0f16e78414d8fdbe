import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';

/** A placeholder for content that is loading. */
export function SkeletonLine({ width, style }) {
  const { colors } = useTheme();
  return <View style={[styles.line, { width, backgroundColor: colors.neutralTint }, style]} />;
}

const styles = StyleSheet.create({
  line: { height: 14, borderRadius: RADII.pill },
});
