import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useGoBack } from '../../hooks/useGoBack';
import { useToast } from '../../hooks/useToast';
import { EnterCodeStep } from './EnterCodeStep';
import { NewPasswordStep } from './NewPasswordStep';
import { PasswordStep } from './PasswordStep';
import { RequestCodeStep } from './RequestCodeStep';
import { CodePurpose, getPreviousStep, SignInStep } from './signInSteps';

const FIRST_SIGN_IN_STEP = { name: SignInStep.PASSWORD };
const FIRST_VERIFICATION_STEP = {
  name: SignInStep.REQUEST_CODE,
  purpose: CodePurpose.VERIFY_EMAIL,
};

/** Returns to the previous screen when done. `?intent=verify` verifies the signed-in address. */
export function SignInScreen() {
  const { t } = useTranslation();
  const { intent } = useLocalSearchParams();
  const { user, isSignedIn } = useAccount();
  const { showToast } = useToast();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [wasSignedInAtOpen] = useState(isSignedIn);
  const [typedEmail, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [chosenStep, setStep] = useState(null);
  const isVerification = intent === 'verify' && isSignedIn;
  const email = isVerification ? user.email : typedEmail;
  const step = chosenStep ?? (isVerification ? FIRST_VERIFICATION_STEP : FIRST_SIGN_IN_STEP);
  const previousStep = getPreviousStep(step);
  const showPreviousStep = () => setStep(previousStep);
  useAndroidBack(isFocused && previousStep ? showPreviousStep : null);

  function finishWithToast(messageKey) {
    showToast(t(messageKey));
    goBack();
  }

  function requestCode(purpose) {
    setStep({ name: SignInStep.REQUEST_CODE, purpose });
  }

  function handleCodeAccepted({ isPasswordRemoved }) {
    if (isPasswordRemoved || step.purpose === CodePurpose.RESET_PASSWORD) {
      setStep({ name: SignInStep.NEW_PASSWORD, isPasswordRemoved });
    } else {
      finishWithToast(isVerification ? 'signIn.verified' : 'signIn.signedIn');
    }
  }

  function renderStep() {
    const isNewUser = step.name === SignInStep.CREATE_ACCOUNT;
    switch (step.name) {
      case SignInStep.REQUEST_CODE:
        return (
          <RequestCodeStep
            purpose={step.purpose}
            email={email}
            onEmailChange={setEmail}
            onCodeSent={() => setStep({ name: SignInStep.ENTER_CODE, purpose: step.purpose })}
            onUsePassword={showPreviousStep}
          />
        );
      case SignInStep.ENTER_CODE:
        return (
          <EnterCodeStep
            email={email}
            onAccepted={handleCodeAccepted}
            onChangeEmail={isVerification ? undefined : showPreviousStep}
          />
        );
      case SignInStep.NEW_PASSWORD:
        return (
          <NewPasswordStep
            isPasswordRemoved={step.isPasswordRemoved}
            onSaved={() => finishWithToast('signIn.setPassword.saved')}
            onSkip={() => finishWithToast('signIn.signedIn')}
          />
        );
      default:
        return (
          <PasswordStep
            key={step.name}
            isNewUser={isNewUser}
            email={email}
            onEmailChange={setEmail}
            password={password}
            onPasswordChange={setPassword}
            onSignedIn={() => finishWithToast('signIn.signedIn')}
            onSwitch={() =>
              setStep({ name: isNewUser ? SignInStep.PASSWORD : SignInStep.CREATE_ACCOUNT })
            }
            onUseCode={() => requestCode(CodePurpose.SIGN_IN)}
            onForgotPassword={() => requestCode(CodePurpose.RESET_PASSWORD)}
          />
        );
    }
  }

  if (wasSignedInAtOpen && intent !== 'verify') {
    return <Redirect href="/account" />;
  }
  return <Screen header={<ScreenHeader backStyle="close" />}>{renderStep()}</Screen>;
}
