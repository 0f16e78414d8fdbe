import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { findAuthUser } from '../../../functions/auth/findAuthUser.js';
import { getDeletionRequests } from '../../../functions/deletion/deletionRequests.js';
import { getAdminAuth } from '../../../functions/firebaseAdmin.js';
import { computeKeyedHash } from '../../../functions/rateLimits/computeKeyedHash.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { getUserReference } from '../../../functions/users/getUserReference.js';
import { createDevCoreServices } from '../../../dev/functions/createDevCoreServices.js';
import { createAccountHarness, expectErrorCode, HOUR_MS } from '../support/createAccountHarness.js';
import { createTestUser } from '../support/createTestUser.js';
import { readAllDocuments } from '../support/readAllDocuments.js';

/** Earlier than the clock of any other test file, so that the job finds none of their requests. */
const START_TIME = Date.parse('2021-01-01T00:00:00Z');

let harness;
let storedKeys;
let mediaStorage;
let deletionRequestIds;

beforeEach(() => {
  storedKeys = [];
  deletionRequestIds = [];
  mediaStorage = {
    removeByPrefix: jest.fn(async (prefix) => {
      storedKeys = storedKeys.filter((key) => !key.startsWith(prefix));
    }),
  };
  harness = createAccountHarness({ startTime: START_TIME, mediaStorage });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(deletionRequestIds.map((id) => getDeletionRequests().doc(id).delete()));
});

/** A Premium user with every kind of record and a cloud file. */
async function createUserWithData() {
  const user = await harness.createAccount();
  const receipt = await harness.appStore.createReceipt({ appAccountToken: user.accountToken });
  await harness.submitReceipt(user, receipt);
  await harness.issueCode(user, user.email);
  await harness.call('cancelAnalysis', user, { requestId: randomUUID() });
  const backup = { revision: 1, fileNames: ['scan.json'], isDeleted: false };
  await getUserReference(user.uid).collection('backups').add(backup);
  storedKeys.push(`users/${user.uid}/scan-1/1/scan.json`);
  return { ...user, receipt };
}

async function requestDeletion(user) {
  const deletionRequestId = randomUUID();
  deletionRequestIds.push(deletionRequestId);
  await harness.call('requestDeletion', user, { deletionRequestId });
  return deletionRequestId;
}

function runJobAfterTokenExpiry() {
  harness.clock.advance(HOUR_MS + 1);
  return harness.runDeletionJob();
}

async function eraseAccount(user) {
  const deletionRequestId = await requestDeletion(user);
  await runJobAfterTokenExpiry();
  return deletionRequestId;
}

async function getDeletionState(deletionRequestId) {
  const { deletionState } = await harness.call('getDeletionStatus', null, { deletionRequestId });
  return deletionState;
}

/** Searches Auth, all of Firestore and the media storage for anything that identifies `user`. */
async function findUserRecords({ uid, email, accountToken }) {
  const identifiers = [uid, email, accountToken]
    .filter(Boolean)
    .flatMap((identifier) => [identifier, computeKeyedHash(createDevCoreServices(), identifier)]);
  const identifiesUser = (text) => identifiers.some((identifier) => text.includes(identifier));
  const authUser = await findAuthUser({ uid });

  return [
    ...(authUser ? [`auth/${uid}`] : []),
    ...(await readAllDocuments()),
    ...storedKeys,
  ].filter(identifiesUser);
}

test('a sweep of Auth, Firestore and storage finds nothing of an erased user', async () => {
  const user = await createUserWithData();
  expect((await findUserRecords(user)).length).toBeGreaterThanOrEqual(8);

  await eraseAccount(user);

  expect(await findUserRecords(user)).toEqual([]);
});

test('erases an anonymous user', async () => {
  const anonymousUser = await createTestUser();
  await harness.getAccount(anonymousUser);

  await eraseAccount(anonymousUser);

  expect(await findUserRecords(anonymousUser)).toEqual([]);
});

test("leaves another user's records", async () => {
  const otherUser = await createUserWithData();
  const expectedRecords = await findUserRecords(otherUser);

  await eraseAccount(await createUserWithData());

  expect(await findUserRecords(otherUser)).toEqual(expectedRecords);
});

