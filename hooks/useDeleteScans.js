import { useTranslation } from 'react-i18next';
import { useStores } from '../contexts/StoresContext';
import { useToast } from './useToast';

/** Returns `deleteScans(scanIds)`, which deletes at once and offers Undo. */
export function useDeleteScans() {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { showUndoToast } = useToast();

  return async function deleteScans(scanIds) {
    const { undo } = await scans.deleteScans(scanIds);
    showUndoToast(t('common.scansDeleted', { count: scanIds.length }), undo);
  };
}
