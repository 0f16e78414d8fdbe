import { useTranslation } from 'react-i18next';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const isLargeType = useIsLargeType();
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
      placeholder={isLargeType ? t('common.search') : label}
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
