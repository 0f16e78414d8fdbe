import { MutationObserver } from '@tanstack/react-query';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { CLIENT_TIMEOUT_MS } from '../../functions/shared/limits.js';
import { AppError } from '../../utils/AppError.js';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout.js';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    const rejectAsCancelled = () => reject(new AppError(ErrorCode.CANCELLED));
    if (signal.aborted) {
      rejectAsCancelled();
    }
    signal.addEventListener('abort', rejectAsCancelled);
  });
}

/** The app's side of the quota protocol, shared by `analyze`, `translate` and `decodeVin`. */
export function createMeteredCaller({ services, queryClient, scans, account, pendingRequests }) {
  const { backend, clock, connectivity, crashReporter, createId } = services;

  async function sendRequest({ requestId, scanId, createCall, hasEnded }) {
    const [{ uid }, { name, data }] = await Promise.all([backend.getUser(), createCall()]);
    await pendingRequests.settleRequests();
    if (hasEnded()) {
      throw new AppError(ErrorCode.CANCELLED, `requestId=${requestId} ended before it was sent`);
    }
    await pendingRequests.beginRequest({ requestId, uid, scanId });
    return backend[name]({ ...data, requestId, timeZone: clock.getTimeZone() }, { uid });
  }

  /**
   * Sends `await createCall()`, a `{ name, data }`, and saves `applyResult(scan, result)` on the
   * scan. Any other outcome rejects, and the count is refunded.
   */
  return async function callMeteredFunction({ scanId, createCall, applyResult, signal }) {
    if (!connectivity.isOnline()) {
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'The device is offline');
    }
    const requestId = createId();
    const mutation = new MutationObserver(queryClient, { mutationFn: sendRequest, gcTime: 0 });
    let hasEnded = false;
    let isResultSaved = false;
    try {
      const request = mutation.mutate({ requestId, scanId, createCall, hasEnded: () => hasEnded });
      const reply = await rejectAfterTimeout(
        Promise.race([request, rejectOnAbort(signal)]),
        CLIENT_TIMEOUT_MS,
      );
      account.applyAccount(reply.account);
      const savedScan = await scans.updateScan(scanId, (scan) => ({
        ...applyResult(scan, reply.result),
        savedRequestId: requestId,
      }));
      isResultSaved = savedScan !== null;
    } catch (error) {
      if (error.account) {
        account.applyAccount(error.account);
      }
      throw error;
    } finally {
      hasEnded = true;
      pendingRequests.endRequest(requestId, { isResultSaved });
      pendingRequests.settleRequests().catch(crashReporter.reportError);
    }
  };
}
