import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useDateFormats } from '../../hooks/useDateFormats';
import { getNextDueAt } from '../../utils/flashcards/schedule';
import { Deck } from './Deck';
import { DeckMessage } from './DeckMessage';
import { SessionActions } from './SessionActions';
import { SessionScore } from './SessionScore';
import { useEditCard } from './useEditCard';
import { usePracticeSession } from './usePracticeSession';

export function PracticeSession({ scan }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useDateFormats();
  const editCard = useEditCard(scan.id);
  const session = usePracticeSession(scan);
  const { queue, cardCount, gradeCount, lastGrade } = session;
  const nextDueAt = getNextDueAt(scan.flashcards, clock.now());

  if (cardCount === 0) {
    return (
      <DeckMessage
        icon="checkmark-done"
        tone="success"
        title={t('study.nothingDueTitle')}
        message={nextDueAt && t('study.nothingDueMessage', { date: formatDate(nextDueAt) })}
      >
        <Button
          label={t('study.practiceAll')}
          onPress={() => session.restartSession(scan.flashcards)}
        />
      </DeckMessage>
    );
  }

  const [card] = queue;
  const totalCount = gradeCount + queue.length;
  const title = card
    ? t('study.progress', { position: gradeCount + 1, totalCount })
    : t('study.flashcards');
  const header = (
    <ScreenHeader title={title} backStyle="close">
      {card && (
        <IconButton
          icon="create-outline"
          label={t('study.editCard')}
          onPress={() => editCard(card)}
        />
      )}
      <IconButton
        icon="arrow-undo-outline"
        label={t('study.undo')}
        disabled={!lastGrade}
        onPress={session.undoGrade}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<SessionActions session={session} />}>
      <ProgressBar fraction={gradeCount / totalCount} label={t('study.progressLabel')} />
      {card ? (
        <Deck queue={queue} gradeCount={gradeCount} />
      ) : (
        <SessionScore session={session} nextDueAt={nextDueAt} />
      )}
    </Screen>
  );
}
