import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import {
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../../utils/account/credentials';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { StepLayout } from './StepLayout';
import { useSignInForm } from './useSignInForm';

/** Signs in with a password, or with `isNewUser` creates the account. */
export function PasswordStep({
  isNewUser,
  email,
  password,
  onEmailChange,
  onPasswordChange,
  onSignedIn,
  onSwitch,
  onUseCode,
  onForgotPassword,
}) {
  const { t } = useTranslation();
  const { account } = useStores();
  const passwordRef = useRef(null);
  const textKey = isNewUser ? 'signIn.create' : 'signIn.login';

  const form = useSignInForm({
    validate: () => [
      validateEmail(email),
      isNewUser ? validateNewPassword(password) : validatePassword(password),
    ],
    submit: async () => {
      const signIn = isNewUser ? account.createUserWithPassword : account.signInWithPassword;
      await signIn({ email, password });
      onSignedIn();
    },
  });

  return (
    <StepLayout
      icon={isNewUser ? 'person-add-outline' : 'person-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      submitLabel={t(`${textKey}.submit`)}
      form={form}
      alternatives={
        <>
          <Button
            variant="outline"
            icon="mail-outline"
            label={t('signIn.login.useCode')}
            onPress={onUseCode}
          />
          <Button variant="plain" label={t(`${textKey}.switch`)} onPress={onSwitch} />
          {isNewUser && <LegalLinks />}
        </>
      }
    >
      <EmailField
        value={email}
        error={form.errors.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={form.createChangeHandler(onEmailChange)}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isNewUser}
        value={password}
        error={form.errors.password}
        onChangeText={form.createChangeHandler(onPasswordChange)}
        onSubmitEditing={form.submitForm}
      />
      {!isNewUser && (
        <TextButton
          label={t('signIn.login.forgotPassword')}
          style={styles.forgotPassword}
          onPress={onForgotPassword}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
});
