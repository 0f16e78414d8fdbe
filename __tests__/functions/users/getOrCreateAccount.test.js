import { randomUUID } from 'node:crypto';
import { createAnalysisHarness, START_TIME } from '../support/createAnalysisHarness.js';
import { createTestUser } from '../support/createTestUser.js';

const MIDNIGHT = Date.parse('2027-03-11T00:00Z');

let harness;
beforeEach(async () => {
  harness = await createAnalysisHarness({ abuseLimits: { maxNewUsersPerIpPerDay: 1 } });
});

async function getAccount(data, options) {
  return (await harness.callFunction('getOrCreateAccount', data, options)).account;
}

test('creates a free account for an anonymous user', async () => {
  expect(await getAccount()).toEqual({
    authId: harness.user.uid,
    email: null,
    isEmailVerified: false,
    plan: 'free',
    premiumUntil: null,
    dailyQuota: 10,
    usedToday: 0,
    quotaResetAt: MIDNIGHT,
    backupEnabled: false,
    deletionState: 'none',
    accountToken: expect.stringMatching(/^[0-9a-f-]{36}$/),
  });
});

test('returns the same account on a second call', async () => {
  const firstAccount = await getAccount();

  expect(await getAccount()).toEqual(firstAccount);
});

test('takes the email address from the ID token', async () => {
  const email = `${randomUUID()}@example.com`;
  const caller = await createTestUser({ email, password: 'long-password' });

  expect((await getAccount({}, { caller })).email).toBe(email);
});

test('resets usedToday at midnight', async () => {
  await harness.setUserFields({ usedToday: 10 });
  harness.clock.now.mockReturnValue(MIDNIGHT);

  expect(await getAccount()).toMatchObject({
    usedToday: 0,
    quotaResetAt: Date.parse('2027-03-12T00:00Z'),
  });
});

test('keeps usedToday when the time zone changes', async () => {
  await harness.setUserFields({ usedToday: 10 });

  const account = await getAccount({ timeZone: 'Pacific/Kiritimati' });

  expect(account).toMatchObject({ usedToday: 10, quotaResetAt: MIDNIGHT });
});

test('uses UTC for an unknown time zone', async () => {
  expect((await getAccount({ timeZone: 'Mars/Olympus' })).quotaResetAt).toBe(MIDNIGHT);
});

test('gives 200 analyses until premiumUntil', async () => {
  await harness.setUserFields({ premiumUntil: START_TIME + 1 });

  expect(await getAccount()).toMatchObject({ plan: 'premium', dailyQuota: 200 });
});

test('returns to the free plan at premiumUntil', async () => {
  await harness.setUserFields({ plan: 'premium', dailyQuota: 200, premiumUntil: START_TIME });

  expect(await getAccount()).toMatchObject({ plan: 'free', dailyQuota: 10 });
});

test('refuses a new user past the daily limit of an IP address', async () => {
  const ipAddress = randomUUID();
  await getAccount({}, { ipAddress });

  const secondAccount = getAccount({}, { ipAddress, caller: await createTestUser() });

  await expect(secondAccount).rejects.toMatchObject({ details: { errorCode: 'RATE_LIMITED' } });
});

test('ignores X-Forwarded-For entries that the client supplied', async () => {
  const ipAddress = randomUUID();
  await getAccount({}, { ipAddress: `first, ${ipAddress}` });

  const secondAccount = getAccount(
    {},
    { ipAddress: `second, ${ipAddress}`, caller: await createTestUser() },
  );

  await expect(secondAccount).rejects.toMatchObject({ details: { errorCode: 'RATE_LIMITED' } });
});

test('serves an existing user from an IP address at its limit', async () => {
  const ipAddress = randomUUID();
  await getAccount({}, { ipAddress });

  expect((await getAccount({}, { ipAddress })).authId).toBe(harness.user.uid);
});
