import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { IconButton } from './IconButton';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
];

/**
 * The button equivalent of a drag. `onMove({ x, y })` gets a unit vector, `getLabel(name)` one of
 * 'left', 'up', 'down' and 'right'. `children` stand before the arrows.
 */
export function ArrowButtons({ getLabel, onMove, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {children}
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          size={20}
          label={getLabel(name)}
          onPress={() => onMove({ x, y })}
          style={[styles.button, { backgroundColor: colors.control }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: { height: 'auto', minHeight: SIZES.button, borderRadius: RADII.control },
});
