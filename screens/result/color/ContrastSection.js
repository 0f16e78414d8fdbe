import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge, BadgeRow } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Swatch } from '../../../components/color/Swatch';
import { Section } from '../../../components/Section';
import { RADII, SPACING } from '../../../constants/tokens';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { BLACK, getContrast, WHITE } from '../../../utils/color/contrast';

const LEVEL_TONES = { aaa: 'success', aa: 'success', largeText: 'warning', fail: 'error' };

function ContrastCard({ hex, backgroundHex, label }) {
  const { t } = useTranslation();
  const { ratio, level } = getContrast(hex, backgroundHex);
  const isLargeType = useIsLargeType();
  return (
    <Card accessible style={[styles.card, !isLargeType && styles.equalWidth]}>
      <Swatch hex={backgroundHex}>
        <Ionicons aria-hidden name="text" size={28} color={hex} />
      </Swatch>
      <View>
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="subtitle">{t('color.contrast.ratio', { ratio })}</AppText>
      </View>
      <BadgeRow>
        <Badge tone={LEVEL_TONES[level]} label={t(`color.contrast.levels.${level}`)} />
      </BadgeRow>
    </Card>
  );
}

export function ContrastSection({ hex }) {
  const { t } = useTranslation();
  const isLargeType = useIsLargeType();
  return (
    <Section title={t('color.contrast.title')}>
      <View style={[styles.cards, !isLargeType && styles.row]}>
        <ContrastCard hex={hex} backgroundHex={WHITE} label={t('color.contrast.white')} />
        <ContrastCard hex={hex} backgroundHex={BLACK} label={t('color.contrast.black')} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.group },
});
