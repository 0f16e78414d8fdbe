import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { DoubleTapBarrier } from './DoubleTapBarrier';
import { ScreenToast } from './overlays/ScreenToast';

/**
 * The frame of a screen: safe areas, keyboard avoidance, a fixed `header` and `footer`, and padded,
 * scrolling content. With `isScrollable={false}` the content fills the space without padding.
 * `bottomBar` is a full-width bar below the footer.
 */
export function Screen({
  header,
  footer,
  bottomBar,
  isTab,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Only iOS draws its tab bar over the screen, and then counts it in the inset.
  const bottomInset = isTab && Platform.OS !== 'ios' ? 0 : insets.bottom;
  const scrollsUnderInset = isScrollable && !footer && !bottomBar;
  const contentInset = scrollsUnderInset ? bottomInset : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <View
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset - contentInset }]}
      >
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: SPACING.screen + contentInset },
                contentStyle,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <ScreenToast position={{ bottom: contentInset + SPACING.md }} />
        </View>
        {footer && (
          <View style={styles.footer}>
            {footer}
            <DoubleTapBarrier />
          </View>
        )}
        {bottomBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
