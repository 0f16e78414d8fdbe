import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Title } from '../../components/Title';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormats } from '../../hooks/useDateFormats';
import { ScoreRing } from './ScoreRing';

export function SessionScore({ session, nextDueAt }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const { firstTryCount, cardCount, missedCards } = session;
  const scoreText = t('study.score', { firstTryCount, cardCount });
  useAnnouncement(scoreText);

  return (
    <>
      <View style={styles.score}>
        <ScoreRing fraction={firstTryCount / cardCount} />
        <View aria-live="polite" style={styles.texts}>
          <Title isCentered>
            {t(missedCards.length === 0 ? 'study.perfectTitle' : 'study.finishedTitle')}
          </Title>
          <AppText color="secondaryText" isCentered>
            {scoreText}
          </AppText>
        </View>
        {nextDueAt && (
          <Badge
            tone="violet"
            icon="calendar-outline"
            label={t('study.nextReview', { date: formatDate(nextDueAt) })}
          />
        )}
      </View>
      <ListSection title={t('study.missed')}>
        {missedCards.map((card) => (
          <ListRow key={card.id} title={card.question} subtitle={card.answer} />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  score: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingVertical: SPACING.screen,
  },
  texts: { gap: SPACING.xs },
});
