import { act, screen } from 'expo-router/testing-library';
import { TEST_EMAIL, TEST_EMAIL_CODE, TEST_PASSWORD } from '../../support/createFakeAuth';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

async function openSignIn(login) {
  const app = await renderApp({ url: '/account' });
  app.services.backend.server.addLogin(login);
  await pressButton('Sign in');
  return app;
}

async function submitCredentials(
  buttonName,
  { email = TEST_EMAIL, password = TEST_PASSWORD } = {},
) {
  fillField('Email', email);
  fillField('Password', password);
  await pressButton(buttonName);
}

async function requestCode(buttonName = 'Email me a code') {
  fillField('Email', TEST_EMAIL);
  await pressButton(buttonName);
  await pressButton('Send code');
}

async function submitCode(code = TEST_EMAIL_CODE) {
  fillField('6-digit code', code);
  await pressButton('Continue');
}

test('leads a signed-in user to Account', async () => {
  const services = createFakeServices();
  services.backend.server.signIn({ plan: 'free' });

  await renderApp({ url: '/sign-in', services });

  expect(screen).toHavePathname('/account');
});

describe('password', () => {
  test('returns to Account signed in', async () => {
    await openSignIn();

    await submitCredentials('Sign in');

    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test.each([
    [{ email: 'reader' }, 'Enter an email address like name@example.com.'],
    [{ password: '' }, 'Enter your password.'],
    [{ password: 'wrong' }, "That email and password don't match."],
  ])('explains the refusal of %j', async (credentials, expectedMessage) => {
    await openSignIn();

    await submitCredentials('Sign in', credentials);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows a refusal on the Account screen', async () => {
    await openSignIn();
    await submitCredentials('Sign in', { password: 'wrong' });

    await pressButton('Close');

    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
  });

  test('keeps the typed password for account creation', async () => {
    await openSignIn();
    fillField('Password', TEST_PASSWORD);

    await pressButton(/Create an account/);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  test('says so when sign-in is unreachable', async () => {
    const { services } = await openSignIn();
    act(() => services.connectivity.setOnline(false));

    await submitCredentials('Sign in');

    expect(screen.getByText(/^Sign-in can't be reached/)).toBeOnTheScreen();
  });
});

describe('account creation', () => {
  beforeEach(async () => {
    await openSignIn();
    await pressButton(/Create an account/);
  });

  test('returns to Account signed in', async () => {
    await submitCredentials('Create account', { email: 'New@Example.com ' });

    expect(screen.getByText('new@example.com')).toBeOnTheScreen();
  });

  test.each([
    [{ password: 'short' }, 'Use at least 8 characters.'],
    [{ email: TEST_EMAIL }, 'That address already has an account. Sign in instead.'],
  ])('explains the refusal of %j', async (credentials, expectedMessage) => {
    await submitCredentials('Create account', credentials);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('emailed code', () => {
  test('accepts a pasted code with a space', async () => {
    await openSignIn();
    await requestCode();

    await submitCode('482 913');

    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test('spends no attempt on an incomplete code', async () => {
    const { services } = await openSignIn();
    await requestCode();

    await submitCode('482');

    expect(services.backend.verifyEmailCode).not.toHaveBeenCalled();
  });

  test('explains a wrong code', async () => {
    await openSignIn();
    await requestCode();

    await submitCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That code isn't right/);
  });

  test('sends a new code', async () => {
    const { services } = await openSignIn();
    await requestCode();

    await pressButton('Send a new code');

    expect(services.backend.issueEmailCode).toHaveBeenCalledTimes(2);
  });

  test("says that an unverified address's password was removed", async () => {
    await openSignIn({ isEmailVerified: false });
    await requestCode();

    await submitCode();

    expect(screen.getByText('Your earlier password was removed')).toBeOnTheScreen();
  });

  test('replaces a forgotten password', async () => {
    const { services } = await openSignIn();
    await requestCode('Forgot password?');
    await submitCode();
    fillField('New password', 'a new password');

    await pressButton('Save password');

    expect(services.backend.setPassword).toHaveBeenCalledWith('a new password', expect.anything());
  });

  test("verifies a signed-in user's address", async () => {
    const services = createFakeServices();
    await services.backend.createUserWithPassword({ email: TEST_EMAIL, password: TEST_PASSWORD });
    const { stores } = await renderApp({ url: '/sign-in?intent=verify', services });
    await pressButton('Send code');

    await submitCode();

    expect(stores.account.getUser().isEmailVerified).toBe(true);
  });
});
