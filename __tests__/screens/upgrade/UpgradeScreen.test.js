import { fireEvent, screen } from 'expo-router/testing-library';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import {
  createBillingMock,
  FAILED_PURCHASE,
  PAID_PURCHASE,
  PENDING_PURCHASE,
} from '../../support/createBillingMock';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const SUBSCRIBE = 'Subscribe · $4.99 a month';

async function renderUpgrade({ url = '/upgrade', login = {}, billing = createBillingMock() } = {}) {
  const services = createFakeServices({ billing });
  if (login) {
    services.backend.server.signIn(login);
  }
  await renderApp({ url, services });
  await advanceTimers();
  return services;
}

test('compares the daily analyses of the plans', async () => {
  await renderUpgrade();

  expect(screen.getByLabelText('AI analyses a day. Free: 10. Premium: 200.')).toBeOnTheScreen();
});

test('states the price and the renewal to a signed-out user', async () => {
  await renderUpgrade({ login: null });

  expect(screen.getByText('$4.99 a month · Renews until cancelled')).toBeOnTheScreen();
});

test('explains a reached limit', async () => {
  const login = { usedToday: 10 };

  await renderUpgrade({ url: '/upgrade?reason=limit', login });

  expect(screen.getByText(/You've used today's 10 free analyses/)).toBeOnTheScreen();
});

test.each(['Sign in to subscribe', 'Restore purchase'])(
  'leads from "%s" to sign-in when signed out',
  async (name) => {
    await renderUpgrade({ login: null });

    await pressButton(name);

    expect(screen).toHavePathname('/sign-in');
  },
);

test.each([
  [PAID_PURCHASE, 'Welcome to Premium'],
  [PENDING_PURCHASE, 'Purchase pending'],
  [FAILED_PURCHASE, "The purchase didn't go through"],
])('shows the outcome of %j', async (purchase, expectedText) => {
  const { billing } = await renderUpgrade();
  billing.buy.mockResolvedValue(purchase);

  await pressButton(SUBSCRIBE);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('makes one purchase on a double tap', async () => {
  const { billing } = await renderUpgrade();
  const button = screen.getByRole('button', { name: SUBSCRIBE });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('blocks a second payment while the receipt is unconfirmed', async () => {
  const { backend } = await renderUpgrade();
  backend.verifyPurchase.mockRejectedValue(new AppError(ErrorCode.SERVER_ERROR));

  await pressButton(SUBSCRIBE);

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
});

test('says when there is nothing to restore', async () => {
  await renderUpgrade();

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test("explains another account's receipt", async () => {
  const { backend, billing } = await renderUpgrade();
  billing.restore.mockResolvedValue(PAID_PURCHASE);
  backend.verifyPurchase.mockRejectedValue(new AppError(ErrorCode.RECEIPT_OTHER_ACCOUNT));

  await pressButton('Restore purchase');

  expect(screen.getByText(/belongs to another Kenlet account/)).toBeOnTheScreen();
});

test('tells a Premium user that they have Premium', async () => {
  await renderUpgrade({ login: { plan: 'premium' } });

  expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
});

test('says that Premium is not available without a billing service', async () => {
  await renderUpgrade({ billing: null });

  expect(screen.getByText(/isn't available in this version/)).toBeOnTheScreen();
});

test('loads the price on a second try', async () => {
  const billing = createBillingMock();
  billing.getProduct.mockRejectedValueOnce(new AppError(ErrorCode.STORE_UNAVAILABLE));
  await renderUpgrade({ billing });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
});
