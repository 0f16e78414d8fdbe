import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';

const SIZE = 148;
const COMPACT_SIZE = 112;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** Decorative: the text below it states the score. `fraction` runs from 0 to 1. */
export function ScoreRing({ fraction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useIsCompact() ? COMPACT_SIZE : SIZE;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.arcs}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={fraction === 1 ? colors.successText : colors.accent}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <AppText variant="tabTitle" maxFontSizeMultiplier={1}>
        {t('study.percent', { percent: Math.round(fraction * 100) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
