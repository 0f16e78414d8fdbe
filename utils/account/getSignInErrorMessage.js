/** The general messages for some codes speak of analyses, so sign-in has its own for those. */
export function getSignInErrorMessage(errorCode, t) {
  return t([`signIn.errors.${errorCode}`, `errors.${errorCode}`]);
}
