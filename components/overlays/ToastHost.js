import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../constants/tokens';
import { useOverlayStore } from '../../contexts/OverlayContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

/** Clears a tab bar, a footer button, or the camera's top bar. */
const EDGE_OFFSET = 88;

function Toast({ toast, onHide }) {
  const { message, actionLabel, onAction, durationMs = DURATIONS_MS.toast } = toast;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOverCamera = usePathname() === '/camera';
  const position = isOverCamera
    ? { top: insets.top + EDGE_OFFSET }
    : { bottom: insets.bottom + EDGE_OFFSET };
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onHide]);

  function runAction() {
    onHide();
    return onAction();
  }

  return (
    <Animated.View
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

export function ToastHost() {
  const overlayStore = useOverlayStore();
  const toast = useStore(overlayStore, (state) => state.toast);
  return toast && <Toast key={toast.id} toast={toast} onHide={overlayStore.hideToast} />;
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
