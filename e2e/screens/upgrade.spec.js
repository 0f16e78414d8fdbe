import {
  captureStateAtText,
  openApp,
  pressButton,
  reloadApp,
  setDevSettings,
  signInAsNewUser,
  test,
} from '../support/index.js';

const SUBSCRIBE = 'Subscribe · $4.99 a month';

test('Upgrade from the offer to Premium', async ({ page, devServer }) => {
  await openApp(page, '/upgrade?reason=limit');
  await captureStateAtText(page, 'upgrade-signed-out', '$4.99 a month');

  await signInAsNewUser(page, devServer, { usedToday: 10 });
  await captureStateAtText(page, 'upgrade-offer', SUBSCRIBE);

  await pressButton(page, 'Restore purchase');
  await captureStateAtText(page, 'upgrade-nothing-to-restore', 'Nothing to restore');

  await setDevSettings(page, { storeBehavior: 'refuse' });
  await pressButton(page, SUBSCRIBE);
  await captureStateAtText(page, 'upgrade-refused', "The purchase didn't go through");

  await setDevSettings(page, { storeBehavior: 'delay' });
  await pressButton(page, SUBSCRIBE);
  await captureStateAtText(page, 'upgrade-pending', 'Purchase pending');

  await setDevSettings(page, { storeBehavior: 'normal' });
  await captureStateAtText(page, 'upgrade-succeeded', 'Welcome to Premium');

  await reloadApp(page);
  await captureStateAtText(page, 'upgrade-already-premium', 'You have Premium');
});

test('Upgrade while the server has not confirmed the receipt', async ({ page, devServer }) => {
  await page.route('**/verifyPurchase', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp(page, '/upgrade');
  await signInAsNewUser(page, devServer);
  await pressButton(page, SUBSCRIBE);
  await captureStateAtText(page, 'upgrade-confirming', 'Confirming your purchase');
});

test('Upgrade in a build without billing', async ({ page }) => {
  await openApp(page, '/upgrade', { storeBehavior: 'missing' });
  await captureStateAtText(page, 'upgrade-no-billing', "isn't available in this version");
});

test('Upgrade while the store is unreachable', async ({ page }) => {
  await openApp(page, '/upgrade', { storeBehavior: 'unavailable' });
  await captureStateAtText(page, 'upgrade-store-unavailable', 'Store unavailable');
});

test('The ad banner on Home', async ({ page }) => {
  await openApp(page);
  await captureStateAtText(page, 'home-ad-banner', 'Sample banner');
});
