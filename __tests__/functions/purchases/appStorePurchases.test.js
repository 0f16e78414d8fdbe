import { randomUUID } from 'node:crypto';
import { createFakeAppStore, createSigningChain } from '../../../dev/backend/createFakeAppStore.js';
import { createUserPurchasesQuery } from '../../../functions/purchases/purchaseRecord.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { PREMIUM_PRODUCT_ID } from '../../../functions/shared/limits.js';
import { createAccountHarness, DAY_MS, expectErrorCode } from '../support/createAccountHarness.js';
import { createTestUser } from '../support/createTestUser.js';

let harness;
let buyer;
let periodEnd;

beforeEach(async () => {
  harness = createAccountHarness();
  buyer = await harness.createAccount();
  periodEnd = harness.clock.now() + 30 * DAY_MS;
});

/** A receipt of the buyer's one subscription. Each is signed later than the one before. */
function createReceipt(transactionFields) {
  harness.clock.advance(1);
  return harness.appStore.createReceipt({
    originalTransactionId: buyer.uid,
    appAccountToken: buyer.accountToken,
    expiresDate: periodEnd,
    ...transactionFields,
  });
}

async function submitNewReceipt(transactionFields, user = buyer) {
  return harness.submitReceipt(user, await createReceipt(transactionFields));
}

function submitRevocation(transactionFields) {
  const submission = submitNewReceipt({
    revocationDate: harness.clock.now(),
    ...transactionFields,
  });
  return Promise.allSettled([submission]);
}

async function getPremiumUntil(user = buyer) {
  const account = await harness.getAccount(user);
  return account.premiumUntil;
}

describe('a valid receipt', () => {
  test('grants Premium until its expiresDate', async () => {
    const { account } = await submitNewReceipt();

    expect(account).toMatchObject({ plan: 'premium', dailyQuota: 200, premiumUntil: periodEnd });
  });

  test('returns the Purchase', async () => {
    const { purchase } = await submitNewReceipt();

    expect(purchase).toEqual({
      id: expect.any(String),
      userId: buyer.uid,
      productId: PREMIUM_PRODUCT_ID,
      status: 'succeeded',
      createdAt: harness.clock.now(),
    });
  });

  test('is recorded once when it is submitted three times in parallel', async () => {
    const receipt = await createReceipt();

    const replies = await Promise.all([1, 2, 3].map(() => harness.submitReceipt(buyer, receipt)));

    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect((await createUserPurchasesQuery(buyer.uid).get()).size).toBe(1);
  });

  test('stops granting Premium at its expiresDate', async () => {
    await submitNewReceipt();
    harness.clock.advance(30 * DAY_MS);

    expect(await harness.getAccount(buyer)).toMatchObject({ plan: 'free', dailyQuota: 10 });
  });
});

describe('a refused receipt', () => {
  test.each([
    ['expired', () => ({ expiresDate: harness.clock.now() }), ErrorCode.RECEIPT_EXPIRED],
    ['revoked', () => ({ revocationDate: harness.clock.now() }), ErrorCode.RECEIPT_REVOKED],
    ['for another app', () => ({ bundleId: 'com.example.other' }), ErrorCode.RECEIPT_INVALID],
  ])('that is %s grants nothing', async (_description, getTransactionFields, errorCode) => {
    await expectErrorCode(submitNewReceipt(getTransactionFields()), errorCode);

    expect(await getPremiumUntil()).toBeNull();
  });

  test('that is forged grants nothing', async () => {
    const signingChain = await createSigningChain();
    const forgedStore = createFakeAppStore({ signingChain, clock: harness.clock });
    const receipt = await forgedStore.createReceipt({ appAccountToken: buyer.accountToken });

    await expectErrorCode(harness.submitReceipt(buyer, receipt), ErrorCode.RECEIPT_INVALID);

    expect(await getPremiumUntil()).toBeNull();
  });

  test.each([
    { store: 'otherStore', data: 'receipt' },
    { store: 'appStore', data: null },
    { store: 'appStore', data: 'a'.repeat(20_001) },
  ])('of malformed shape %# is RECEIPT_INVALID', async (receipt) => {
    await expectErrorCode(harness.submitReceipt(buyer, receipt), ErrorCode.RECEIPT_INVALID);
  });
});

