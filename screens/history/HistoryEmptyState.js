import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';

export function HistoryEmptyState({ hasScans, onShowAll }) {
  const { t } = useTranslation();
  const router = useRouter();

  if (hasScans) {
    return (
      <StateMessage
        icon="search-outline"
        tone="neutral"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message')}
      >
        <Button label={t('history.noMatch.action')} variant="outline" onPress={onShowAll} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="time-outline"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    >
      <Button label={t('history.empty.action')} onPress={() => router.navigate('/')} />
    </StateMessage>
  );
}
