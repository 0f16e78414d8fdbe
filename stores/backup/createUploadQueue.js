import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { getErrorCode } from '../../utils/AppError.js';
import { getBackupBlocker } from '../../utils/backup/getBackupBlocker.js';
import { createRetryTimer } from '../createRetryTimer.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { planUploads } from './planUploads.js';
import { finishUpload, uploadDeletion, uploadItem } from './uploadItem.js';

/** Collects a burst of edits, such as typing, into one upload. */
export const UPLOAD_DELAY_MS = 2000;

/** Sends changes one at a time. A failure ends the run, and the next starts after a backoff. */
export function createUploadQueue({ services, account, store, runs }) {
  const { clock, connectivity, crashReporter } = services;
  const retryTimer = createRetryTimer(runUploads);
  const failureCountsById = new Map();
  const reportError = (error) => reportUnexpectedError(crashReporter, error);
  let delayTimer = null;
  let isQueued = false;
  let activeRun = null;

  /** Deletions need neither Premium nor the toggle. An item that keeps failing goes last. */
  function listTasks({ deletedIds, changedIds, cleanupIds }) {
    const canUpload = getBackupBlocker(account.getState(), clock.now()) === null;
    const getFailureCount = ({ recordId }) => failureCountsById.get(recordId) ?? 0;
    return [
      ...deletedIds.map((recordId) => ({ recordId, syncRecord: uploadDeletion })),
      ...(canUpload ? changedIds : []).map((recordId) => ({ recordId, syncRecord: uploadItem })),
      ...cleanupIds.map((recordId) => ({ recordId, syncRecord: finishUpload })),
    ].sort((first, second) => getFailureCount(first) - getFailureCount(second));
  }

  function updatePlan(run) {
    const plan = planUploads(run, run.cloud.uid);
    const { changedIds, syncedCount, otherAccountCount, lastSyncedAt } = plan;
    const pendingCount = changedIds.length;
    store.setState({ isLoaded: true, pendingCount, syncedCount, otherAccountCount, lastSyncedAt });
    return listTasks(plan);
  }

  async function runTask(run, { recordId, syncRecord }) {
    try {
      await syncRecord(run, recordId);
    } catch (error) {
      failureCountsById.set(recordId, (failureCountsById.get(recordId) ?? 0) + 1);
      throw error;
    }
    failureCountsById.delete(recordId);
    const uploadedCount = syncRecord === uploadItem ? 1 : 0;
    store.setState(({ pendingCount, syncedCount }) => ({
      errorCode: null,
      pendingCount: pendingCount - uploadedCount,
      syncedCount: syncedCount + uploadedCount,
    }));
  }

  async function runTasks(run) {
    isQueued = false;
    const tasks = updatePlan(run);
    if (!connectivity.isOnline()) {
      return;
    }
    activeRun = run;
    store.setState({ isUploading: tasks.length > 0 });
    try {
      for (const task of tasks) {
        await runTask(run, task);
      }
    } finally {
      activeRun = null;
      store.setState({ isUploading: false });
    }

    retryTimer.cancel();
    store.setState({ errorCode: null });
    if (tasks.length > 0 && updatePlan(run).length > 0) {
      scheduleUploads();
    }
  }

  function handleFailure(error) {
    isQueued = false;
    if (error.code === ErrorCode.CANCELLED) {
      return;
    }
    reportError(error);
    store.setState({ errorCode: getErrorCode(error) });
    retryTimer.schedule();
    if (error.code === ErrorCode.PREMIUM_REQUIRED) {
      account.refreshAccount();
    }
  }

  /** Never rejects: a failure shows in `errorCode`. */
  async function runUploads() {
    if (!isQueued) {
      isQueued = true;
      await runs.enqueueRun(runTasks).catch(handleFailure);
    }
  }

  /** A change during a run needs no timer, since the run ends with a new plan or a retry. */
  function scheduleUploads() {
    if (!activeRun) {
      clearTimeout(delayTimer);
      delayTimer = setTimeout(runUploads, UPLOAD_DELAY_MS);
    }
  }

  function cancelUploads() {
    clearTimeout(delayTimer);
    retryTimer.cancel();
    activeRun?.cloud.cancel();
  }

  return { runUploads, scheduleUploads, cancelUploads };
}
