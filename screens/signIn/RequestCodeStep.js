import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStores } from '../../contexts/StoresContext';
import { EMAIL_CODE_DIGIT_COUNT } from '../../functions/shared/limits';
import { validateEmail } from '../../utils/account/credentials';
import { EmailField } from './EmailField';
import { CodePurpose } from './signInSteps';
import { StepLayout } from './StepLayout';
import { useSignInForm } from './useSignInForm';

export function RequestCodeStep({ purpose, email, onEmailChange, onCodeSent, onUsePassword }) {
  const { t, i18n } = useTranslation();
  const { account } = useStores();
  const isEmailEditable = purpose !== CodePurpose.VERIFY_EMAIL;

  const form = useSignInForm({
    validate: () => [validateEmail(email)],
    submit: async () => {
      await account.sendEmailCode({ email, lang: i18n.language });
      onCodeSent();
    },
  });

  return (
    <StepLayout
      icon="mail-outline"
      title={t(`signIn.${purpose}.title`)}
      message={t(`signIn.${purpose}.message`, { digitCount: EMAIL_CODE_DIGIT_COUNT })}
      submitLabel={t('signIn.request.submit')}
      form={form}
      alternatives={
        isEmailEditable && (
          <Button variant="plain" label={t('signIn.request.usePassword')} onPress={onUsePassword} />
        )
      }
    >
      <EmailField
        value={email}
        error={form.errors.email}
        readOnly={!isEmailEditable}
        enterKeyHint="send"
        onChangeText={form.createChangeHandler(onEmailChange)}
        onSubmitEditing={form.submitForm}
      />
    </StepLayout>
  );
}
