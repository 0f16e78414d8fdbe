import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { MIN_PASSWORD_CHARACTERS } from '../../utils/account/credentials';

export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('signIn.password')}
      icon="lock-closed-outline"
      fill="card"
      placeholder={
        isNew ? t('signIn.passwordHint', { minCharacters: MIN_PASSWORD_CHARACTERS }) : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          size={20}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
