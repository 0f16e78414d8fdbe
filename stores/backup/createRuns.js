import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createCloudClient } from './createCloudClient.js';

export function getSignedInUid({ user }) {
  return user && !user.isAnonymous ? user.uid : null;
}

/**
 * Runs uploads and restores one at a time, each for the user who is signed in when it starts.
 * A task receives its run: `{ services, entries, items, cloud, onConflict }`.
 */
export function createRuns({ services, account, entries, items, onConflict }) {
  const enqueue = createSerialQueue();
  let isStopped = false;
  let cloud = null;

  function enqueueRun(task) {
    return enqueue(async () => {
      await Promise.all([entries.load(), items.waitUntilLoaded()]);
      const uid = getSignedInUid(account.getState());
      if (isStopped || !uid) {
        throw new AppError(ErrorCode.CANCELLED, 'Backup is stopped or no user is signed in');
      }
      cloud = createCloudClient(services, uid);
      return task({ services, entries, items, cloud, onConflict });
    });
  }

  /** Resolves once the active run has ended. */
  function cancelRun() {
    cloud?.cancel();
    return enqueue(() => {});
  }

  function stopRuns() {
    isStopped = true;
    return cancelRun();
  }

  function resumeRuns() {
    isStopped = false;
  }

  return { enqueueRun, cancelRun, stopRuns, resumeRuns };
}
