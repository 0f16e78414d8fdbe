import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PaletteStrip } from '../../components/color/PaletteStrip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/tokens';
import { getPaletteSummary } from '../../utils/color/getPaletteSummary';

export function PaletteCard({ palette }) {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = getPaletteSummary(palette, t);

  return (
    <Touchable
      aria-label={`${palette.name}, ${summary}`}
      onPress={() => router.navigate(`/palettes/${palette.id}`)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <PaletteStrip palette={palette} style={styles.strip} />
        <View style={styles.caption}>
          <View style={styles.texts}>
            <AppText variant="button">{palette.name}</AppText>
            <AppText variant="footnote" color="secondaryText">
              {summary}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADII.card },
  card: { padding: SPACING.md },
  strip: { height: 76 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1 },
});
