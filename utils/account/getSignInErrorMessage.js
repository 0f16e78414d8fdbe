import { MIN_PASSWORD_CHARACTERS } from './credentials.js';

/** Prefers sign-in's own wording of `errorCode` to the general one. */
export function getSignInErrorMessage(errorCode, t) {
  const keys = [`signIn.errors.${errorCode}`, `errors.${errorCode}`];
  return t(keys, { minCharacters: MIN_PASSWORD_CHARACTERS });
}
