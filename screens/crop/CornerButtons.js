import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArrowButtons } from '../../components/ArrowButtons';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { moveCorner } from '../../utils/document/photoViewport';
import { getCornerIndex } from '../../utils/document/quadrilateral';
import { CORNER_NAMES } from './cornerNames';

const STEP_FRACTION = 0.01;

/** Moves the corner at `viewIndex` in small steps, for those who cannot or would rather not drag. */
export function CornerButtons({ page, viewIndex, onSelect, onMoveCorner }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cornerIndex = getCornerIndex(viewIndex, page.rotation);
  const stepPx = STEP_FRACTION * Math.max(page.width, page.height);

  function handleMove({ x, y }) {
    onMoveCorner(cornerIndex, moveCorner(page, cornerIndex, { x: x * stepPx, y: y * stepPx }));
  }

  return (
    <ArrowButtons getLabel={(name) => t(`document.moveCorner.${name}`)} onMove={handleMove}>
      <Touchable
        onPress={() => onSelect((viewIndex + 1) % 4)}
        style={[styles.selector, { backgroundColor: colors.control }]}
      >
        <AppText aria-live="polite" variant="badge" isCentered>
          {t(`document.corners.${CORNER_NAMES[viewIndex]}`)}
        </AppText>
        <AppText variant="caption" color="accentText" isCentered>
          {t('document.nextCorner')}
        </AppText>
      </Touchable>
    </ArrowButtons>
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.control },
});
