import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';

/** The Flashcards screen while there is no card to show. It takes StateMessage's props. */
export function DeckMessage(messageProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('study.flashcards')} backStyle="close" />}>
      <StateMessage {...messageProps} />
    </Screen>
  );
}
