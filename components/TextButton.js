import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A small text action, such as "See all" beside a section's title. */
export function TextButton({ label, color = 'accentText', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="section" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
