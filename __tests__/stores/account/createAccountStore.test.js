import { ErrorCode } from '../../../functions/shared/errorCodes';
import { TEST_EMAIL, TEST_PASSWORD } from '../../support/createFakeAuth';
import { createFakeServices } from '../../support/createFakeServices';
import { advanceTimers, restartStores, startStores } from '../../support/startStores';

jest.useFakeTimers();

async function startApp(login) {
  const services = createFakeServices();
  if (login) {
    services.backend.server.signIn(login);
  }
  const app = await startStores(services);
  await advanceTimers();
  return { ...app, account: app.stores.account, server: services.backend.server };
}

test('fetches the account at startup', async () => {
  const { account } = await startApp();

  expect(account.getAccount()).toMatchObject({ plan: 'free', dailyQuota: 10 });
});

test('knows Premium at an offline start, before Auth is ready', async () => {
  const app = await startApp({ plan: 'premium' });
  app.services.connectivity.setOnline(false);
  app.services.backend.subscribeToUser.mockReturnValue(() => {});

  const { stores } = await restartStores(app);
  await advanceTimers();

  expect(stores.account.getAccount().plan).toBe('premium');
});

test('drops a cached account whose session has ended', async () => {
  const app = await startApp({ plan: 'premium' });
  app.stores.stop();
  await app.services.backend.signOutUser(app.account.getUser().uid);
  app.services.connectivity.setOnline(false);

  const { stores } = await startStores(app.services);

  expect(stores.account.getAccount()).toBeNull();
});

test('starts with a corrupt cache', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem('account', '{"user":');

  const { stores } = await startStores(services);
  await advanceTimers();

  expect(stores.account.getAccount().plan).toBe('free');
});

test.each([
  ['reconnect', ({ connectivity }) => connectivity.setOnline(true)],
  ['foreground', ({ appState }) => appState.enterForeground()],
])('fetches the account again on %s', async (_eventName, emitEvent) => {
  const { services, account, server } = await startApp();
  server.updateAccount({ usedToday: 4 });

  emitEvent(services);
  await advanceTimers();

  expect(account.getAccount().usedToday).toBe(4);
});

test("ignores another uid's account", async () => {
  const { account } = await startApp();

  account.applyAccount({ ...account.getAccount(), authId: 'other-uid', usedToday: 9 });

  expect(account.getAccount().usedToday).toBe(0);
});

test('keeps an applied account over an earlier fetch that replies later', async () => {
  const { services, account } = await startApp();
  const staleAccount = account.getAccount();
  let resolveFetch;
  services.backend.getOrCreateAccount.mockReturnValueOnce(
    new Promise((resolve) => (resolveFetch = resolve)),
  );
  account.refreshAccount();
  await advanceTimers();

  account.applyAccount({ ...staleAccount, usedToday: 1 });
  resolveFetch({ account: staleAccount });
  await advanceTimers();

  expect(account.getAccount().usedToday).toBe(1);
});

test('signs in with capitals and spaces in the address', async () => {
  const { account, server } = await startApp();
  server.addLogin();

  await account.signInWithPassword({ email: ' Reader@Example.com ', password: TEST_PASSWORD });

  expect(account.getUser().email).toBe(TEST_EMAIL);
});

test('stays signed out when sign-in is unreachable', async () => {
  const { services, account } = await startApp();
  services.connectivity.setOnline(false);

  const signIn = account.signInWithPassword({ email: TEST_EMAIL, password: TEST_PASSWORD });

  await expect(signIn).rejects.toMatchObject({ code: ErrorCode.NETWORK_UNAVAILABLE });
  expect(account.getUser().isAnonymous).toBe(true);
});

test("shows the anonymous user's plan after sign-out", async () => {
  const { account } = await startApp({ plan: 'premium' });

  await account.signOut();
  await advanceTimers();

  expect(account.getAccount()).toMatchObject({ authId: 'anonymous-1', plan: 'free' });
});
