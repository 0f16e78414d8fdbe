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
