import { randomUUID } from 'node:crypto';
import { getPorts, LOOPBACK_HOST } from '../../../dev/backend/ports.js';
import { testLogins } from '../../../dev/testLogins.js';
import { PREMIUM_PRODUCT_ID } from '../../../functions/shared/limits.js';
import { createEmail } from '../../functions/support/createAccountHarness.js';
import { createTestUser } from '../../functions/support/createTestUser.js';
import { postAuthRequest } from '../../functions/support/postAuthRequest.js';
import { postCallable } from '../../functions/support/postCallable.js';

const DEV_SERVER_URL = `http://${LOOPBACK_HOST}:${getPorts().devServer}`;

async function postDevServer(path, body) {
  const response = await fetch(`${DEV_SERVER_URL}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function signIn({ email, password }) {
  const { localId, idToken } = await postAuthRequest('signInWithPassword', { email, password });
  return { uid: localId, idToken };
}

async function getAccount(user) {
  const { result } = await postCallable('getOrCreateAccount', user, { timeZone: 'UTC' });
  return result.account;
}

test.each(testLogins)('the test login "$label" is seeded', async (login) => {
  const { email, plan, usedToday } = login;

  const account = await getAccount(await signIn(login));

  expect(account).toMatchObject({ email, plan, usedToday, isEmailVerified: true });
});

test('POST /logins creates an account with the given plan and usedToday', async () => {
  const login = await postDevServer('/logins', { plan: 'premium', usedToday: 200 });

  expect(await getAccount(await signIn(login))).toMatchObject({ plan: 'premium', usedToday: 200 });
});

test('a code that GET /mail reads from the SMTP server signs in', async () => {
  const anonymousUser = await createTestUser();
  const email = createEmail();
  await postCallable('issueEmailCode', anonymousUser, { email, lang: 'es' });
  const [{ code }] = await (await fetch(`${DEV_SERVER_URL}/mail?to=${email}`)).json();

  const { result } = await postCallable('verifyEmailCode', anonymousUser, { email, code });

  const user = await postAuthRequest('signInWithCustomToken', { token: result.customToken });
  expect(await getAccount(user)).toMatchObject({ email, isEmailVerified: true });
});

test('verifyPurchase accepts a receipt from POST /store/receipts', async () => {
  const user = await signIn(await postDevServer('/logins', {}));
  const { accountToken } = await getAccount(user);
  const order = { productId: PREMIUM_PRODUCT_ID, accountToken };
  const { receipt } = await postDevServer('/store/receipts', order);

  const { result } = await postCallable('verifyPurchase', user, { receipt, timeZone: 'UTC' });

  expect(result.account).toMatchObject({ plan: 'premium', dailyQuota: 200 });
});

test('POST /jobs/processDeletionRequests completes a new request', async () => {
  const user = await createTestUser();
  const deletionRequestId = randomUUID();
  await postCallable('requestDeletion', user, { deletionRequestId });

  await postDevServer('/jobs/processDeletionRequests', { uid: user.uid });

  const { result } = await postCallable('getDeletionStatus', null, { deletionRequestId });
  expect(result).toEqual({ deletionState: 'done' });
});
