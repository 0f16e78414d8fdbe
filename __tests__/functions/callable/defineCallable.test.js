import { z } from 'zod';
import { defineCallable } from '../../../functions/callable/defineCallable.js';
import { getAdminAuth } from '../../../functions/firebaseAdmin.js';
import { getUserReference } from '../../../functions/users/getUserReference.js';
import { createAnalysisHarness } from '../support/createAnalysisHarness.js';
import { postCallable } from '../support/postCallable.js';
import { runCallable } from '../support/runCallable.js';

let harness;
beforeEach(async () => {
  harness = await createAnalysisHarness();
});

function runFailingHandler(error) {
  const callable = defineCallable(
    {},
    { schema: z.object({}), handler: () => Promise.reject(error) },
  );
  return runCallable(callable, harness.user, {});
}

/** Re-encodes the emulator's unsigned token as one from a sign-in a minute earlier. */
function backdateToken(idToken) {
  const [header, payload] = idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url'));
  const earlierClaims = JSON.stringify({ ...claims, auth_time: claims.auth_time - 60 });
  return `${header}.${Buffer.from(earlierClaims).toString('base64url')}.`;
}

test.each(['analyze', 'translate', 'decodeVin', 'cancelAnalysis', 'getOrCreateAccount'])(
  '%s responds with 401 without an ID token',
  async (name) => {
    const response = await postCallable(name, null, {});

    expect(response).toMatchObject({
      status: 401,
      error: { details: { errorCode: 'UNAUTHENTICATED' } },
    });
  },
);

test('rejects a revoked token', async () => {
  await getAdminAuth().revokeRefreshTokens(harness.user.uid);
  const caller = { ...harness.user, idToken: backdateToken(harness.user.idToken) };

  await expect(harness.callFunction('analyze', {}, { caller })).rejects.toMatchObject({
    details: { errorCode: 'UNAUTHENTICATED' },
  });
});

test.each([
  ['deleted', (uid) => getAdminAuth().deleteUser(uid)],
  ['disabled', (uid) => getAdminAuth().updateUser(uid, { disabled: true })],
])('creates no record for the token of a %s user', async (_state, removeUser) => {
  await removeUser(harness.user.uid);

  const error = await harness.callFunction('getOrCreateAccount').catch((reason) => reason);

  expect(error.details.errorCode).toBe('ACCOUNT_DELETED');
  expect((await getUserReference(harness.user.uid).get()).exists).toBe(false);
});

test('rejects a user whose deletion is requested', async () => {
  await harness.setUserFields({ deletionState: 'requested' });

  await expect(harness.callFunction('analyze')).rejects.toMatchObject({
    details: { errorCode: 'ACCOUNT_DELETED' },
  });
});

test('maps an aborted transaction to unavailable', async () => {
  const abortedError = Object.assign(new Error('Transaction lock timeout'), { code: 10 });

  await expect(runFailingHandler(abortedError)).rejects.toMatchObject({ code: 'unavailable' });
});

test('keeps the message of an unexpected error out of the reply', async () => {
  const error = await runFailingHandler(new TypeError('scanned text')).catch((reason) => reason);

  expect(error.toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'Unexpected TypeError, code=undefined',
    details: { errorCode: 'SERVER_ERROR' },
  });
});
