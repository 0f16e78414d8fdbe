import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Magnifier } from '../../../components/Magnifier';
import { SPACING } from '../../../constants/tokens';
import { SAMPLE_SIZE_PX } from '../../../utils/color/colorSample';
import { getTextColor } from '../../../utils/color/contrast';

const MIN_POINTS_PER_PIXEL = 4;
const MIN_ZOOM = 2;
const OUTLINE_WIDTH = 1.5;

/** Outlines the sampled pixels, in the upper corner that is farther from the crosshair. */
export function SampleMagnifier({ image, center, hex, viewScale }) {
  const { t } = useTranslation();
  const scale = Math.max(MIN_POINTS_PER_PIXEL, MIN_ZOOM * viewScale);
  const outlineSize = SAMPLE_SIZE_PX * scale + 2 * OUTLINE_WIDTH;
  const outline = { width: outlineSize, height: outlineSize, borderColor: getTextColor(hex) };

  return (
    <Magnifier
      uri={image.uri}
      imageSize={image}
      point={center}
      scale={scale}
      label={t('color.picker.magnifier')}
      style={[styles.lens, center.x < image.width / 2 ? styles.right : styles.left]}
    >
      <View style={[styles.outline, outline]} />
    </Magnifier>
  );
}

const styles = StyleSheet.create({
  lens: { top: SPACING.sm, alignItems: 'center', justifyContent: 'center' },
  left: { left: SPACING.sm },
  right: { right: SPACING.sm },
  outline: { borderWidth: OUTLINE_WIDTH },
});
