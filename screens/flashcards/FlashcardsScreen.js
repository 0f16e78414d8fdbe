import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MissingScanScreen } from '../../components/MissingScanScreen';
import { useGoBack } from '../../hooks/useGoBack';
import { useScan } from '../../hooks/useScan';
import { DeckMessage } from './DeckMessage';
import { PracticeSession } from './PracticeSession';

export function FlashcardsScreen() {
  const { t } = useTranslation();
  const { scanId } = useLocalSearchParams();
  const goBack = useGoBack();
  const scan = useScan(scanId);

  if (!scan) {
    return <MissingScanScreen />;
  }
  if (scan.flashcards?.length > 0) {
    return <PracticeSession key={scan.id} scan={scan} />;
  }
  return (
    <DeckMessage
      icon="albums-outline"
      tone="violet"
      title={t('study.noCardsTitle')}
      message={t('study.noCardsMessage')}
    >
      <Button label={t('common.goBack')} onPress={goBack} />
    </DeckMessage>
  );
}
