import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      size={18}
      color="secondaryText"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...fieldProps}
    />
  );
}
