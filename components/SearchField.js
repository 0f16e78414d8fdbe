import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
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
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...fieldProps}
    />
  );
}
