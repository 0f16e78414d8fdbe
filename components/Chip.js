import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill of 36 points in a touch target of 44. Pass `role` and `aria-checked` for a filter. */
export function Chip({ label, icon, iconColor, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, surface]}>
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <AppText variant="section" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.pill },
  pill: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
