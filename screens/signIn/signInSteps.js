export const SignInStep = Object.freeze({
  PASSWORD: 'password',
  CREATE_ACCOUNT: 'createAccount',
  REQUEST_CODE: 'requestCode',
  ENTER_CODE: 'enterCode',
  NEW_PASSWORD: 'newPassword',
});

/** Each value is also the key of its strings in the `signIn` namespace. */
export const CodePurpose = Object.freeze({
  SIGN_IN: 'request',
  RESET_PASSWORD: 'reset',
  VERIFY_EMAIL: 'verify',
});

/** Returns the step that going back from `step` shows, or null if that closes the screen. */
export function getPreviousStep({ name, purpose }) {
  if (name === SignInStep.ENTER_CODE) {
    return { name: SignInStep.REQUEST_CODE, purpose };
  }
  const followsPasswordStep =
    name === SignInStep.CREATE_ACCOUNT ||
    (name === SignInStep.REQUEST_CODE && purpose !== CodePurpose.VERIFY_EMAIL);
  return followsPasswordStep ? { name: SignInStep.PASSWORD } : null;
}
