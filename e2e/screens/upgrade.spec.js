import {
  captureState,
  openApp,
  reloadApp,
  setDevSettings,
  signInAsNewUser,
  test,
} from '../support/index.js';
import { pressButton } from '../support/signIn.js';

const SUBSCRIBE = 'Subscribe · $4.99 a month';

async function captureWithText(page, text, stateName) {
  await page.getByText(text).waitFor();
  await captureState(page, stateName);
}

test('Upgrade from the offer to Premium', async ({ page, devServer }) => {
  await openApp(page, '/upgrade?reason=limit');
  await captureWithText(page, '$4.99 a month', 'upgrade-signed-out');

  await signInAsNewUser(page, devServer, { usedToday: 10 });
  await captureWithText(page, SUBSCRIBE, 'upgrade-offer');

  await pressButton(page, 'Restore purchase');
  await captureWithText(page, 'Nothing to restore', 'upgrade-nothing-to-restore');

  await setDevSettings(page, { storeBehavior: 'refuse' });
  await pressButton(page, SUBSCRIBE);
  await captureWithText(page, "The purchase didn't go through", 'upgrade-refused');

  await setDevSettings(page, { storeBehavior: 'delay' });
  await pressButton(page, SUBSCRIBE);
  await captureWithText(page, 'Purchase pending', 'upgrade-pending');

  await setDevSettings(page, { storeBehavior: 'normal' });
  await captureWithText(page, 'Welcome to Premium', 'upgrade-succeeded');

  await reloadApp(page);
  await captureWithText(page, 'You have Premium', 'upgrade-already-premium');
});

test('Upgrade without a store', async ({ page }) => {
  await openApp(page, '/upgrade', { storeBehavior: 'unavailable' });
  await captureWithText(page, 'Store unavailable', 'upgrade-store-unavailable');
});

test('The ad banner on Home', async ({ page }) => {
  await openApp(page);
  await captureWithText(page, 'Sample banner', 'home-ad-banner');
});
