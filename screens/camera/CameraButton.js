import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsLargeType } from '../../hooks/useIsLargeType';

function useSurfaceStyle(isActive) {
  const { colors } = useTheme();
  return isActive
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.cameraControl, borderColor: colors.cameraHairline };
}

/**
 * A translucent control over the camera. `label` is spoken; `text`, if given, is shown.
 * `largeTypeContent` is a shorter `{ icon, text }` that fits beside the shutter under large type.
 */
export function CameraButton({
  icon,
  label,
  text,
  largeTypeContent,
  isActive,
  size = SIZES.button,
  style,
  ...touchableProps
}) {
  const surface = useSurfaceStyle(isActive);
  const isLargeType = useIsLargeType();
  const content = isLargeType && largeTypeContent ? largeTypeContent : { icon, text };
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.pill,
        { minWidth: size, minHeight: size },
        content.text && styles.withText,
        surface,
        style,
      ]}
      {...touchableProps}
    >
      {content.icon && <Icon name={content.icon} size={22} color="onFill" />}
      {Boolean(content.text) && (
        <AppText variant="section" color="onFill" numberOfLines={1}>
          {content.text}
        </AppText>
      )}
    </Touchable>
  );
}

/** The same surface for something that is only read. */
export function CameraPill({ style, ...viewProps }) {
  const surface = useSurfaceStyle(false);
  return <View style={[styles.pill, styles.withText, surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  withText: { paddingHorizontal: SPACING.screen },
});
