import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { useOverlayStore } from '../contexts/OverlayContext';
import { ErrorCode } from '../functions/shared/errorCodes';

/**
 * Returns `runTask(title, task)`, which shows a progress dialog while `task({ signal, setProgress,
 * onFileProgress })` runs. It resolves to the task's result, or to null if the user cancelled.
 */
export function useProgressTask() {
  const { t } = useTranslation();
  const overlayStore = useOverlayStore();

  return async function runTask(title, task) {
    const abortController = new AbortController();
    const progressStore = createStore(() => ({ fraction: 0, text: t('common.preparing') }));
    overlayStore
      .openModal('progress', { title, progressStore })
      .then(() => abortController.abort());
    const closeDialog = overlayStore.getState().modal.close;

    function onFileProgress({ completedCount, totalCount }) {
      const text = t('common.fileProgress', {
        fileNumber: Math.min(completedCount + 1, totalCount),
        totalCount,
      });
      progressStore.setState({ fraction: completedCount / totalCount, text });
    }

    try {
      return await task({
        signal: abortController.signal,
        setProgress: progressStore.setState,
        onFileProgress,
      });
    } catch (error) {
      if (error.code !== ErrorCode.CANCELLED) {
        throw error;
      }
      return null;
    } finally {
      closeDialog();
    }
  };
}
