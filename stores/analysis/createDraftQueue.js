import { MODES } from '../../constants/modes.js';
import { ScanStatus } from '../../constants/scans.js';
import { createRetryTimer } from '../createRetryTimer.js';
import { subscribeToRetryEvents } from '../subscribeToRetryEvents.js';

/** `isCapturing` marks a multi-page capture that the user has not submitted. */
function isQueuedDraft(scan) {
  return scan.status === ScanStatus.DRAFT && MODES[scan.mode].isAi && !scan.isCapturing;
}

/** Analyzes waiting drafts one at a time, oldest first, and sends the cancels that are still due. */
export function createDraftQueue({ services, scans, account, pendingRequests, runAnalysis }) {
  const { clock, connectivity, crashReporter } = services;
  const retryTimer = createRetryTimer(runQueue);
  let unsubscribers = [];
  let isRunning = false;

  const isStarted = () => unsubscribers.length > 0;
  const findOldestDraft = () => scans.getState().scans.filter(isQueuedDraft).at(-1);

  function isQuotaExhausted() {
    const quota = account.getAccount();
    return (
      Boolean(quota) && quota.usedToday >= quota.dailyQuota && clock.now() < quota.quotaResetAt
    );
  }

  async function analyzeDrafts() {
    await pendingRequests.settleRequests();
    let draft = findOldestDraft();
    while (draft && isStarted() && !isQuotaExhausted()) {
      await runAnalysis(draft.id);
      const nextDraft = findOldestDraft();
      if (nextDraft?.id === draft.id) {
        return;
      }
      retryTimer.cancel();
      draft = nextDraft;
    }
  }

  async function runQueue() {
    if (isRunning || !isStarted()) {
      return;
    }
    isRunning = true;
    try {
      if (connectivity.isOnline()) {
        await analyzeDrafts();
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
    isRunning = false;
    if (findOldestDraft() || pendingRequests.hasEndedRequests()) {
      scheduleRetry();
    }
  }

  /** Connectivity events can be wrong or missing, so waiting work also retries on a timer. */
  function scheduleRetry() {
    if (isStarted() && !isRunning) {
      retryTimer.schedule();
    }
  }

  function runQueueNow() {
    retryTimer.cancel();
    return runQueue();
  }

  function subscribeToQuotaRenewal(listener) {
    let wasExhausted = isQuotaExhausted();
    return account.subscribe(() => {
      const isRenewed = wasExhausted && !isQuotaExhausted();
      wasExhausted = isQuotaExhausted();
      if (isRenewed) {
        listener();
      }
    });
  }

  function start() {
    unsubscribers = [
      subscribeToRetryEvents(services, runQueueNow),
      subscribeToQuotaRenewal(runQueueNow),
      scans.subscribeToChanges(({ scan }) => isQueuedDraft(scan) && scheduleRetry()),
    ];
    return runQueue();
  }

  function stop() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    retryTimer.cancel();
  }

  return { start, stop, scheduleRetry };
}
