import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../../contexts/ThemeContext';

const TARGET_SIZE = 64;
const KNOB_SIZE = 26;

/**
 * Reports how far the finger has moved, never where it is, so a drag that starts beside the corner
 * does not make it jump. `onDrag` and `onDrop` take `{ x, y }` in points.
 */
export function CornerHandle({ name, label, point, color, onDrag, onDrop }) {
  const { colors } = useTheme();
  const pan = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDrag({ x: 0, y: 0 }))
    .onUpdate((event) => onDrag({ x: event.translationX, y: event.translationY }))
    .onFinalize((event) => onDrop({ x: event.translationX, y: event.translationY }));
  const position = { left: point.x - TARGET_SIZE / 2, top: point.y - TARGET_SIZE / 2 };

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="img" aria-label={label} style={[styles.target, position]}>
        <View style={[styles.knob, { borderColor: colors.onFill }]}>
          <View style={[styles.tint, { backgroundColor: color }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 2.5,
    overflow: 'hidden',
  },
  tint: { flex: 1, opacity: 0.45 },
});
