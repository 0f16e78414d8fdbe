import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS, RADII } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { getReticleFrame } from '../../../utils/barcode/getReticleFrame';
import { FramingGuide, STROKE_WIDTH } from '../FramingGuide';

const TIMING = { duration: DURATIONS_MS.normal };
const CLOSED_FILL_OPACITY = 0.22;
/** A shadow this wide dims the whole view around the brackets, so they show on a white label. */
const SCRIM_SPREAD_POINTS = 1400;

function Brackets({ frame, isClosed }) {
  const { colors } = useTheme();
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(frame.x, TIMING),
    top: withTiming(frame.y, TIMING),
    width: withTiming(frame.width, TIMING),
    height: withTiming(frame.height, TIMING),
  }));
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isClosed ? CLOSED_FILL_OPACITY : 0, TIMING),
  }));

  return (
    <Animated.View style={[styles.brackets, frameStyle]}>
      <View
        style={[
          styles.scrim,
          { boxShadow: `0 0 0 ${SCRIM_SPREAD_POINTS}px ${colors.cameraShade}` },
        ]}
      />
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
      <FramingGuide color={isClosed ? 'accent' : 'onFill'} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** Covers the camera view, whose points `barcode.bounds` uses. It closes while `barcode` is set. */
export function Reticle({ barcode }) {
  const [viewSize, setViewSize] = useState(null);
  return (
    <View style={styles.view} onLayout={(event) => setViewSize(event.nativeEvent.layout)}>
      {viewSize && (
        <Brackets frame={getReticleFrame(viewSize, barcode)} isClosed={barcode !== null} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  brackets: { position: 'absolute' },
  scrim: {
    position: 'absolute',
    inset: STROKE_WIDTH,
    borderRadius: RADII.button - STROKE_WIDTH,
    opacity: 0.7,
  },
  fill: { flex: 1, borderRadius: RADII.button },
});
