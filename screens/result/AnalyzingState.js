import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkeletonLine } from '../../components/SkeletonLine';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ResultPhoto } from './ResultPhoto';

const MAX_PHOTO_HEIGHT = 300;
const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.42;
const GLOW_HEIGHT = 72;
const SWEEP_DURATION_MS = 1800;
const SKELETON_WIDTHS = ['70%', '100%', '88%'];

function SweepLine({ distance }) {
  const { colors } = useTheme();
  const offsetY = useSharedValue(-GLOW_HEIGHT);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(-GLOW_HEIGHT);
    offsetY.set(withRepeat(withTiming(distance, { duration: SWEEP_DURATION_MS }), -1));
    return () => cancelAnimation(offsetY);
  }, [distance, offsetY]);

  return (
    <Animated.View style={[styles.sweep, { borderColor: colors.onFill }, animatedStyle]}>
      <LinearGradient
        colors={[colors.scanGlowClear, colors.scanGlow]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function AnalyzingState({ scan }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const photoHeight = Math.min(MAX_PHOTO_HEIGHT, PHOTO_TO_WINDOW_HEIGHT_RATIO * windowHeight);
  const { vin, problemText } = scan.analysisInput ?? {};
  const typedText = vin ?? problemText;
  const progressText = t(vin ? 'vehicle.vin.decoding' : `modes.${scan.mode}.progress`);
  useAnnouncement(progressText);

  return (
    <>
      <ResultPhoto scan={scan} height={photoHeight}>
        <SweepLine distance={photoHeight} />
      </ResultPhoto>
      <Card>
        <View style={styles.heading}>
          <Spinner />
          <AppText aria-live="polite" variant="header" style={styles.progressText}>
            {progressText}
          </AppText>
        </View>
        {Boolean(typedText) && <AppText variant="mono">{typedText}</AppText>}
        {SKELETON_WIDTHS.map((width) => (
          <SkeletonLine key={width} width={width} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  sweep: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    borderBottomWidth: 2,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  progressText: { flex: 1 },
});
