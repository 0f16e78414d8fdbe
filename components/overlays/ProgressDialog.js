import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

export function ProgressDialog({ title, progressStore, onClose }) {
  const { t } = useTranslation();
  const { fraction, text } = useStore(progressStore);
  return (
    <Dialog title={title} actions={[{ label: t('common.cancel'), onPress: () => onClose() }]}>
      <ProgressBar fraction={fraction} label={title} />
      <AppText variant="footnote" color="secondaryText">
        {text}
      </AppText>
    </Dialog>
  );
}
