import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/tokens';
import { useGoBack } from '../../hooks/useGoBack';
import { Outcome } from '../../utils/flashcards/outcomes';

/** The cooldown covers the end screen's buttons too, which replace the grades under the finger. */
export function SessionActions({ session }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { queue, missedCards, isCoolingDown, gradeCurrentCard, restartSession } = session;
  const hasMissedCards = missedCards.length > 0;

  if (queue.length > 0) {
    return (
      <View style={[styles.actions, styles.row, isCoolingDown && styles.coolingDown]}>
        <Button
          variant="warning"
          icon="refresh"
          label={t('study.again')}
          onPress={() => gradeCurrentCard(Outcome.AGAIN)}
          style={styles.grade}
        />
        <Button
          icon="checkmark"
          label={t('study.knew')}
          onPress={() => gradeCurrentCard(Outcome.KNEW)}
          style={styles.grade}
        />
      </View>
    );
  }
  return (
    <View key="end" style={[styles.actions, isCoolingDown && styles.coolingDown]}>
      {hasMissedCards && (
        <Button
          icon="refresh"
          label={t('study.restartMissed', { count: missedCards.length })}
          onPress={() => restartSession(missedCards)}
        />
      )}
      <Button
        variant={hasMissedCards ? 'outline' : 'primary'}
        label={t('common.done')}
        onPress={goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  grade: { flexGrow: 1, minWidth: '48%' },
  coolingDown: { pointerEvents: 'none' },
});
