import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <AppText variant="section" color={isSelected ? 'background' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button - SPACING.xs,
  },
});
