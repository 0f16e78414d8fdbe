import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useGoBack } from '../hooks/useGoBack';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenSpinner } from './Spinner';
import { StateMessage } from './StateMessage';

/** For a route whose record is not in `store`: a spinner until it is loaded, then the message. */
export function MissingRecordScreen({ store, title, message }) {
  const { t } = useTranslation();
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader backStyle="close" />}>
      {isLoaded ? (
        <StateMessage icon="search-outline" tone="neutral" title={title} message={message}>
          <Button label={t('common.goBack')} onPress={goBack} />
        </StateMessage>
      ) : (
        <ScreenSpinner />
      )}
    </Screen>
  );
}
