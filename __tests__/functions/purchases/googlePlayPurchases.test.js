import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createAccountHarness, DAY_MS, expectErrorCode } from '../support/createAccountHarness.js';
import { startFakeGooglePlay } from '../support/startFakeGooglePlay.js';

let playStore;
let harness;
let buyer;
let periodEnd;

beforeAll(async () => {
  playStore = await startFakeGooglePlay();
});

afterAll(() => playStore.stop());

beforeEach(async () => {
  harness = createAccountHarness({ googlePlay: playStore.createVerifier() });
  buyer = await harness.createAccount();
  periodEnd = harness.clock.now() + 30 * DAY_MS;
});

function addPurchase(fields) {
  return playStore.addPurchase({
    accountToken: buyer.accountToken,
    expiresAt: periodEnd,
    ...fields,
  });
}

function submitPurchase(purchase, user = buyer) {
  return harness.submitReceipt(user, purchase.receipt);
}

async function getPlan() {
  const account = await harness.getAccount(buyer);
  return account.plan;
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('state %s grants Premium', async (state) => {
  const { account } = await submitPurchase(addPurchase({ state }));

  expect(account).toMatchObject({ plan: 'premium', premiumUntil: periodEnd });
});

test.each([
  [{ state: 'PENDING', expiresAt: undefined }, ErrorCode.RECEIPT_PENDING],
  [{ state: 'PENDING_PURCHASE_CANCELED', expiresAt: undefined }, ErrorCode.RECEIPT_INVALID],
  [{ state: 'PAUSED' }, ErrorCode.RECEIPT_EXPIRED],
  [{ state: 'ON_HOLD' }, ErrorCode.RECEIPT_EXPIRED],
  [{ state: 'EXPIRED' }, ErrorCode.RECEIPT_EXPIRED],
  [{ state: 'CANCELED', expiresAt: 1 }, ErrorCode.RECEIPT_EXPIRED],
  [{ productId: 'kenlet.other' }, ErrorCode.RECEIPT_INVALID],
  [{ getStatus: 410 }, ErrorCode.RECEIPT_EXPIRED],
  [{ getStatus: 403 }, ErrorCode.STORE_UNAVAILABLE],
  [{ getStatus: 429 }, ErrorCode.STORE_UNAVAILABLE],
  [{ getStatus: 503 }, ErrorCode.STORE_UNAVAILABLE],
])('a purchase with %j is refused as %s', async (fields, errorCode) => {
  await expectErrorCode(submitPurchase(addPurchase(fields)), errorCode);

  expect(await getPlan()).toBe('free');
});

test('refuses a token that the store did not issue for this app', async () => {
  const receipt = { store: 'googlePlay', data: 'unknown-token' };

  await expectErrorCode(submitPurchase({ receipt }), ErrorCode.RECEIPT_INVALID);
});

test('refuses a known token that is written as a relative path', async () => {
  const receipt = { store: 'googlePlay', data: `../tokens/${addPurchase().receipt.data}` };

  await expectErrorCode(submitPurchase({ receipt }), ErrorCode.RECEIPT_INVALID);
});

test("refuses another account's obfuscatedExternalAccountId", async () => {
  const otherUser = await harness.createAccount();

  await expectErrorCode(submitPurchase(addPurchase(), otherUser), ErrorCode.RECEIPT_OTHER_ACCOUNT);
});

test.each([
  ['packageName is not configured', { getPackageName: () => '' }],
  ['no access token is issued', { getAccessToken: () => Promise.reject(new Error('No role')) }],
])('reports STORE_UNAVAILABLE when %s', async (_description, overrides) => {
  harness = createAccountHarness({ googlePlay: playStore.createVerifier(overrides) });

  await expectErrorCode(submitPurchase(addPurchase()), ErrorCode.STORE_UNAVAILABLE);
});

test('a subscription that the store has revoked ends Premium', async () => {
  const purchase = addPurchase();
  await submitPurchase(purchase);
  Object.assign(purchase, { state: 'EXPIRED', expiresAt: harness.clock.now() });

  await expectErrorCode(submitPurchase(purchase), ErrorCode.RECEIPT_EXPIRED);

  expect(await getPlan()).toBe('free');
});

test('a subscription that recovers from ON_HOLD grants Premium again', async () => {
  const purchase = addPurchase({ state: 'ON_HOLD' });
  await expectErrorCode(submitPurchase(purchase), ErrorCode.RECEIPT_EXPIRED);
  purchase.state = 'ACTIVE';

  await submitPurchase(purchase);

  expect(await getPlan()).toBe('premium');
});

describe('acknowledgement', () => {
  test('follows a granted purchase', async () => {
    const purchase = addPurchase();

    await submitPurchase(purchase);

    expect(purchase.isAcknowledged).toBe(true);
  });

  test('does not follow a refused purchase', async () => {
    const purchase = addPurchase();

    await Promise.allSettled([submitPurchase(purchase, await harness.createAccount())]);

    expect(purchase.isAcknowledged).toBeUndefined();
  });

  test('that fails is reported as STORE_UNAVAILABLE, so that the app resends', async () => {
    const purchase = addPurchase({ acknowledgeStatus: 503 });

    await expectErrorCode(submitPurchase(purchase), ErrorCode.STORE_UNAVAILABLE);
  });
});

describe('linkedPurchaseToken', () => {
  test('ends the Premium of the account that held the linked purchase', async () => {
    const linkedPurchase = addPurchase();
    await submitPurchase(linkedPurchase);
    const otherUser = await harness.createAccount();
    const linkedPurchaseToken = linkedPurchase.receipt.data;

    await submitPurchase(
      addPurchase({ linkedPurchaseToken, accountToken: otherUser.accountToken }),
      otherUser,
    );

    expect(await getPlan()).toBe('free');
  });

  test('is refused afterwards, also when the server had not seen it', async () => {
    const linkedPurchase = addPurchase();
    await submitPurchase(addPurchase({ linkedPurchaseToken: linkedPurchase.receipt.data }));

    await expectErrorCode(submitPurchase(linkedPurchase), ErrorCode.RECEIPT_EXPIRED);
  });
});
