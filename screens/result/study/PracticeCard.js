import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { countDueCards, getNextDueAt } from '../../../utils/flashcards/schedule';

export function PracticeCard({ scan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useServices();
  const { formatDate } = useDateFormats();
  const now = clock.now();
  const dueCount = countDueCards(scan, now);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="albums-outline" tone="violet" />
        <View style={styles.texts}>
          <AppText variant="header">
            {t('study.cardCount', { count: scan.flashcards.length })}
          </AppText>
          {dueCount > 0 ? (
            <Caption color="violetText" text={t('study.dueCount', { count: dueCount })} />
          ) : (
            <Caption
              text={t('study.nextReview', { date: formatDate(getNextDueAt(scan.flashcards, now)) })}
            />
          )}
        </View>
      </View>
      <Button
        label={t('study.practice')}
        onPress={() => router.navigate(`/flashcards/${scan.id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
