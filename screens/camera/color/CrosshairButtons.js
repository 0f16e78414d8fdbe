import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ArrowButtons } from '../../../components/ArrowButtons';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { clampToImage } from '../../../utils/color/clampToImage';

const STEPS_PER_LONG_SIDE = 40;

/** Moves the crosshair in steps that cross the image quickly, or by single pixels. */
export function CrosshairButtons({ image, point, onMove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFine, setIsFine] = useState(false);
  const stepPx = isFine ? 1 : Math.ceil(Math.max(image.width, image.height) / STEPS_PER_LONG_SIDE);

  function moveCrosshair({ x, y }) {
    onMove(clampToImage({ x: point.x + x * stepPx, y: point.y + y * stepPx }, image));
  }

  return (
    <ArrowButtons getLabel={(name) => t(`color.picker.move.${name}`)} onMove={moveCrosshair}>
      <Touchable
        role="switch"
        aria-checked={isFine}
        onPress={() => setIsFine(!isFine)}
        style={[styles.switch, { backgroundColor: isFine ? colors.text : colors.control }]}
      >
        <AppText variant="section" color={isFine ? 'background' : 'text'} isCentered>
          {t('color.picker.fineSteps')}
        </AppText>
      </Touchable>
    </ArrowButtons>
  );
}

const styles = StyleSheet.create({
  switch: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.control },
});
