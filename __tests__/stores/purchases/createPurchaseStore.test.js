import { ErrorCode } from '../../../functions/shared/errorCodes';
import { PREMIUM_PRODUCT_ID } from '../../../functions/shared/limits';
import { PurchaseStatus } from '../../../stores/purchases/purchaseStatus';
import { AppError } from '../../../utils/AppError';
import {
  createBillingMock,
  FAILED_PURCHASE,
  PAID_PURCHASE,
  PENDING_PURCHASE,
  RECEIPT,
} from '../../support/createBillingMock';
import { PREMIUM_DURATION_MS } from '../../support/createFakeBackend';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, restartStores, startStores } from '../../support/startStores';

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const getPlan = (stores) => stores.account.getAccount().plan;

async function startApp(login) {
  const services = createFakeServices({ billing: createBillingMock() });
  const { uid } = services.backend.server.signIn(login);
  const { stores } = await startStores(services);
  await advanceTimers();
  return { ...services, services, stores, uid, purchases: stores.purchases };
}

test("buys with the account's token", async () => {
  const { purchases, billing, uid } = await startApp();

  await purchases.buyPremium();

  expect(billing.buy).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, { accountToken: `token-${uid}` });
});

test('becomes Premium once the server confirms the receipt', async () => {
  const { purchases, stores } = await startApp();

  await purchases.buyPremium();

  expect(getPlan(stores)).toBe('premium');
});

test('buys once on a double tap', async () => {
  const { purchases, billing } = await startApp();

  await Promise.all([purchases.buyPremium(), purchases.buyPremium()]);

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('does not take a payment while offline', async () => {
  const { purchases, billing, connectivity } = await startApp();
  connectivity.setOnline(false);

  await purchases.buyPremium();

  expect(billing.buy).not.toHaveBeenCalled();
});

test.each([
  ['refused', FAILED_PURCHASE, PurchaseStatus.REFUSED],
  ['cancelled', { ...FAILED_PURCHASE, isCancelled: true }, PurchaseStatus.IDLE],
  ['pending', PENDING_PURCHASE, PurchaseStatus.PENDING],
])('keeps the free plan after a %s purchase', async (_description, purchase, expectedStatus) => {
  const { purchases, billing, stores } = await startApp();
  billing.buy.mockResolvedValue(purchase);

  await purchases.buyPremium();

  expect(purchases.getState().status).toBe(expectedStatus);
  expect(getPlan(stores)).toBe('free');
});

test('completes a pending purchase when the store does', async () => {
  const { purchases, billing, stores } = await startApp();
  billing.buy.mockResolvedValue(PENDING_PURCHASE);
  await purchases.buyPremium();
  billing.restore.mockResolvedValueOnce(PENDING_PURCHASE).mockResolvedValue(PAID_PURCHASE);

  await advanceTimers(MINUTE_MS);

  expect(getPlan(stores)).toBe('premium');
});

test.each([
  ErrorCode.NETWORK_UNAVAILABLE,
  ErrorCode.SERVER_ERROR,
  ErrorCode.STORE_UNAVAILABLE,
  ErrorCode.RECEIPT_PENDING,
])('resends a paid receipt after %s', async (errorCode) => {
  const { purchases, backend, stores } = await startApp();
  backend.verifyPurchase.mockRejectedValueOnce(new AppError(errorCode));
  await purchases.buyPremium();

  await advanceTimers(MINUTE_MS);

  expect(getPlan(stores)).toBe('premium');
});

test.each([
  ErrorCode.RECEIPT_INVALID,
  ErrorCode.RECEIPT_EXPIRED,
  ErrorCode.RECEIPT_REVOKED,
  ErrorCode.RECEIPT_OTHER_ACCOUNT,
])('does not resend a receipt after %s', async (errorCode) => {
  const app = await startApp();
  app.backend.verifyPurchase.mockRejectedValue(new AppError(errorCode));
  await app.purchases.buyPremium();

  await restartStores(app);
  await advanceTimers(MINUTE_MS);

  expect(app.backend.verifyPurchase).toHaveBeenCalledTimes(1);
});

test('resends a paid receipt after a restart, as its own uid', async () => {
  const app = await startApp();
  app.backend.verifyPurchase.mockRejectedValueOnce(new AppError(ErrorCode.NETWORK_UNAVAILABLE));
  await app.purchases.buyPremium();

  await restartStores(app);
  await advanceTimers();

  expect(app.backend.verifyPurchase).toHaveBeenNthCalledWith(
    2,
    { receipt: RECEIPT, timeZone: 'UTC' },
    { uid: app.uid },
  );
});

test('does not send a kept receipt as another account', async () => {
  const { purchases, backend } = await startApp();
  backend.verifyPurchase.mockRejectedValueOnce(new AppError(ErrorCode.NETWORK_UNAVAILABLE));
  await purchases.buyPremium();

  backend.server.signIn({ email: 'other@example.com' });
  await advanceTimers(MINUTE_MS);

  expect(backend.verifyPurchase).toHaveBeenCalledTimes(1);
});

test('finds a purchase that was paid while the app was killed', async () => {
  const app = await startApp();
  app.billing.buy.mockReturnValue(new Promise(() => {}));
  app.purchases.buyPremium();
  await advanceTimers();
  app.billing.restore.mockResolvedValue(PAID_PURCHASE);

  const { stores } = await restartStores(app);
  await advanceTimers();

  expect(getPlan(stores)).toBe('premium');
});

test('sends a paid receipt that a full disk cannot store', async () => {
  const { purchases, billing, keyValueStorage, stores } = await startApp();
  billing.buy.mockImplementation(async () => {
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new AppError(ErrorCode.STORAGE_FULL));
    return PAID_PURCHASE;
  });

  await purchases.buyPremium();

  expect(getPlan(stores)).toBe('premium');
});

test("restores the store's subscription", async () => {
  const { purchases, billing, stores } = await startApp();
  billing.restore.mockResolvedValue(PAID_PURCHASE);

  await purchases.restorePremium();

  expect(getPlan(stores)).toBe('premium');
});

test.each([
  ['was renewed', PAID_PURCHASE, 'premium'],
  ['has ended', null, 'free'],
])('at expiry, follows a subscription that %s', async (_description, purchase, expectedPlan) => {
  const { billing, clock, appState, stores } = await startApp({ plan: 'premium' });
  billing.restore.mockResolvedValue(purchase);
  clock.advanceTime(PREMIUM_DURATION_MS);

  appState.enterForeground();
  await advanceTimers();

  expect(getPlan(stores)).toBe(expectedPlan);
});
