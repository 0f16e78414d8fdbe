import { useTranslation } from 'react-i18next';
import { UNDO_TIMEOUT_MS } from '../constants/scans';
import { useStores } from '../contexts/StoresContext';
import { useToast } from './useToast';

/** Returns `deleteScans(scanIds)`, which deletes at once and offers Undo. */
export function useDeleteScans() {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { showToast } = useToast();

  return async function deleteScans(scanIds) {
    const { undo } = await scans.deleteScans(scanIds);
    showToast(t('common.scansDeleted', { count: scanIds.length }), {
      actionLabel: t('common.undo'),
      onAction: undo,
      durationMs: UNDO_TIMEOUT_MS,
    });
  };
}
