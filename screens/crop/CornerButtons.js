import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { moveCorner } from '../../utils/document/photoViewport';
import { getCornerIndex } from '../../utils/document/quadrilateral';
import { CORNER_NAMES } from './cornerNames';

const STEP_FRACTION = 0.01;
const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
];

/** Moves the corner at `viewIndex` in small steps, for those who cannot or would rather not drag. */
export function CornerButtons({ page, viewIndex, onSelect, onMoveCorner }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cornerIndex = getCornerIndex(viewIndex, page.rotation);
  const stepPx = STEP_FRACTION * Math.max(page.width, page.height);
  const tileStyle = [styles.tile, { backgroundColor: colors.control }];

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onSelect((viewIndex + 1) % 4)} style={[tileStyle, styles.selector]}>
        <AppText aria-live="polite" variant="badge" isCentered>
          {t(`document.corners.${CORNER_NAMES[viewIndex]}`)}
        </AppText>
        <AppText variant="caption" color="accentText" isCentered>
          {t('document.nextCorner')}
        </AppText>
      </Touchable>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          size={20}
          label={t(`document.moveCorner.${name}`)}
          onPress={() =>
            onMoveCorner(
              cornerIndex,
              moveCorner(page, cornerIndex, { x: x * stepPx, y: y * stepPx }),
            )
          }
          style={tileStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  tile: { height: 'auto', minHeight: SIZES.button, borderRadius: RADII.control },
  selector: { flex: 1, justifyContent: 'center', padding: SPACING.xs },
});
