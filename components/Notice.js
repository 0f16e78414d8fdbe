import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

/** A tinted message within a screen. `actions` is a list of `{ label, onPress }`. */
export function Notice({
  title,
  message,
  icon = 'information-circle-outline',
  tone = 'warning',
  actions = [],
}) {
  const { colors } = useTheme();
  const color = `${tone}Text`;
  useAnnouncement(title ?? message);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="bodyMedium" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="footnote" color={color}>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TextButton
                key={label}
                label={label}
                color={color}
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADII.button },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.card,
    marginBottom: -SPACING.md,
  },
  action: { maxWidth: '100%', alignItems: 'flex-start', paddingHorizontal: 0 },
});
