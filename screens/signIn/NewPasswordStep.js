import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStores } from '../../contexts/StoresContext';
import { validateNewPassword } from '../../utils/account/credentials';
import { PasswordField } from './PasswordField';
import { StepLayout } from './StepLayout';
import { useSignInForm } from './useSignInForm';

export function NewPasswordStep({ isPasswordRemoved, onSaved, onSkip }) {
  const { t } = useTranslation();
  const { account } = useStores();
  const [password, setPassword] = useState('');

  const form = useSignInForm({
    validate: () => [validateNewPassword(password)],
    submit: async () => {
      await account.setPassword(password);
      onSaved();
    },
  });

  return (
    <StepLayout
      icon="key-outline"
      title={t('signIn.setPassword.title')}
      message={t('signIn.setPassword.message')}
      submitLabel={t('signIn.setPassword.submit')}
      form={form}
      alternatives={
        <Button variant="plain" label={t('signIn.setPassword.skip')} onPress={onSkip} />
      }
    >
      {isPasswordRemoved && (
        <Notice
          icon="shield-checkmark-outline"
          title={t('signIn.setPassword.removedTitle')}
          message={t('signIn.setPassword.removedMessage')}
        />
      )}
      <PasswordField
        isNew
        label={t('signIn.newPassword')}
        value={password}
        error={form.errors.password}
        onChangeText={form.createChangeHandler(setPassword)}
        onSubmitEditing={form.submitForm}
      />
    </StepLayout>
  );
}
