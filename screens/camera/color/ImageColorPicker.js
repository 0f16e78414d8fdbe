import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Swatch } from '../../../components/color/Swatch';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SIZES, SPACING } from '../../../constants/tokens';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { clampToImage } from '../../../utils/color/clampToImage';
import { getCenterPixel } from '../../../utils/color/colorSample';
import { getColorName } from '../../../utils/color/getColorName';
import { CrosshairButtons } from './CrosshairButtons';
import { SampledImage } from './SampledImage';

/** Picks the color of one point of `image`, starting at `initialPoint` or the center. */
export function ImageColorPicker({ image, initialPoint, onSave, onClose }) {
  const { t } = useTranslation();
  const [point, setPoint] = useState(() =>
    clampToImage(initialPoint ?? getCenterPixel(image), image),
  );
  const [viewSize, setViewSize] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const isLargeType = useIsLargeType();
  const sample = image.sampleAt(point);
  const colorName = getColorName(sample.hex, t);
  useAnnouncement(colorName);
  useAndroidBack(onClose);

  function saveColor() {
    setIsSaving(true);
    return onSave(sample, { image, point }).finally(() => setIsSaving(false));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('color.picker.title')} onBack={onClose} />}
      footer={
        <Button
          icon="checkmark"
          label={t('color.capture.save')}
          isBusy={isSaving}
          onPress={saveColor}
        />
      }
      contentStyle={styles.content}
    >
      <View
        testID="color-stage"
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
        style={styles.stage}
      >
        {viewSize?.width > 0 && (
          <SampledImage
            image={image}
            viewSize={viewSize}
            point={point}
            hex={sample.hex}
            onMove={setPoint}
          />
        )}
      </View>
      <View accessible style={styles.readout}>
        <Swatch hex={sample.hex} style={styles.swatch} />
        <View style={styles.texts}>
          <AppText variant="mono">{sample.hex}</AppText>
          <AppText aria-live="polite" variant="footnote" color="secondaryText" numberOfLines={1}>
            {colorName}
          </AppText>
        </View>
        {!isLargeType && (
          <AppText variant="footnote" color="secondaryText" style={styles.hint}>
            {t('color.picker.hint')}
          </AppText>
        )}
      </View>
      <CrosshairButtons image={image} point={point} onMove={setPoint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  stage: { flex: 1, minHeight: 184 },
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  swatch: { width: SIZES.tallRow, alignSelf: 'stretch' },
  texts: { flex: 1 },
  hint: { maxWidth: 96, textAlign: 'right' },
});
