import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../constants/tokens';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

/** The current toast, if there is one. `position` is its `top` or `bottom` within the parent. */
export function Toast({ position }) {
  const { colors } = useTheme();
  const overlayStore = useOverlayStore();
  const toast = useStore(overlayStore, (state) => state.toast);
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  const { id, message, actionLabel, onAction } = toast;

  function runAction() {
    overlayStore.hideToast();
    return onAction();
  }

  return (
    <Animated.View
      key={id}
      role="status"
      aria-live="polite"
      entering={FadeIn.duration(DURATIONS_MS.normal)}
      style={[
        styles.toast,
        position,
        { backgroundColor: colors.toast },
        !onAction && styles.passive,
      ]}
    >
      <AppText variant="bodyMedium" color="toastText" style={styles.message}>
        {message}
      </AppText>
      {onAction && <TextButton label={actionLabel} color="toastAction" onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.button,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
});
