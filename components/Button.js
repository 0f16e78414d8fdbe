import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

/**
 * `secondary` belongs inside a card or a dialog, and `outline` on the screen's background.
 * `destructive` is a main action that deletes, and `danger` one that stands beside a `primary`.
 */
const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onFill' },
  secondary: { fill: 'control', border: 'control', content: 'text' },
  outline: { fill: 'card', border: 'border', content: 'text' },
  plain: { fill: 'transparent', border: 'transparent', content: 'accentText' },
  warning: { fill: 'warningTint', border: 'warningTint', content: 'warningText' },
  danger: { fill: 'errorTint', border: 'errorTint', content: 'errorText' },
  destructive: { fill: 'destructive', border: 'destructive', content: 'onFill' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
  const { fill, border, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => (isBusy ? undefined : onPress())}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && !isLargeType && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  plain: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
