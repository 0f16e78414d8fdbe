import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';

export const TEST_EMAIL = 'reader@example.com';
export const TEST_PASSWORD = 'correct horse';
export const TEST_EMAIL_CODE = '482913';

/** The identity half of the fake backend. It starts with an anonymous user. */
export function createFakeAuth({ assertOnline }) {
  const loginsByEmail = new Map();
  const emailsWithCode = new Set();
  const listeners = new Set();
  let userCount = 0;
  let accountUser = null;
  let anonymousUser = createAnonymousUser();

  function createAnonymousUser() {
    userCount += 1;
    const uid = `anonymous-${userCount}`;
    return { uid, email: null, isAnonymous: true, isEmailVerified: false };
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener(accountUser ?? anonymousUser));
  }

  function addLogin({ email = TEST_EMAIL, password = TEST_PASSWORD, isEmailVerified = true } = {}) {
    userCount += 1;
    const uid = loginsByEmail.get(email)?.uid ?? `user-${userCount}`;
    loginsByEmail.set(email, { uid, email, password, isEmailVerified });
    return loginsByEmail.get(email);
  }

  function setAccountUser({ uid, email, isEmailVerified }) {
    accountUser = { uid, email, isAnonymous: false, isEmailVerified };
    notifyListeners();
    return accountUser;
  }

  function getCaller(uid) {
    if (!accountUser && !anonymousUser && !uid) {
      assertOnline();
      anonymousUser = createAnonymousUser();
      notifyListeners();
    }
    const user = [accountUser, anonymousUser].find((held) => held && (!uid || held.uid === uid));
    if (!user) {
      throw new AppError(ErrorCode.IDENTITY_UNAVAILABLE, `uid=${uid} is not signed in`);
    }
    return user;
  }

  function issueEmailCode({ email }) {
    emailsWithCode.add(email);
    return {};
  }

  function verifyEmailCode({ email, code }, caller) {
    if (code !== TEST_EMAIL_CODE) {
      throw new AppError(ErrorCode.CODE_INVALID, 'The code does not match');
    }
    if (!emailsWithCode.delete(email)) {
      throw new AppError(ErrorCode.CODE_EXPIRED, 'No code is open for the address');
    }
    const login = loginsByEmail.get(email) ?? addLogin({ email, password: null });
    const isPasswordRemoved = !login.isEmailVerified && caller.uid !== login.uid;
    addLogin({ email, password: isPasswordRemoved ? null : login.password });
    return { customToken: email, isPasswordRemoved };
  }

  const methods = {
    getUser: jest.fn(async () => getCaller()),
    subscribeToUser: jest.fn((listener) => {
      listeners.add(listener);
      listener(accountUser ?? anonymousUser);
      return () => listeners.delete(listener);
    }),
    signOutUser: jest.fn(async (uid) => {
      accountUser = accountUser?.uid === uid ? null : accountUser;
      anonymousUser = anonymousUser?.uid === uid ? null : anonymousUser;
      notifyListeners();
    }),
    signInWithPassword: jest.fn(async ({ email, password }) => {
      assertOnline();
      if (loginsByEmail.get(email)?.password !== password) {
        throw new AppError(ErrorCode.CREDENTIALS_INVALID, 'The credentials do not match');
      }
      setAccountUser(loginsByEmail.get(email));
    }),
    createUserWithPassword: jest.fn(async ({ email, password }) => {
      assertOnline();
      if (loginsByEmail.has(email)) {
        throw new AppError(ErrorCode.EMAIL_IN_USE, 'The address has an account');
      }
      setAccountUser(addLogin({ email, password, isEmailVerified: false }));
    }),
    signInWithToken: jest.fn(async (email) => {
      setAccountUser(loginsByEmail.get(email));
    }),
    setPassword: jest.fn(async (password, { uid }) => {
      assertOnline();
      loginsByEmail.get(getCaller(uid).email).password = password;
    }),
  };

  return { methods, addLogin, setAccountUser, getCaller, issueEmailCode, verifyEmailCode };
}
