import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <AppText variant="badge" color={`${tone}Text`} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function BadgeRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
