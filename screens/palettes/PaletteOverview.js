import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PaletteStrip } from '../../components/color/PaletteStrip';
import { Title } from '../../components/Title';
import { SPACING } from '../../constants/tokens';
import { useShare } from '../../hooks/useShare';
import { formatPaletteAsCss, formatPaletteAsHex } from '../../utils/color/formatPalette';
import { getPaletteSummary } from '../../utils/color/getPaletteSummary';

export function PaletteOverview({ palette }) {
  const { t } = useTranslation();
  const { copyText } = useShare();
  return (
    <Card style={styles.card}>
      <PaletteStrip palette={palette} style={styles.strip} />
      <View style={styles.texts}>
        <Title>{palette.name}</Title>
        <AppText variant="footnote" color="secondaryText">
          {getPaletteSummary(palette, t)}
        </AppText>
      </View>
      <ActionTileRow>
        <ActionTile
          icon="copy-outline"
          label={t('color.palettes.copyHex')}
          onPress={() => copyText(formatPaletteAsHex(palette))}
        />
        <ActionTile
          icon="code-slash-outline"
          label={t('color.palettes.copyCss')}
          onPress={() => copyText(formatPaletteAsCss(palette))}
        />
      </ActionTileRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, marginBottom: SPACING.xs },
  strip: { height: 132 },
  texts: { paddingHorizontal: SPACING.xs },
});
