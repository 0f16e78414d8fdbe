import {
  expect,
  getServerAccount,
  openApp,
  pressButton,
  reloadApp,
  setDevSettings,
  setUsedToday,
  signInAsNewUser,
  test,
} from './support/index.js';
import {
  createAccount,
  createUnusedEmail,
  fillCredentials,
  requestEmailCode,
  submitEmailCode,
} from './support/signIn.js';

const NEW_PASSWORD = 'a brand new password';

async function openSignIn(page) {
  await openApp(page, '/account');
  await pressButton(page, 'Sign in');
}

async function signInWithPassword(page, credentials) {
  await fillCredentials(page, credentials);
  await page.getByRole('textbox', { name: 'Password' }).press('Enter');
}

async function signOutAndOpenSignIn(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
}

async function signInWithCode(page, devServer, { email, buttonName = 'Email me a code' }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, buttonName);
  await submitEmailCode(page, await requestEmailCode(page, devServer, email));
}

function getSignOutButton(page) {
  return page.getByRole('button', { name: 'Sign out' });
}

test('signs in by a code read from the SMTP server', async ({ page, devServer }) => {
  const email = createUnusedEmail();
  await openSignIn(page);
  await pressButton(page, 'Email me a code');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  const code = await requestEmailCode(page, devServer, email);

  await submitEmailCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getSignOutButton(page)).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ email, isEmailVerified: true });
});

test('leads a signed-in user from a sign-in link to Account', async ({ page, devServer }) => {
  await openSignIn(page);
  await signInWithPassword(page, await devServer.createLogin());
  await getSignOutButton(page).waitFor();

  await openApp(page, '/sign-in');

  await expect(getSignOutButton(page)).toBeVisible();
});

test('keeps the session after a restart', async ({ page, devServer }) => {
  const login = await devServer.createLogin();
  await openSignIn(page);
  await signInWithPassword(page, login);
  await expect(getSignOutButton(page)).toBeVisible();

  await reloadApp(page);

  expect(await getServerAccount(page)).toMatchObject({ authId: login.uid });
  await expect(page.getByText(login.email)).toBeVisible();
});

test("returns to the anonymous user's count after sign-out", async ({ page, devServer }) => {
  await openApp(page, '/account');
  await setUsedToday(page, devServer, 4);
  await signInAsNewUser(page, devServer, { plan: 'premium' });
  await expect(page.getByText('200 of 200 analyses left')).toBeVisible();

  await pressButton(page, 'Sign out');

  await expect(page.getByText('6 of 10 analyses left')).toBeVisible();
});

test('shows a refused password on the Account screen', async ({ page, devServer }) => {
  const { email } = await devServer.createLogin();
  await openSignIn(page);
  await signInWithPassword(page, { email, password: 'not the password' });
  await page.getByRole('alert').waitFor();

  await pressButton(page, 'Close');

  await expect(page.getByText("Sign-in didn't work")).toBeVisible();
});

test('says so when sign-in is unreachable', async ({ page, devServer }) => {
  const login = await devServer.createLogin();
  await openSignIn(page);
  await setDevSettings(page, { isOffline: true });

  await signInWithPassword(page, login);

  await expect(page.getByText("Sign-in can't be reached").filter({ visible: true })).toBeVisible();
});

test('replaces a forgotten password', async ({ page, devServer }) => {
  const { email } = await devServer.createLogin();
  await openSignIn(page);
  await signInWithCode(page, devServer, { email, buttonName: 'Forgot password?' });
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await signOutAndOpenSignIn(page);

  await signInWithPassword(page, { email, password: NEW_PASSWORD });

  await expect(getSignOutButton(page)).toBeVisible();
});

test('reports that the password of an unverified address was removed', async ({
  page,
  devServer,
}) => {
  const email = createUnusedEmail();
  await openSignIn(page);
  await createAccount(page, { email, password: NEW_PASSWORD });
  await signOutAndOpenSignIn(page);

  await signInWithCode(page, devServer, { email });

  await expect(page.getByText('Your earlier password was removed')).toBeVisible();
});

test('saves a new password after the earlier one was removed', async ({ page, devServer }) => {
  const email = createUnusedEmail();
  await openSignIn(page);
  await createAccount(page, { email, password: 'an earlier password' });
  await signOutAndOpenSignIn(page);
  await signInWithCode(page, devServer, { email });
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);

  await pressButton(page, 'Save password');

  await expect(page.getByText('Password saved')).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ email, isEmailVerified: true });
});

test("verifies a signed-in user's address", async ({ page, devServer }) => {
  const email = createUnusedEmail();
  await openSignIn(page);
  await createAccount(page, { email, password: NEW_PASSWORD });
  await expect(getSignOutButton(page)).toBeVisible();
  await openApp(page, '/sign-in?intent=verify');

  await submitEmailCode(page, await requestEmailCode(page, devServer, email));

  await expect(page.getByText('Email verified')).toBeVisible();
  expect(await getServerAccount(page)).toMatchObject({ email, isEmailVerified: true });
});
