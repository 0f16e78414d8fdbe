import { normalizeEmail, normalizeEmailCode } from '../../utils/account/credentials.js';
import { getErrorCode } from '../../utils/AppError.js';

/** The account store's sign-in actions. Each rejects with an AppError. */
export function createSignInActions({ backend, store, setUser, refreshAccount }) {
  function dismissSignInError() {
    store.setState({ signInErrorCode: null });
  }

  /** Runs `authenticate`, and keeps its failure in `signInErrorCode` for the Account screen. */
  async function signIn(authenticate) {
    dismissSignInError();
    try {
      const outcome = await authenticate();
      setUser(await backend.getUser());
      refreshAccount();
      return outcome;
    } catch (error) {
      store.setState({ signInErrorCode: getErrorCode(error) });
      throw error;
    }
  }

  return {
    dismissSignInError,

    signInWithPassword({ email, password }) {
      return signIn(() => backend.signInWithPassword({ email: normalizeEmail(email), password }));
    },

    createUserWithPassword({ email, password }) {
      return signIn(() =>
        backend.createUserWithPassword({ email: normalizeEmail(email), password }),
      );
    },

    async sendEmailCode({ email, lang }) {
      await backend.issueEmailCode({ email: normalizeEmail(email), lang });
    },

    /** Also verifies the address of a signed-in user. Resolves with `{ isPasswordRemoved }`. */
    signInWithEmailCode({ email, code }) {
      return signIn(async () => {
        const { customToken, isPasswordRemoved } = await backend.verifyEmailCode({
          email: normalizeEmail(email),
          code: normalizeEmailCode(code),
        });
        await backend.signInWithToken(customToken);
        return { isPasswordRemoved };
      });
    },

    setPassword(password) {
      return backend.setPassword(password, { uid: store.getState().user.uid });
    },

    async signOut() {
      dismissSignInError();
      await backend.signOutUser(store.getState().user.uid);
    },
  };
}
