import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) {
  const { t } = useTranslation();
  const actions = [
    { label: cancelLabel ?? t('common.cancel'), onPress: () => onClose(false) },
    {
      label: confirmLabel,
      variant: isDestructive ? 'destructive' : 'primary',
      onPress: () => onClose(true),
    },
  ];
  return (
    <Dialog title={title} message={message} actions={actions} onDismiss={onClose}>
      {content}
    </Dialog>
  );
}
