import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

const CORNER_SIZE = 36;
export const STROKE_WIDTH = 3;
const OUTLINE_WIDTH = 1;
const CORNER_STYLES = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/**
 * Four corner brackets, outlined so that they show on a white page. By default they frame the free
 * area between the camera's controls.
 */
export function FramingGuide({ color = 'onFill', style = styles.inset }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.guide, style]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]}>
          <View style={[styles.outline, { borderColor: colors.cameraShade }]} />
          <View style={[styles.stroke, { borderColor: colors[color] }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', pointerEvents: 'none' },
  inset: { top: 24, right: 24, bottom: 4, left: 24 },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH,
    borderTopWidth: STROKE_WIDTH + 2 * OUTLINE_WIDTH,
    borderLeftWidth: STROKE_WIDTH + 2 * OUTLINE_WIDTH,
    borderTopLeftRadius: RADII.button + OUTLINE_WIDTH,
    opacity: 0.6,
  },
  stroke: {
    flex: 1,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADII.button,
  },
});
