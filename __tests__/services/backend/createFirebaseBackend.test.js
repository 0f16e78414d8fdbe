import { runInThisContext } from 'node:vm';
import { deleteApp, getApps } from 'firebase/app';
import { getAuth, inMemoryPersistence } from 'firebase/auth';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { createFirebaseBackend } from '../../../services/backend/createFirebaseBackend';
import { startFakeFirebase } from './startFakeFirebase';

const FIREBASE_CONFIG = { apiKey: 'test-key', projectId: 'demo-kenlet' };
const CREDENTIALS = { email: 'reader@example.com', password: 'correct' };

// Expo's fetch needs a native module, so the SDK gets Node's own.
globalThis.fetch = runInThisContext('fetch');

// Auth leaves its request timeout running after a transport failure.
jest.useFakeTimers();

let firebase;
let backend;

function createErrorReply(status, statusName, details) {
  return { status, json: { error: { status: statusName, message: statusName, details } } };
}

beforeEach(async () => {
  firebase = await startFakeFirebase();
  backend = createFirebaseBackend({
    firebaseConfig: FIREBASE_CONFIG,
    persistence: inMemoryPersistence,
    emulator: firebase.emulator,
  });
});

afterEach(async () => {
  await Promise.all(getApps().map((app) => getAuth(app).signOut()));
  await Promise.all(getApps().map(deleteApp));
  await firebase.close();
});

describe('identity', () => {
  test('creates one anonymous user for parallel first calls', async () => {
    const replies = await Promise.all([backend.analyze({}), backend.translate({})]);

    expect(replies).toEqual([{ uid: 'anonymous-1' }, { uid: 'anonymous-1' }]);
  });

  test('calls as the account after sign-in', async () => {
    await backend.getUser();
    await backend.signInWithPassword(CREDENTIALS);

    expect(await backend.analyze({})).toEqual({ uid: 'account-1' });
  });

  test('returns to the same anonymous user after sign-out', async () => {
    const anonymousUser = await backend.getUser();
    await backend.signInWithPassword(CREDENTIALS);

    await backend.signOutUser('account-1');

    expect(await backend.getUser()).toEqual(anonymousUser);
  });

  test('runs a call for the anonymous uid as that user while signed in', async () => {
    const { uid } = await backend.getUser();
    await backend.signInWithPassword(CREDENTIALS);

    expect(await backend.cancelAnalysis({}, { uid })).toEqual({ uid });
  });

  test('rejects a call for a uid that is not signed in', async () => {
    await backend.getUser();

    await expect(backend.cancelAnalysis({}, { uid: 'account-1' })).rejects.toMatchObject({
      code: ErrorCode.IDENTITY_UNAVAILABLE,
    });
  });

  test('replaces an anonymous user that Auth no longer knows', async () => {
    const { uid } = await backend.getUser();
    firebase.deletedUids.add(uid);

    expect(await backend.analyze({})).toEqual({ uid: 'anonymous-2' });
  });

  test('replaces an anonymous user that a function reports as deleted', async () => {
    const details = { errorCode: ErrorCode.ACCOUNT_DELETED };
    firebase.handleCall.mockReturnValueOnce(createErrorReply(403, 'PERMISSION_DENIED', details));

    expect(await backend.analyze({})).toEqual({ uid: 'anonymous-2' });
  });

  test('repeats a call once when the function rejects a stale token', async () => {
    firebase.handleCall.mockReturnValueOnce(createErrorReply(401, 'UNAUTHENTICATED'));

    expect(await backend.analyze({})).toEqual({ uid: 'anonymous-1' });
  });

  test('signs out an account whose fresh token is rejected too', async () => {
    await backend.signInWithPassword(CREDENTIALS);
    firebase.handleCall.mockReturnValue(createErrorReply(401, 'UNAUTHENTICATED'));

    await expect(backend.analyze({})).rejects.toMatchObject({
      code: ErrorCode.IDENTITY_UNAVAILABLE,
    });

    expect(await backend.getUser()).toMatchObject({ isAnonymous: true });
  });

  test('keeps the identity when a token refresh fails', async () => {
    await backend.signInWithPassword(CREDENTIALS);
    await firebase.closeAuth();

    await expect(backend.analyze({})).rejects.toMatchObject({
      code: ErrorCode.NETWORK_UNAVAILABLE,
    });

    expect(await backend.getUser()).toMatchObject({ uid: 'account-1' });
  });

  test('reads the deletion status without creating a user', async () => {
    await backend.getDeletionStatus({});

    expect(firebase.handleCall.mock.calls[0][0].uid).toBeUndefined();
  });
});

describe('errors', () => {
  test('maps a closed functions port to NETWORK_UNAVAILABLE', async () => {
    await backend.getUser();
    await firebase.closeFunctions();

    await expect(backend.analyze({})).rejects.toMatchObject({
      code: ErrorCode.NETWORK_UNAVAILABLE,
    });
  });

  test('maps a closed Auth port to NETWORK_UNAVAILABLE', async () => {
    await firebase.closeAuth();

    await expect(backend.signInWithPassword(CREDENTIALS)).rejects.toMatchObject({
      code: ErrorCode.NETWORK_UNAVAILABLE,
    });
  });

  test.each([
    [500, 'INTERNAL', ErrorCode.SERVER_ERROR],
    [429, 'RESOURCE_EXHAUSTED', ErrorCode.RATE_LIMITED],
    [504, 'DEADLINE_EXCEEDED', ErrorCode.TIMEOUT],
  ])('maps HTTP %i %s without details to %s', async (status, statusName, code) => {
    firebase.handleCall.mockReturnValue(createErrorReply(status, statusName));

    await expect(backend.analyze({})).rejects.toMatchObject({ code });
  });

  test("passes on the server's errorCode and account", async () => {
    const details = { errorCode: ErrorCode.QUOTA_EXCEEDED, account: { usedToday: 10 } };
    firebase.handleCall.mockReturnValue(createErrorReply(429, 'RESOURCE_EXHAUSTED', details));

    await expect(backend.analyze({})).rejects.toMatchObject({
      code: ErrorCode.QUOTA_EXCEEDED,
      account: { usedToday: 10 },
    });
  });

  test('maps a wrong password to CREDENTIALS_INVALID', async () => {
    const signIn = backend.signInWithPassword({ ...CREDENTIALS, password: 'wrong' });

    await expect(signIn).rejects.toMatchObject({ code: ErrorCode.CREDENTIALS_INVALID });
  });
});

describe('transport', () => {
  test('refuses a functionsOrigin without HTTPS', () => {
    const firebaseConfig = { ...FIREBASE_CONFIG, functionsOrigin: 'http://functions.invalid' };

    expect(() => createFirebaseBackend({ firebaseConfig })).toThrow('must use HTTPS');
  });

  test('refuses the emulator for a production project', () => {
    const firebaseConfig = { ...FIREBASE_CONFIG, projectId: 'kenlet' };

    expect(() => createFirebaseBackend({ firebaseConfig, emulator: firebase.emulator })).toThrow(
      'prefix "demo-"',
    );
  });
});
