import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A secondary action inside a card: an icon above a short label. */
export function ActionTile({ icon, label, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, { backgroundColor: colors.control }, style]}
      {...touchableProps}
    >
      <Icon name={icon} />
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
    minHeight: SIZES.tallRow,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
