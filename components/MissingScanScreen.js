import { useTranslation } from 'react-i18next';
import { useStores } from '../contexts/StoresContext';
import { MissingRecordScreen } from './MissingRecordScreen';

/** For a route whose scan is not in memory: still loading, or deleted. */
export function MissingScanScreen() {
  const { t } = useTranslation();
  const { scans } = useStores();
  return (
    <MissingRecordScreen
      store={scans}
      title={t('result.missing.title')}
      message={t('result.missing.message')}
    />
  );
}
