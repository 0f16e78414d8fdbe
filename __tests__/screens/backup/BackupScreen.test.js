import { act, screen, userEvent } from 'expo-router/testing-library';
import { UPLOAD_DELAY_MS } from '../../../stores/backup/createUploadQueue';
import { TEST_EMAIL, TEST_PASSWORD } from '../../support/createFakeAuth';
import { createFakeCloud } from '../../support/createFakeCloud';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { seedScan } from '../../support/seedScan';
import { startStores } from '../../support/startStores';
import { pressButton } from '../../support/userActions';

let cloud;

beforeEach(() => {
  cloud = createFakeCloud();
});

async function createServicesWithScan(accountFields) {
  const services = cloud.createPhoneServices(accountFields);
  await seedScan(services, { title: 'Lease' });
  return services;
}

async function renderBackup(services, url = '/backup') {
  await renderApp({ url, services });
  await advanceTimers();
}

async function backUpFromOtherPhone() {
  const { stores } = await startStores(await createServicesWithScan());
  await stores.account.refreshAccount();
  await stores.backup.runUploads();
  stores.stop();
}

const getToggle = () => screen.getByRole('switch', { name: /^Back up automatically/ });

async function pressToggle() {
  await userEvent.press(getToggle());
  await advanceTimers();
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test('says that backup is not available without a media storage', async () => {
  await renderBackup(createFakeServices());

  expectHeading("Cloud backup isn't available");
});

test('leads a signed-out user to sign-in', async () => {
  await renderBackup({ ...cloud.createPhoneServices(), backend: createFakeServices().backend });

  await pressButton('Sign in');

  expect(screen).toHavePathname('/sign-in');
});

test('leads a free user to Upgrade', async () => {
  await renderBackup(cloud.createPhoneServices({ plan: 'free' }));

  await pressButton('Upgrade to Premium');

  expect(screen).toHavePathname('/upgrade');
});

describe('the toggle', () => {
  test('backs up the scans when it is turned on', async () => {
    await renderBackup(await createServicesWithScan({ backupEnabled: false }));

    await pressToggle();

    expectHeading('Everything is backed up');
  });

  test('turns backup off on the server', async () => {
    const services = cloud.createPhoneServices();
    await renderBackup(services);

    await pressToggle();

    expect(services.backend.server.getAccount().backupEnabled).toBe(false);
  });

  test('asks for a verified address first', async () => {
    const services = cloud.createPhoneServices({ backupEnabled: false });
    services.backend.server.addLogin({ isEmailVerified: false });
    await services.backend.signInWithPassword({ email: TEST_EMAIL, password: TEST_PASSWORD });
    await renderBackup(services);

    await pressToggle();

    expect(screen).toHavePathnameWithParams('/sign-in?intent=verify');
  });

  test('stays off and names the cause while offline', async () => {
    const services = cloud.createPhoneServices({ backupEnabled: false });
    await renderBackup(services);
    await act(async () => services.connectivity.setOnline(false));

    await pressToggle();

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(/can't reach its server/)).toBeOnTheScreen();
  });
});

describe('the status', () => {
  test('shows the progress of an upload', async () => {
    const services = await createServicesWithScan();
    services.mediaStorage.put.mockReturnValue(new Promise(() => {}));

    await renderBackup(services);

    expect(screen.getByRole('progressbar', { name: '0 of 1 backed up' })).toBeOnTheScreen();
  });

  test('shows that a change waits for a connection', async () => {
    const services = cloud.createPhoneServices();
    const { stores } = await renderApp({ url: '/backup', services });
    await act(async () => services.connectivity.setOnline(false));

    await act(() => stores.palettes.createPalette('Kitchen'));
    await advanceTimers(UPLOAD_DELAY_MS);

    expectHeading('Waiting for a connection');
  });

  test('offers a retry after a failure', async () => {
    const services = await createServicesWithScan();
    services.mediaStorage.put.mockRejectedValue(new Error('Unavailable'));
    await renderBackup(services);
    services.mediaStorage.put.mockResolvedValue();

    await pressButton('Try again now');

    expectHeading('Everything is backed up');
  });

  test('shows a failure on the Account screen', async () => {
    const services = await createServicesWithScan();
    services.mediaStorage.put.mockRejectedValue(new Error('Unavailable'));

    await renderBackup(services, '/account');

    expect(screen.getByRole('button', { name: /^Cloud backup/ })).toHaveTextContent(/Failed/);
  });
});

describe('restore', () => {
  test('reports the restored scans to a user without Premium', async () => {
    await backUpFromOtherPhone();
    await renderBackup(cloud.createPhoneServices({ plan: 'free' }));

    await pressButton(/^Restore from backup/);

    expect(screen.getByText('1 scan restored.')).toBeOnTheScreen();
  });

  test('says when the account has no backup', async () => {
    await renderBackup(cloud.createPhoneServices());

    await pressButton(/^Restore from backup/);

    expect(screen.getByText('No backup found')).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    await backUpFromOtherPhone();
    const services = cloud.createPhoneServices();
    services.mediaStorage.get.mockRejectedValueOnce(new Error('Unavailable'));
    await renderBackup(services);
    await pressButton(/^Restore from backup/);

    await pressButton('Retry');

    expect(screen.getByText('Restore complete')).toBeOnTheScreen();
  });
});
