import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

const CORNER_SIZE = 36;
export const STROKE_WIDTH = 3;
const CORNER_STYLES = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner brackets. By default they frame the free area between the camera's controls. */
export function FramingGuide({ color = 'onFill', style = styles.inset }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.guide, style]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, { borderColor: colors[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', pointerEvents: 'none' },
  inset: { top: 32, right: 32, bottom: 8, left: 32 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADII.button,
  },
});
