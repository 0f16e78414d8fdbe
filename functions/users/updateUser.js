import { ServerError } from '../callable/ServerError.js';
import { getDatabase } from '../firebaseAdmin.js';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { runSerially } from './runSerially.js';
import { applyPlan, createUserRecord, refreshUserRecord } from './userRecord.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getUserReference(uid) {
  return getDatabase().collection('users').doc(uid);
}

async function loadUser({ services, caller, data, ipAddress }, { storedUser, now, canCreate }) {
  const recordOptions = { caller, now, timeZone: data.timeZone };
  if (storedUser?.deletionState === 'none') {
    return refreshUserRecord(storedUser, recordOptions);
  }
  if (storedUser || !canCreate) {
    throw new ServerError(ErrorCode.ACCOUNT_DELETED, 'The user record is erased or being erased');
  }
  await consumeRateLimit(services, {
    scope: 'newUsers',
    subject: ipAddress,
    windowMs: DAY_MS,
    maxCount: services.getAbuseLimits().maxNewUsersPerIpPerDay,
  });
  return createUserRecord(recordOptions);
}

function hasChanges(storedUser, user) {
  return !storedUser || Object.keys(user).some((field) => user[field] !== storedUser[field]);
}

/**
 * Runs one transaction on the caller's refreshed record and returns the resulting account.
 * `getChanges({ transaction, user, snapshots, now })` returns the fields to change, if any;
 * `snapshots` matches `references`. With `canCreate: false`, a missing record means erasure.
 */
export function updateUser(call, getChanges, { references = [], canCreate = true } = {}) {
  const userReference = getUserReference(call.caller.uid);

  async function applyChanges(transaction) {
    const [userSnapshot, ...snapshots] = await transaction.getAll(userReference, ...references);
    const storedUser = userSnapshot.data();
    const now = call.services.clock.now();
    const user = await loadUser(call, { storedUser, now, canCreate });
    const changes = await getChanges?.({ transaction, user, snapshots, now });
    const account = applyPlan({ ...user, ...changes }, now);
    if (hasChanges(storedUser, account)) {
      transaction.set(userReference, account);
    }
    return account;
  }

  // Parallel transactions on one document abort with lock timeouts, so each process queues them.
  return runSerially(call.caller.uid, () => getDatabase().runTransaction(applyChanges));
}
