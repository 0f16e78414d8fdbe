import {
  expect,
  getServerAccount,
  listStoredFiles,
  openApp,
  pressButton,
  reloadApp,
  setDevSettings,
  signInAsNewUser,
  test,
} from './support/index.js';

async function analyzeFoodPhoto(page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Food');
  await pressButton(page, 'Take photo');
  await page.getByRole('heading', { name: 'Ingredients' }).waitFor();
  await pressButton(page, 'Close');
}

async function confirmDeletion(page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
}

async function deleteData(page) {
  await confirmDeletion(page);
  await page.getByText('Deletion requested').waitFor();
}

test('acceptance check 12: deletion signs out, empties History and reads requested', async ({
  page,
  devServer,
}) => {
  await openApp(page);
  await signInAsNewUser(page, devServer);
  await analyzeFoodPhoto(page);

  await confirmDeletion(page);

  await expect(page.getByText('Deletion requested')).toBeVisible();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'No scans yet' })).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

test('the status reads done after the server has erased the user', async ({ page, devServer }) => {
  await openApp(page);
  const { uid } = await signInAsNewUser(page, devServer);
  await deleteData(page);

  await devServer.processDeletionRequests(uid);
  await reloadApp(page);

  await expect(page.getByText('Deletion done')).toBeVisible();
});

test('the tools work after a signed-out user deletes their data', async ({ page }) => {
  await openApp(page);
  const { authId } = await getServerAccount(page);
  await deleteData(page);

  await analyzeFoodPhoto(page);

  const account = await getServerAccount(page);
  expect(account.authId).not.toBe(authId);
  expect(account.usedToday).toBe(1);
});

test("an account's deletion keeps the anonymous user across a restart", async ({
  page,
  devServer,
}) => {
  await openApp(page);
  const { authId } = await getServerAccount(page);
  await signInAsNewUser(page, devServer);
  await deleteData(page);

  await reloadApp(page);

  expect(await getServerAccount(page)).toMatchObject({ authId });
});

test('offline, deletion asks for a connection and changes nothing', async ({ page }) => {
  await openApp(page);
  await analyzeFoodPhoto(page);
  const filePaths = await listStoredFiles(page);
  await setDevSettings(page, { isOffline: true });

  await confirmDeletion(page);

  await expect(page.getByText('Deleting your data needs a connection')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual(filePaths);
});

test('a subscription can be restored to a new account after erasure', async ({
  page,
  devServer,
}) => {
  await openApp(page, '/upgrade');
  const { uid } = await signInAsNewUser(page, devServer);
  await pressButton(page, 'Subscribe · $4.99 a month');
  await pressButton(page, 'Done');
  await deleteData(page);
  await devServer.processDeletionRequests(uid);
  await signInAsNewUser(page, devServer);
  await pressButton(page, 'Upgrade to Premium');

  await pressButton(page, 'Restore purchase');

  await expect(page.getByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
});
