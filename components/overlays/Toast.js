import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../constants/tokens';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

/** The current toast, if there is one. `position` is its `top` or `bottom` within the parent. */
export function Toast({ position }) {
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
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
        isLargeType && styles.wrapping,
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
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.button,
  },
  // The action moves below a message that needs the whole width.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
});
