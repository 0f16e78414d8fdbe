import { act, screen, userEvent } from 'expo-router/testing-library';
import { TEST_EMAIL } from '../../support/createFakeAuth';
import { createFakeCloud } from '../../support/createFakeCloud';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

function renderAccount(login) {
  const services = createFakeServices();
  if (login) {
    services.backend.server.signIn(login);
  }
  return renderApp({ url: '/account', services });
}

async function confirmDeletion() {
  await pressButton('Request data deletion');
  await pressButton('Delete my data');
}

test('shows an anonymous user as signed out', async () => {
  await renderAccount();

  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
});

test.each([
  [{ plan: 'free', usedToday: 3 }, '7 of 10 analyses left'],
  [{ plan: 'premium' }, '200 of 200 analyses left'],
])('shows the remaining analyses of %j', async (login, expectedText) => {
  await renderAccount(login);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offers no upgrade to Premium', async () => {
  await renderAccount({ plan: 'premium' });

  expect(screen.queryByRole('button', { name: 'Upgrade to Premium' })).toBeNull();
});

test.each([
  [/^Cloud backup/, '/backup'],
  [/^Palettes/, '/palettes'],
  ['Export or import', '/archive'],
  ['Privacy', '/privacy'],
  ['Terms', '/terms'],
])('opens %s at %s', async (name, pathname) => {
  await renderAccount();

  await pressButton(name);

  expect(screen).toHavePathname(pathname);
});

test('counts the palettes', async () => {
  const { stores } = await renderAccount();

  await act(() => stores.palettes.createPalette('Kitchen'));

  expect(screen.getByRole('button', { name: /^Palettes/ })).toHaveTextContent(/1/);
});

describe('backup toggle', () => {
  function renderWithMediaStorage(accountFields) {
    const services = createFakeCloud().createPhoneServices(accountFields);
    return renderApp({ url: '/account', services });
  }

  test('turns backup on for a Premium user', async () => {
    const { stores } = await renderWithMediaStorage({ backupEnabled: false });

    await userEvent.press(await screen.findByRole('switch', { name: 'Back up automatically' }));

    expect(stores.account.getAccount().backupEnabled).toBe(true);
  });

  test('is absent for a free user', async () => {
    await renderWithMediaStorage({ plan: 'free' });

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('is absent without media storage', async () => {
    await renderAccount({ plan: 'premium' });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

test('tells a Premium user where to manage the subscription', async () => {
  await renderAccount({ plan: 'premium' });

  await pressButton('Subscription');

  expect(screen.getByText(/^Manage or cancel/)).toBeOnTheScreen();
});

test('signs out', async () => {
  await renderAccount({ plan: 'free' });

  await pressButton('Sign out');

  expect(screen.queryByText(TEST_EMAIL)).toBeNull();
});

test('changes the language', async () => {
  await renderAccount();
  await pressButton(/^Language/);

  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('heading', { name: 'Cuenta' })).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  const { stores } = await renderAccount();
  await pressButton(/^Appearance/);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(stores.settings.getState().appearance).toBe('dark');
});

describe('data deletion', () => {
  test('says that a subscription must be cancelled in the store', async () => {
    await renderAccount();

    await pressButton('Request data deletion');

    expect(screen.getByText(/Cancel that in the App Store or Google Play/)).toBeOnTheScreen();
  });

  test('sends nothing when the dialog is cancelled', async () => {
    const { services } = await renderAccount();
    await pressButton('Request data deletion');

    await pressButton('Cancel');

    expect(services.backend.requestDeletion).not.toHaveBeenCalled();
  });

  test('shows the status after the request', async () => {
    await renderAccount({ plan: 'free' });

    await confirmDeletion();

    expect(screen.getByText('Deletion requested')).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    const { services } = await renderAccount();
    act(() => services.connectivity.setOnline(false));

    await confirmDeletion();

    expect(screen.getByText(/needs a connection. Nothing was changed/)).toBeOnTheScreen();
  });

  test('lets the user dismiss a finished deletion', async () => {
    const { services } = await renderAccount();
    await confirmDeletion();
    services.backend.server.completeDeletions();
    await act(async () => services.appState.enterForeground());
    await screen.findByText('Deletion done');

    await pressButton('Dismiss');

    expect(screen.queryByText('Deletion done')).toBeNull();
  });
});
