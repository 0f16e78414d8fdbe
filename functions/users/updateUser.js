import { getDatabase } from '../firebaseAdmin.js';
import { runSerially } from '../runSerially.js';
import { getUserReference } from './getUserReference.js';
import { loadUser } from './loadUser.js';
import { applyPlan } from './userRecord.js';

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
