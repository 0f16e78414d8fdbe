import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createAnalysisResult } from './analysisResults.js';
import { createFakeAuth } from './createFakeAuth.js';
import { createFakeBackupRecords } from './createFakeBackupRecords.js';
import { createFakeQuota } from './createFakeQuota.js';

export const PREMIUM_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * The `backend` service in memory. Each service method is a `jest.fn`. Its callables reject with
 * NETWORK_UNAVAILABLE while `connectivity` is offline. `server` arranges and inspects server state;
 * `server.runModel(data)` is a `jest.fn` that runs after the count is reserved, so a test can make
 * it reject (which refunds) or leave it pending.
 */
export function createFakeBackend({
  clock = Date,
  connectivity = { isOnline: () => true },
  backupRecordsByPath,
} = {}) {
  function assertOnline() {
    if (!connectivity.isOnline()) {
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'The fake backend is unreachable');
    }
  }

  const auth = createFakeAuth({ assertOnline });
  const quota = createFakeQuota({ clock });
  const deletionStates = new Map();
  const runModel = jest.fn(async ({ mode = 'vehicle', text, sourceLang, targetLang }) => {
    if (targetLang) {
      const translatedText = `[${targetLang}] ${text}`;
      return { translatedText, sourceLang: sourceLang ?? 'en', targetLang };
    }
    return createAnalysisResult(mode);
  });

  function createCallable(handleCall) {
    return jest.fn(async (data, { uid } = {}) => {
      const user = auth.getCaller(uid);
      assertOnline();
      return handleCall(data, user);
    });
  }

  function createMeteredCallable() {
    return createCallable((data, user) =>
      quota.runMetered(user, data.requestId, () => runModel(data)),
    );
  }

  function grantPremium(user) {
    quota.updateAccount(user, { premiumUntil: clock.now() + PREMIUM_DURATION_MS });
  }

  return {
    ...auth.methods,
    ...createFakeBackupRecords({ createCallable, quota, recordsByPath: backupRecordsByPath }),
    analyze: createMeteredCallable(),
    translate: createMeteredCallable(),
    decodeVin: createMeteredCallable(),
    getOrCreateAccount: createCallable((_data, user) => ({ account: quota.getAccount(user) })),
    cancelAnalysis: createCallable(({ requestId }, user) => {
      quota.refundRequest(user, requestId);
      return { account: quota.getAccount(user) };
    }),
    issueEmailCode: createCallable(auth.issueEmailCode),
    verifyEmailCode: createCallable(auth.verifyEmailCode),
    verifyPurchase: createCallable((_data, user) => {
      grantPremium(user);
      return { purchase: { status: 'succeeded' }, account: quota.getAccount(user) };
    }),
    requestDeletion: createCallable(({ deletionRequestId }) => {
      deletionStates.set(deletionRequestId, 'requested');
      return { deletionState: 'requested' };
    }),
    getDeletionStatus: jest.fn(async ({ deletionRequestId }) => {
      assertOnline();
      return { deletionState: deletionStates.get(deletionRequestId) ?? 'none' };
    }),

    server: {
      runModel,
      addLogin: auth.addLogin,
      getAccount: () => quota.getAccount(auth.getCaller()),
      updateAccount: (changes) => quota.updateAccount(auth.getCaller(), changes),
      /** Signs in a verified login and returns its user. */
      signIn({ email, plan = 'free', ...accountChanges } = {}) {
        const user = auth.setAccountUser(auth.addLogin({ email }));
        quota.updateAccount(user, accountChanges);
        if (plan === 'premium') {
          grantPremium(user);
        }
        return user;
      },
      completeDeletions: () => deletionStates.forEach((_, id) => deletionStates.set(id, 'done')),
    },
  };
}
