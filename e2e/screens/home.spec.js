import {
  captureState,
  expect,
  openApp,
  reloadApp,
  setDevSettings,
  setUsedToday,
  signInAsNewUser,
  test,
} from '../support/index.js';

test('Home', async ({ page, devServer }) => {
  await openApp(page);
  await expect(page.getByText('10 of 10 left')).toBeVisible();
  await captureState(page, 'home-first-run');

  await setUsedToday(page, devServer, 10);
  await reloadApp(page);
  await expect(page.getByText('0 of 10 left', { exact: true })).toBeVisible();
  await captureState(page, 'home-quota-used-up');

  await signInAsNewUser(page, devServer, { plan: 'premium' });
  await expect(page.getByText('200 of 200 left')).toBeVisible();
  await captureState(page, 'home-premium');

  await setDevSettings(page, { isOffline: true });
  await captureState(page, 'home-offline');
});
