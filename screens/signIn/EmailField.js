import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      placeholder={t('signIn.emailExample')}
      icon="mail-outline"
      fill="card"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
