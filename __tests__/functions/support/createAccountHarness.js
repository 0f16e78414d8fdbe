import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import {
  createFakeAppStore,
  createSigningChain,
  getVerifierSettings,
} from '../../../dev/backend/createFakeAppStore.js';
import { createDevCoreServices } from '../../../dev/functions/createDevCoreServices.js';
import { createFunctions } from '../../../functions/createFunctions.js';
import { createAppStoreVerifier } from '../../../functions/purchases/createAppStoreVerifier.js';
import { createTestUser } from './createTestUser.js';
import { runCallable } from './runCallable.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const PASSWORD = 'test-password';

const signingChain = await createSigningChain();

export function createEmail() {
  return `${randomUUID()}@kenlet.test`;
}

/** A user with a password and an unverified address. */
export async function createEmailUser(email = createEmail()) {
  return { ...(await createTestUser({ email, password: PASSWORD })), email };
}

export function expectErrorCode(call, errorCode) {
  return expect(call).rejects.toMatchObject({ details: { errorCode } });
}

/** The functions in this process, on the emulators, with a manual clock and a recording mailer. */
export function createAccountHarness({
  startTime = Date.parse('2027-03-01T00:00:00Z'),
  googlePlay,
  ...serviceOverrides
} = {}) {
  let now = startTime;
  const clock = {
    now: () => now,
    advance(durationMs) {
      now += durationMs;
    },
  };
  const mailer = { sendMail: jest.fn(async () => {}) };
  const functions = createFunctions({
    ...createDevCoreServices(),
    clock,
    mailer,
    getMaxEmailCodesPerIpPerHour: () => Infinity,
    receiptVerifiers: {
      appStore: createAppStoreVerifier(() => getVerifierSettings(signingChain)),
      googlePlay,
    },
    mediaStorage: null,
    ...serviceOverrides,
  });

  function call(name, user, data, options) {
    return runCallable(functions[name], user, { timeZone: 'UTC', ...data }, options);
  }

  async function getAccount(user) {
    const { account } = await call('getOrCreateAccount', user);
    return account;
  }

  return {
    clock,
    mailer,
    call,
    getAccount,
    appStore: createFakeAppStore({ signingChain, clock }),
    submitReceipt: (user, receipt) => call('verifyPurchase', user, { receipt }),
    runDeletionJob: () => functions.processDeletionRequests.run({}),

    /** A signed-in user whose record exists. */
    async createAccount(email) {
      const user = await createEmailUser(email);
      const { accountToken } = await getAccount(user);
      return { ...user, accountToken };
    },

    /** Returns the code that was mailed. */
    async issueCode(user, email) {
      await call('issueEmailCode', user, { email, lang: 'en' });
      const [message] = mailer.sendMail.mock.lastCall;
      return message.text.match(/\d{6}/)[0];
    },
  };
}
