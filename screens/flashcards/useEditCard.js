import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useToast } from '../../hooks/useToast';
import { removeCard, restoreCard, updateCard } from '../../utils/flashcards/cardUpdates';
import { CardEditor } from './CardEditor';

/** Returns `editCard(card)`, which opens the dialog that changes or deletes a card of the scan. */
export function useEditCard(scanId) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { showModal } = useDialogs();
  const { showUndoToast } = useToast();

  async function deleteCard(card) {
    await scans.updateScan(scanId, (scan) => removeCard(scan, card.id));
    showUndoToast(t('study.cardDeleted'), () =>
      scans.updateScan(scanId, (scan) => restoreCard(scan, card)),
    );
  }

  return function editCard(card) {
    return showModal((close) => (
      <CardEditor
        card={card}
        onSave={(changes) => scans.updateScan(scanId, (scan) => updateCard(scan, card.id, changes))}
        onDelete={() => deleteCard(card)}
        onClose={close}
      />
    ));
  };
}
