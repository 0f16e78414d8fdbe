import {
  expect,
  getServerAccount,
  openApp,
  pressButton,
  reloadApp,
  setDevSettings,
  signInAsNewUser,
  test,
} from './support/index.js';
import { fillCredentials } from './support/signIn.js';

const SUBSCRIBE = 'Subscribe · $4.99 a month';

/** Matches a hidden banner too, so that a count of 0 means that it is not mounted. */
function getBanner(page) {
  return page.getByText('Sample banner');
}

async function openAppAsUser(page, devServer, accountFields, route = '/') {
  await openApp(page, route);
  await signInAsNewUser(page, devServer, accountFields);
}

async function captureFoodPhoto(page) {
  await pressButton(page, 'Food');
  await pressButton(page, 'Take photo');
}

test('acceptance check 5: a free user at the limit sees Upgrade, and the count stays at 10', async ({
  page,
  devServer,
}) => {
  await openAppAsUser(page, devServer, { usedToday: 10 });

  await captureFoodPhoto(page);

  await expect(page.getByRole('heading', { name: 'Kenlet Premium' })).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ usedToday: 10 });
});

test('a Premium user at the limit sees when it resets', async ({ page, devServer }) => {
  await openAppAsUser(page, devServer, { plan: 'premium', usedToday: 200 });

  await captureFoodPhoto(page);

  await expect(page.getByRole('heading', { name: /Limit reached, resets at/ })).toBeVisible();
});

test('acceptance check 11: a purchase removes the banner and raises the quota to 200', async ({
  page,
  devServer,
}) => {
  await openAppAsUser(page, devServer, { plan: 'free' });
  await expect(getBanner(page)).toBeVisible();
  await pressButton(page, 'Remove ads');

  await pressButton(page, SUBSCRIBE);
  await pressButton(page, 'Done');

  await expect(page.getByText('200 of 200 left')).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
});

test('Upgrade leads a signed-out user through sign-in and back', async ({ page, devServer }) => {
  await openApp(page, '/upgrade');
  await pressButton(page, 'Sign in to subscribe');
  await fillCredentials(page, await devServer.createLogin());

  await pressButton(page, 'Sign in');

  await expect(page.getByRole('button', { name: SUBSCRIBE })).toBeVisible();
});

test('a pending purchase completes after a restart', async ({ page, devServer }) => {
  await openAppAsUser(page, devServer, { plan: 'free' }, '/upgrade');
  await setDevSettings(page, { storeBehavior: 'delay' });
  await pressButton(page, SUBSCRIBE);
  await expect(page.getByText('Purchase pending')).toBeVisible();
  await reloadApp(page);

  await setDevSettings(page, { storeBehavior: 'normal' });

  await expect(page.getByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
});

test('Premium is known at an offline start', async ({ page, devServer }) => {
  await openAppAsUser(page, devServer, { plan: 'premium' });
  await expect(page.getByText('200 of 200 left')).toBeVisible();
  await setDevSettings(page, { isOffline: true });

  await reloadApp(page);

  await expect(page.getByText('200 of 200 left')).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
});

test('the banner is not mounted under Camera', async ({ page }) => {
  await openApp(page);
  await expect(getBanner(page)).toBeVisible();

  await pressButton(page, 'Food');

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
});

test('the banner is not mounted on Home during an analysis', async ({ page }) => {
  await openApp(page, '/', { modelBehavior: 'hang' });
  await expect(getBanner(page)).toBeVisible();
  await captureFoodPhoto(page);
  await page.getByRole('button', { name: 'Cancel' }).waitFor();

  await pressButton(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Kenlet' })).toBeVisible();
  expect(await getBanner(page).count()).toBe(0);
});
