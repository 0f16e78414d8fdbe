import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { UNDO_TIMEOUT_MS } from '../constants/scans';
import { useOverlayStore } from '../contexts/OverlayContext';
import { useServices } from '../contexts/ServicesContext';
import { AppError } from '../utils/AppError';
import { getErrorMessage } from '../utils/getErrorMessage';

export const ERROR_DURATION_MS = 6000;

export function useToast() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const overlayStore = useOverlayStore();

  return useMemo(() => {
    /** `options` takes `actionLabel`, `onAction` and `durationMs`. */
    function showToast(message, options) {
      overlayStore.showToast({ message, ...options });
    }

    function showUndoToast(message, undo) {
      showToast(message, {
        actionLabel: t('common.undo'),
        onAction: undo,
        durationMs: UNDO_TIMEOUT_MS,
      });
    }

    function showError(error) {
      if (!(error instanceof AppError)) {
        crashReporter.reportError(error);
      }
      showToast(getErrorMessage(error, t), { durationMs: ERROR_DURATION_MS });
    }

    return { showToast, showUndoToast, showError };
  }, [crashReporter, overlayStore, t]);
}
