import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Swatch } from '../../components/color/Swatch';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useShare } from '../../hooks/useShare';
import { useToast } from '../../hooks/useToast';
import { getColorName } from '../../utils/color/getColorName';

export const PaletteColorRow = memo(function PaletteColorRow({ paletteId, color }) {
  const { t } = useTranslation();
  const { palettes } = useStores();
  const { copyText } = useShare();
  const { showUndoToast } = useToast();
  const { hex } = color;
  const name = getColorName(hex, t);

  async function removeColor() {
    const { undo } = await palettes.removeColor(paletteId, color);
    showUndoToast(t('color.palettes.colorRemoved'), undo);
  }

  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={t('color.palettes.copyColor', { name, hex })}
        onPress={() => copyText(hex)}
        style={styles.color}
      >
        <Swatch hex={hex} />
        <View style={styles.texts}>
          <AppText variant="mono" style={styles.hex}>
            {hex}
          </AppText>
          <AppText variant="footnote" color="secondaryText">
            {name}
          </AppText>
        </View>
        <Icon name="copy-outline" size={18} color="secondaryText" />
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={19}
        color="secondaryText"
        label={t('color.palettes.removeColor', { name, hex })}
        onPress={removeColor}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.group,
  },
  color: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  hex: { fontSize: 15, lineHeight: 21 },
});
