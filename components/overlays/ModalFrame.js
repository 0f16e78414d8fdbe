import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { DoubleTapBarrier } from '../DoubleTapBarrier';
import { Toast } from './Toast';

/** The backdrop of a Dialog or a Sheet. Screen readers leave through the modal's own button. */
export function ModalFrame({ title, justifyContent, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onDismiss?.()}
      entering={FadeIn.duration(DURATIONS_MS.fast)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss?.()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent, paddingTop: insets.top + SPACING.screen }]}
      >
        {children}
      </KeyboardAvoidingView>
      <DoubleTapBarrier />
      <Toast position={{ top: insets.top + SPACING.sm }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
