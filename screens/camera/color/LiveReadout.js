import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Swatch } from '../../../components/color/Swatch';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getColorName } from '../../../utils/color/getColorName';

const EMPTY_HEX = '#······';
const CAPTION_KEYS = {
  reading: 'color.capture.reading',
  live: 'color.capture.freeze',
  frozen: 'color.capture.resume',
  failed: 'color.capture.failed',
};

/** The sampled HEX value. Pressing it does the same as a tap on the preview. */
export function LiveReadout({ status, sample, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFrozen = status === 'frozen';
  const caption = t(CAPTION_KEYS[status]);
  // A live value changes too often to be spoken.
  const frozenLabel = isFrozen && `${getColorName(sample.hex, t)}, ${sample.hex}, ${caption}`;
  useAnnouncement(status === 'failed' ? caption : frozenLabel);

  return (
    <Touchable
      aria-label={frozenLabel || caption}
      aria-live="polite"
      onPress={onPress}
      style={[
        styles.pill,
        {
          backgroundColor: colors.cameraControl,
          borderColor: isFrozen ? colors.onFill : colors.cameraHairline,
        },
      ]}
    >
      <Swatch hex={sample?.hex} style={[styles.swatch, { borderColor: colors.onFill }]} />
      <View style={styles.texts}>
        <AppText variant="mono" color="onFill">
          {sample?.hex ?? EMPTY_HEX}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.card,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  swatch: { borderRadius: RADII.pill, borderWidth: 2 },
  texts: { flexShrink: 1 },
});