describe('ownership', () => {
  test('refuses an anonymous user', async () => {
    await expectErrorCode(submitNewReceipt({}, await createTestUser()), ErrorCode.SIGN_IN_REQUIRED);
  });

  test("refuses a receipt with another account's appAccountToken", async () => {
    const otherUser = await harness.createAccount();

    await expectErrorCode(submitNewReceipt({}, otherUser), ErrorCode.RECEIPT_OTHER_ACCOUNT);
  });

  test('refuses an active subscription that another account holds', async () => {
    const otherUser = await harness.createAccount();
    await submitNewReceipt();

    const submission = submitNewReceipt({ appAccountToken: otherUser.accountToken }, otherUser);

    await expectErrorCode(submission, ErrorCode.RECEIPT_OTHER_ACCOUNT);
  });

  test('gives a receipt without appAccountToken to one of two parallel callers', async () => {
    const users = [buyer, await harness.createAccount()];
    const receipt = await createReceipt({ appAccountToken: undefined });

    await Promise.allSettled(users.map((user) => harness.submitReceipt(user, receipt)));

    const premiumUntilValues = await Promise.all(users.map((user) => getPremiumUntil(user)));
    expect(premiumUntilValues.filter(Boolean)).toEqual([periodEnd]);
  });

  test('moves a lapsed subscription to the account that bought it again', async () => {
    const otherUser = await harness.createAccount();
    await submitNewReceipt();
    harness.clock.advance(40 * DAY_MS);

    const { account } = await submitNewReceipt(
      { appAccountToken: otherUser.accountToken, expiresDate: periodEnd + 40 * DAY_MS },
      otherUser,
    );

    expect(account.plan).toBe('premium');
  });
});

describe('receipt order', () => {
  test('a renewal raises premiumUntil', async () => {
    await submitNewReceipt();

    await submitNewReceipt({ expiresDate: periodEnd + DAY_MS });

    expect(await getPremiumUntil()).toBe(periodEnd + DAY_MS);
  });

  test('an expired receipt keeps the past premiumUntil, by which the app awaits a renewal', async () => {
    await submitNewReceipt();
    harness.clock.advance(31 * DAY_MS);

    await Promise.allSettled([submitNewReceipt()]);

    expect(await getPremiumUntil()).toBe(periodEnd);
  });

  test('a receipt of an earlier period does not lower premiumUntil', async () => {
    await submitNewReceipt();

    await submitNewReceipt({ expiresDate: periodEnd - DAY_MS });

    expect(await getPremiumUntil()).toBe(periodEnd);
  });

  test('a revocation ends Premium', async () => {
    await submitNewReceipt();

    await submitRevocation();

    expect(await harness.getAccount(buyer)).toMatchObject({ plan: 'free', premiumUntil: null });
  });

  test('a revocation of an earlier period does not end Premium', async () => {
    await submitNewReceipt();

    await submitRevocation({ expiresDate: periodEnd - DAY_MS });

    expect(await getPremiumUntil()).toBe(periodEnd);
  });

  test('a revocation leaves the Premium of another subscription', async () => {
    await submitNewReceipt({
      originalTransactionId: randomUUID(),
      expiresDate: periodEnd - DAY_MS,
    });
    await submitNewReceipt();

    await submitRevocation();

    expect(await getPremiumUntil()).toBe(periodEnd - DAY_MS);
  });

  test('an older receipt does not undo a revocation', async () => {
    const olderReceipt = await createReceipt();
    await submitRevocation();

    await expectErrorCode(harness.submitReceipt(buyer, olderReceipt), ErrorCode.RECEIPT_REVOKED);

    expect(await getPremiumUntil()).toBeNull();
  });

  test('a new period after a revocation grants Premium', async () => {
    await submitRevocation();

    await submitNewReceipt({ expiresDate: periodEnd + DAY_MS });

    expect(await getPremiumUntil()).toBe(periodEnd + DAY_MS);
  });
});
