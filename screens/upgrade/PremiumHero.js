import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Title } from '../../components/Title';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';

const EMBLEM_SIZE = 72;

export function PremiumHero({ icon, title, message }) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <View aria-live="polite" style={styles.hero}>
      {!isCompact && (
        <LinearGradient
          colors={[colors.accent, colors.premium]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.emblem}
        >
          <Icon name={icon} size={38} color="onFill" />
        </LinearGradient>
      )}
      <Title variant="tabTitle" isCentered>
        {title}
      </Title>
      <AppText color="secondaryText" isCentered style={!isCompact && styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
  message: { maxWidth: 300 },
});
