import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { IconButton } from './IconButton';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
];

/**
 * The button equivalent of a drag. `onMove({ x, y })` gets a unit vector, `getLabel(name)` one of
 * 'left', 'up', 'down' and 'right'. `children` stand before the arrows, or above them under
 * large type.
 */
export function ArrowButtons({ getLabel, onMove, children }) {
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
  return (
    <View style={styles.row}>
      <View style={[styles.leading, isLargeType ? styles.fullWidth : styles.fill]}>{children}</View>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          size={20}
          label={getLabel(name)}
          onPress={() => onMove({ x, y })}
          style={[styles.button, isLargeType && styles.fill, { backgroundColor: colors.control }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  leading: { flexDirection: 'row' },
  fullWidth: { width: '100%' },
  fill: { flex: 1 },
  button: { height: 'auto', minHeight: SIZES.button, borderRadius: RADII.control },
});
