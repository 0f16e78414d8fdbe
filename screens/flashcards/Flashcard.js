import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { DURATIONS_MS, RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeType } from '../../hooks/useIsLargeType';

const EDGE_ON_DEGREES = -90;
const PERSPECTIVE = 1200;
const MAX_TITLE_TEXT_CHARACTERS = 110;

/** Starts on the question. A press turns it over. */
export function Flashcard({ card }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const rotationDegrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));
  const side = t(isAnswerShown ? 'study.answer' : 'study.question');
  const text = isAnswerShown ? card.answer : card.question;
  const label = t('study.cardSide', { side, text });
  useAnnouncement(label);

  function flipCard() {
    setIsAnswerShown(!isAnswerShown);
    rotationDegrees.set(
      withSequence(
        withTiming(EDGE_ON_DEGREES, { duration: 0 }),
        withTiming(0, { duration: DURATIONS_MS.normal }),
      ),
    );
  }

  return (
    <Animated.View
      aria-live="polite"
      style={[styles.container, { backgroundColor: colors.card }, rotationStyle]}
    >
      <Touchable
        aria-label={label}
        accessibilityHint={t('study.tapToFlip')}
        onPress={flipCard}
        style={[styles.card, { borderColor: colors.border }]}
      >
        <Badge tone={isAnswerShown ? 'success' : 'violet'} label={side} />
        <View style={styles.texts}>
          {isAnswerShown && (
            <AppText color="secondaryText" isCentered>
              {card.question}
            </AppText>
          )}
          <AppText
            variant={isLargeType || text.length > MAX_TITLE_TEXT_CHARACTERS ? 'header' : 'title'}
            isCentered
          >
            {text}
          </AppText>
        </View>
        <View style={styles.hint}>
          <Icon name="sync-outline" size={16} color="secondaryText" />
          <AppText variant="footnote" color="secondaryText">
            {t('study.tapToFlip')}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, borderRadius: RADII.card },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.screen },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
