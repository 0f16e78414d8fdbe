import { captureState, openApp, pressButton, setDevSettings, test } from '../support/index.js';
import {
  createAccount,
  createUnusedEmail,
  fillCredentials,
  requestEmailCode,
  submitEmailCode,
} from '../support/signIn.js';

test('Sign-in with a password', async ({ page }) => {
  await openApp(page, '/account');
  await pressButton(page, 'Sign in');
  await page.getByRole('heading', { name: 'Welcome back' }).waitFor();
  await captureState(page, 'sign-in-password');

  await fillCredentials(page, { email: 'reader@example.com', password: 'not the password' });
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'sign-in-refused');

  await setDevSettings(page, { isOffline: true });
  await pressButton(page, 'Sign in');
  await page.getByText("Sign-in can't be reached").filter({ visible: true }).waitFor();
  await captureState(page, 'sign-in-unreachable');

  await pressButton(page, 'New to Kenlet? Create an account');
  await captureState(page, 'sign-in-create-account');

  await pressButton(page, 'Close');
  await page.getByText("Sign-in didn't work").waitFor();
  await captureState(page, 'account-sign-in-failed');
});

test('Sign-in with an emailed code', async ({ page, devServer }) => {
  const email = createUnusedEmail();
  await openApp(page, '/account');
  await pressButton(page, 'Sign in');
  await createAccount(page, { email, password: 'an earlier password' });
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await openApp(page, '/sign-in?intent=verify');
  await captureState(page, 'sign-in-verify-email');

  await openApp(page, '/account');
  await pressButton(page, 'Sign out');
  await page.getByText('Not signed in').waitFor();
  await openApp(page, '/sign-in');
  await pressButton(page, 'Email me a code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await captureState(page, 'sign-in-request-code');

  const code = await requestEmailCode(page, devServer, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await captureState(page, 'sign-in-enter-code');

  await submitEmailCode(page, code);
  await page.getByText('Your earlier password was removed').waitFor();
  await captureState(page, 'sign-in-new-password');
});
