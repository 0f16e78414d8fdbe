import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../TextField';
import { Dialog } from './Dialog';

/** Asks for one non-empty text of at most `maxLength` characters. `fieldProps` go to the field. */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  maxLength,
  confirmLabel,
  fieldProps,
  onClose,
}) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const text = value.trim();
  const isTooLong = text.length > maxLength;
  const isValid = text !== '' && !isTooLong;

  function submitText() {
    if (isValid) {
      onClose(text);
    }
  }

  const actions = [
    { label: t('common.cancel'), onPress: () => onClose() },
    {
      label: confirmLabel ?? t('common.save'),
      variant: 'primary',
      disabled: !isValid,
      onPress: submitText,
    },
  ];
  // A stray tap on the backdrop must not discard what was typed.
  const onDismiss = value === initialValue ? onClose : undefined;

  return (
    <Dialog title={title} message={message} actions={actions} onDismiss={onDismiss}>
      <TextField
        label={label}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={submitText}
        error={isTooLong ? t('common.tooLong', { maxLength }) : null}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        {...fieldProps}
      />
    </Dialog>
  );
}
