import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useStores } from '../../contexts/StoresContext';
import { EMAIL_CODE_DIGIT_COUNT, EMAIL_CODE_LIFETIME_MINUTES } from '../../functions/shared/limits';
import { useToast } from '../../hooks/useToast';
import {
  normalizeEmail,
  normalizeEmailCode,
  validateEmailCode,
} from '../../utils/account/credentials';
import { StepLayout } from './StepLayout';
import { useSignInForm } from './useSignInForm';

/** Without `onChangeEmail` the address is fixed. `onAccepted` receives `{ isPasswordRemoved }`. */
export function EnterCodeStep({ email, onAccepted, onChangeEmail }) {
  const { t, i18n } = useTranslation();
  const { account } = useStores();
  const { showToast } = useToast();
  const [code, setCode] = useState('');

  const form = useSignInForm({
    validate: () => [validateEmailCode(code)],
    submit: async () => onAccepted(await account.signInWithEmailCode({ email, code })),
  });

  async function resendCode() {
    await account.sendEmailCode({ email, lang: i18n.language });
    setCode('');
    showToast(t('signIn.code.resent'));
  }

  return (
    <StepLayout
      icon="mail-unread-outline"
      title={t('signIn.code.title')}
      message={t('signIn.code.message', {
        email: normalizeEmail(email),
        minutes: EMAIL_CODE_LIFETIME_MINUTES,
      })}
      submitLabel={t('signIn.code.submit')}
      form={form}
      alternatives={
        <>
          <Button
            variant="outline"
            label={t('signIn.code.resend')}
            onPress={() => form.runRequest(resendCode)}
          />
          {onChangeEmail && (
            <Button variant="plain" label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
          )}
        </>
      }
    >
      <TextField
        label={t('signIn.code.label', { digitCount: EMAIL_CODE_DIGIT_COUNT })}
        fill="card"
        variant="title"
        style={styles.code}
        value={code}
        error={form.errors.code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onChangeText={form.createChangeHandler((input) => setCode(normalizeEmailCode(input)))}
        onSubmitEditing={form.submitForm}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 10, fontVariant: ['tabular-nums'] },
});
