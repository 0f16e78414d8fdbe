import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns the question to ask before typed text is dropped, or null while `vinInput` has none. */
export function useConfirmDiscardVin(vinInput) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();

  function confirmDiscard() {
    return confirmAction({
      title: t('vehicle.vin.discardTitle'),
      confirmLabel: t('vehicle.vin.discard'),
      isDestructive: true,
    });
  }

  return vinInput.hasTypedText ? confirmDiscard : null;
}
