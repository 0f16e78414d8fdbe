import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useGoBack } from '../hooks/useGoBack';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Spinner } from './Spinner';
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
        <Spinner size="large" style={styles.spinner} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
