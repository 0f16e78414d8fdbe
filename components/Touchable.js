import { Platform, Pressable } from 'react-native';
import { OPACITIES } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { useGuardedAction } from '../hooks/useGuardedAction';

const HAS_RIPPLE = Platform.OS === 'android';

/**
 * The base of every control: a ripple on Android, opacity elsewhere. While the promise that
 * `onPress` returns is pending, further presses are ignored; its rejection is shown in a toast.
 */
export function Touchable({ onPress, role = 'button', disabled, style, ...pressableProps }) {
  const { colors } = useTheme();
  const handlePress = useGuardedAction(() => onPress());

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        HAS_RIPPLE && { overflow: 'hidden' },
        style,
        pressed && !HAS_RIPPLE && { opacity: OPACITIES.pressed },
        disabled && { opacity: OPACITIES.disabled },
      ]}
      {...pressableProps}
    />
  );
}
