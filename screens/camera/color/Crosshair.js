import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RADII } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { getContrast, WHITE } from '../../../utils/color/contrast';

const RING_WIDTH = 3;
const OUTLINE_WIDTH = 2;

/** A ring around the sampled point, whose color is `hex`. While frozen it is filled with it. */
export function Crosshair({ hex, size, isFrozen, style }) {
  const { colors } = useTheme();
  const isWhiteVisible = !hex || getContrast(hex, WHITE).level !== 'fail';
  return (
    <View
      style={[
        styles.outline,
        { width: size, height: size, borderColor: colors.cameraShade },
        style,
      ]}
    >
      <View
        style={[styles.ring, { borderColor: colors.onFill }, isFrozen && { backgroundColor: hex }]}
      >
        <Icon
          name={isFrozen ? 'lock-closed' : 'add'}
          size={isFrozen ? 22 : 28}
          color={isWhiteVisible ? 'onFill' : 'ink'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.pill, borderWidth: OUTLINE_WIDTH, pointerEvents: 'none' },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: RING_WIDTH,
  },
});