test('marks the request done', async () => {
  const deletionRequestId = await eraseAccount(await createUserWithData());

  expect(await getDeletionState(deletionRequestId)).toBe('done');
});

test('skips a request that is not over an hour old', async () => {
  const deletionRequestId = await requestDeletion(await harness.createAccount());
  harness.clock.advance(HOUR_MS);

  await harness.runDeletionJob();

  expect(await getDeletionState(deletionRequestId)).toBe('requested');
});

describe('a failed erasure', () => {
  const failures = [
    ['media storage', () => mediaStorage.removeByPrefix],
    ['Auth', () => jest.spyOn(getAdminAuth(), 'deleteUser')],
  ];

  test.each(failures)('in %s leaves the request pending', async (_description, getMock) => {
    const deletionRequestId = await requestDeletion(await createUserWithData());
    getMock().mockRejectedValueOnce(new Error('Unavailable'));

    await expect(runJobAfterTokenExpiry()).rejects.toThrow('1 of 1 erasures failed');

    expect(await getDeletionState(deletionRequestId)).toBe('requested');
  });

  test.each(failures)('in %s is completed by the next run', async (_description, getMock) => {
    const user = await createUserWithData();
    getMock().mockRejectedValueOnce(new Error('Unavailable'));
    await expect(eraseAccount(user)).rejects.toThrow();

    await harness.runDeletionJob();

    expect(await findUserRecords(user)).toEqual([]);
  });

  test('does not stop the next request', async () => {
    await requestDeletion(await harness.createAccount());
    harness.clock.advance(1);
    const nextRequestId = await requestDeletion(await harness.createAccount());
    mediaStorage.removeByPrefix.mockRejectedValueOnce(new Error('Unavailable'));

    await expect(runJobAfterTokenExpiry()).rejects.toThrow('1 of 2 erasures failed');

    expect(await getDeletionState(nextRequestId)).toBe('done');
  });
});

describe('without mediaStorage', () => {
  beforeEach(() => {
    harness = createAccountHarness({ startTime: START_TIME, mediaStorage: null });
  });

  test('completes the request of a user without backups', async () => {
    const deletionRequestId = await eraseAccount(await harness.createAccount());

    expect(await getDeletionState(deletionRequestId)).toBe('done');
  });

  test('leaves the request of a user with backups pending', async () => {
    const deletionRequestId = await requestDeletion(await createUserWithData());

    await expect(runJobAfterTokenExpiry()).rejects.toThrow('1 of 1 erasures failed');

    expect(await getDeletionState(deletionRequestId)).toBe('requested');
  });
});

describe('after the erasure', () => {
  test.each([
    ['getOrCreateAccount', () => ({})],
    ['cancelAnalysis', () => ({ requestId: randomUUID() })],
    ['verifyPurchase', ({ receipt }) => ({ receipt })],
    ['requestDeletion', () => ({ deletionRequestId: randomUUID() })],
  ])('a late %s re-creates nothing', async (name, createData) => {
    const user = await createUserWithData();
    await eraseAccount(user);

    await expectErrorCode(harness.call(name, user, createData(user)), ErrorCode.ACCOUNT_DELETED);

    expect(await findUserRecords(user)).toEqual([]);
  });

  test('a repeat of the request returns done', async () => {
    const user = await harness.createAccount();
    const deletionRequestId = await eraseAccount(user);

    const reply = await harness.call('requestDeletion', user, { deletionRequestId });

    expect(reply).toEqual({ deletionState: 'done' });
  });

  test('the subscription can be restored to a new account with the same address', async () => {
    const { email, receipt, ...user } = await createUserWithData();
    await eraseAccount(user);

    const { account } = await harness.submitReceipt(await harness.createAccount(email), receipt);

    expect(account.plan).toBe('premium');
  });

  test('a receipt from before a revocation is still refused', async () => {
    const user = await createUserWithData();
    const revocation = await harness.appStore.createReceipt({
      appAccountToken: user.accountToken,
      revocationDate: harness.clock.now(),
    });
    await expectErrorCode(harness.submitReceipt(user, revocation), ErrorCode.RECEIPT_REVOKED);
    await eraseAccount(user);

    const submission = harness.submitReceipt(await harness.createAccount(), user.receipt);

    await expectErrorCode(submission, ErrorCode.RECEIPT_REVOKED);
  });
});
