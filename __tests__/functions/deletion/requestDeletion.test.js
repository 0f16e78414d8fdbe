import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { getAdminAuth } from '../../../functions/firebaseAdmin.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { getUserReference } from '../../../functions/users/getUserReference.js';
import { createAccountHarness, expectErrorCode } from '../support/createAccountHarness.js';
import { createTestUser } from '../support/createTestUser.js';

const REQUESTED = { deletionState: 'requested' };

let harness;
let user;
let deletionRequestId;

beforeEach(async () => {
  harness = createAccountHarness();
  user = await harness.createAccount();
  deletionRequestId = randomUUID();
});

afterEach(() => jest.restoreAllMocks());

function requestDeletion(caller) {
  return harness.call('requestDeletion', caller, { deletionRequestId });
}

function getDeletionStatus() {
  return harness.call('getDeletionStatus', null, { deletionRequestId });
}

async function isDisabled({ uid }) {
  const authUser = await getAdminAuth().getUser(uid);
  return authUser.disabled;
}

test('marks the user record requested', async () => {
  expect(await requestDeletion(user)).toEqual(REQUESTED);

  expect((await getUserReference(user.uid).get()).data()).toMatchObject(REQUESTED);
});

test('disables the Auth user', async () => {
  await requestDeletion(user);

  expect(await isDisabled(user)).toBe(true);
});

test('accepts an anonymous user without creating a user record', async () => {
  const anonymousUser = await createTestUser();

  expect(await requestDeletion(anonymousUser)).toEqual(REQUESTED);

  expect((await getUserReference(anonymousUser.uid).get()).exists).toBe(false);
});

test('refuses a new deletionRequestId without an ID token', async () => {
  await expectErrorCode(requestDeletion(null), ErrorCode.UNAUTHENTICATED);
});

test.each(['', 'request-1', '../users/owner'])(
  'refuses deletionRequestId %j',
  async (invalidId) => {
    deletionRequestId = invalidId;

    await expectErrorCode(requestDeletion(user), ErrorCode.INVALID_REQUEST);
  },
);

test.each([
  ["the disabled user's token", () => user],
  ['no token', () => null],
])('accepts a repeat with %s', async (_description, getCaller) => {
  await requestDeletion(user);

  expect(await requestDeletion(getCaller())).toEqual(REQUESTED);
});

test('a repeat disables the Auth user when the first call failed to', async () => {
  jest.spyOn(getAdminAuth(), 'updateUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expectErrorCode(requestDeletion(user), ErrorCode.SERVER_ERROR);

  await requestDeletion(user);

  expect(await isDisabled(user)).toBe(true);
});

test("a repeat with another user's token does not disable that user", async () => {
  const otherUser = await harness.createAccount();
  await requestDeletion(user);

  await requestDeletion(otherUser);

  expect(await isDisabled(otherUser)).toBe(false);
});

test('later calls of the user are refused as ACCOUNT_DELETED', async () => {
  await requestDeletion(user);

  await expectErrorCode(harness.getAccount(user), ErrorCode.ACCOUNT_DELETED);
});

test('the subscription can be restored to a new account before the erasure', async () => {
  const receipt = await harness.appStore.createReceipt({ appAccountToken: user.accountToken });
  await harness.submitReceipt(user, receipt);
  await requestDeletion(user);

  const { account } = await harness.submitReceipt(await harness.createAccount(), receipt);

  expect(account.plan).toBe('premium');
});

describe('getDeletionStatus', () => {
  test('returns none for an unknown deletionRequestId', async () => {
    expect(await getDeletionStatus()).toEqual({ deletionState: 'none' });
  });

  test('returns only the state, to a caller without an ID token', async () => {
    await requestDeletion(user);

    expect(await getDeletionStatus()).toEqual(REQUESTED);
  });
});
