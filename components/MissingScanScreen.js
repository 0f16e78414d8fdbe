import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';
import { useGoBack } from '../hooks/useGoBack';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Spinner } from './Spinner';
import { StateMessage } from './StateMessage';

/** For a route whose scan is not in memory: still loading, or deleted. */
export function MissingScanScreen() {
  const { t } = useTranslation();
  const isLoaded = useStore(useStores().scans, (state) => state.isLoaded);
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader backStyle="close" />}>
      {isLoaded ? (
        <StateMessage
          icon="search-outline"
          tone="neutral"
          title={t('result.missing.title')}
          message={t('result.missing.message')}
        >
          <Button label={t('common.goBack')} onPress={goBack} />
        </StateMessage>
      ) : (
        <Spinner size="large" style={{ flex: 1 }} />
      )}
    </Screen>
  );
}
