import {
  captureState,
  openApp,
  pressButton,
  reloadApp,
  signInAsNewUser,
  test,
} from '../support/index.js';

test('Account by plan', async ({ page, devServer }) => {
  await openApp(page, '/account');
  await page.getByText('10 of 10 analyses left').waitFor();
  await captureState(page, 'account-signed-out');

  await signInAsNewUser(page, devServer, { usedToday: 3 });
  await page.getByText('7 of 10 analyses left').waitFor();
  await captureState(page, 'account-free');

  await signInAsNewUser(page, devServer, { plan: 'premium', usedToday: 14 });
  await page.getByText('186 of 200 analyses left').waitFor();
  await captureState(page, 'account-premium');
});

test('Account at a first start without a connection', async ({ page }) => {
  await openApp(page, '/account', { isOffline: true });
  await page.getByText('once Kenlet can connect').waitFor();
  await captureState(page, 'account-offline');
});

test('Account settings', async ({ page }) => {
  await openApp(page, '/account');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureState(page, 'account-appearance');

  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Language' }).click();
  await captureState(page, 'account-language');

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('heading', { name: 'Cuenta' }).waitFor();
  await captureState(page, 'account-spanish');
});

test('Data deletion', async ({ page, devServer }) => {
  await openApp(page, '/account');
  const { uid } = await signInAsNewUser(page, devServer);
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await pressButton(page, 'Request data deletion');
  await captureState(page, 'account-deletion-dialog');

  await pressButton(page, 'Delete my data');
  await page.getByText('Deletion requested').waitFor();
  await captureState(page, 'account-deletion-requested');

  await devServer.processDeletionRequests(uid);
  await reloadApp(page);
  await page.getByText('Deletion done').waitFor();
  await captureState(page, 'account-deletion-done');
});

test('Data deletion before the server replies', async ({ page }) => {
  await page.route('**/requestDeletion', () => {});
  await openApp(page, '/account');
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
  await page.getByText('Deleting your data', { exact: true }).waitFor();
  await captureState(page, 'account-deletion-submitting');
});

for (const name of ['privacy', 'terms']) {
  test(`Legal text: ${name}`, async ({ page }) => {
    await openApp(page, `/${name}`);
    await captureState(page, name);
  });
}
