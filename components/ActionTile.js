import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** In a narrower window, or with larger text, each tile is as wide as its label needs. */
const MIN_EQUAL_TILES_WINDOW_WIDTH = 360;

/** A secondary action: an icon above a short label. `isInBar` makes it compact, for a toolbar. */
export function ActionTile({ icon, label, isInBar, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isEqualWidth = width / fontScale >= MIN_EQUAL_TILES_WINDOW_WIDTH;
  const isLargeType = useIsLargeType();
  const isHalfWidth = isLargeType && !isInBar;
  // A toolbar wraps under large type, and its icons would double the height of each row.
  const isLabelOnly = isLargeType && isInBar;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.tile,
        isInBar && styles.compact,
        isEqualWidth && styles.equalWidth,
        isHalfWidth && styles.halfWidth,
        isLabelOnly && styles.labelOnly,
        { backgroundColor: colors.control },
        style,
      ]}
      {...touchableProps}
    >
      {!isLabelOnly && <Icon name={icon} />}
      <AppText variant="badge" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Shares the width among ActionTiles, and wraps them under large type. */
export function ActionTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: SIZES.button,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  // Five fit one row of a 320-point screen.
  compact: {
    minWidth: 54,
    gap: 2,
    minHeight: SIZES.button,
    paddingVertical: 5,
  },
  equalWidth: { flexBasis: 0 },
  halfWidth: { flexBasis: '45%' },
  labelOnly: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
