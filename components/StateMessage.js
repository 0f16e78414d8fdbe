import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** In a shorter window, or with larger text, the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 360;

/**
 * An empty or error state that fills its parent. `illustration` replaces the icon, and `children`
 * are the buttons that lead on.
 */
export function StateMessage({ icon, tone = 'accent', illustration, title, message, children }) {
  const { height, fontScale } = useWindowDimensions();
  const isIllustrated = height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  useAnnouncement(title);
  return (
    <View style={[styles.container, !isIllustrated && styles.compact]}>
      {isIllustrated && (illustration ?? <IconTile icon={icon} tone={tone} size={84} />)}
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.card,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.lg,
    paddingBottom: 56,
  },
  compact: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  actions: { minWidth: 240, maxWidth: '100%', gap: SPACING.sm },
});
