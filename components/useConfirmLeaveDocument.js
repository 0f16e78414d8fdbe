import { useTranslation } from 'react-i18next';
import { useStores } from '../contexts/StoresContext';
import { useDialogs } from '../hooks/useDialogs';
import { useToast } from '../hooks/useToast';
import { Dialog } from './overlays/Dialog';

/** Returns `confirmLeave(scanId)`, which asks about unsaved pages and resolves to whether to leave. */
export function useConfirmLeaveDocument() {
  const { t } = useTranslation();
  const { documents, scans } = useStores();
  const { showModal } = useDialogs();
  const { showError } = useToast();

  return async function confirmLeave(scanId) {
    const scan = scans.getScan(scanId);
    if (!scan?.draftPages) {
      return true;
    }

    const kind = scan.pages ? 'edits' : 'capture';
    const count = scan.draftPages.length;
    const choice = await showModal((close) => (
      <Dialog
        title={t(`document.leave.${kind}.title`)}
        message={t(`document.leave.${kind}.message`, { count })}
        onDismiss={() => close()}
        actions={[
          { label: t('document.leave.keep'), variant: 'primary', onPress: () => close('keep') },
          {
            label: t(`document.leave.${kind}.discard`, { count }),
            variant: 'danger',
            onPress: () => close('discard'),
          },
          { label: t('common.cancel'), onPress: () => close() },
        ]}
      />
    ));
    if (choice === 'discard') {
      // Not awaited, so that the screen is gone before its scan is.
      documents.discardDraft(scanId).catch(showError);
    }
    return choice !== undefined;
  };
}
