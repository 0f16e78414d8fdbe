import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';

const SIZE = 148;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** Decorative: the text below it states the score. `fraction` runs from 0 to 1. */
export function ScoreRing({ fraction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arcs}>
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
      <AppText variant="tabTitle" maxFontSizeMultiplier={1.3}>
        {t('study.percent', { percent: Math.round(fraction * 100) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
