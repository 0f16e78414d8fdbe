import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { readStoredRecords } from '../readStoredRecords.js';

const KEY_PREFIX = 'request:';
/** The server refunds only against the day that was charged. */
const REQUEST_LIFETIME_MS = 48 * 60 * 60 * 1000;

/**
 * The stored list of metered requests whose count is not settled yet. A request leaves it when its
 * result is saved or when the server acknowledges its cancel, so a kill never costs an analysis.
 */
export function createPendingRequests({ services, scans, account }) {
  const { backend, clock, keyValueStorage } = services;
  const requestsById = new Map();
  const inFlightIds = new Set();
  const enqueueSettlement = createSerialQueue();

  async function load() {
    const requests = await readStoredRecords(keyValueStorage, KEY_PREFIX);
    requests
      .filter(({ requestId }) => !requestsById.has(requestId))
      .forEach((request) => requestsById.set(request.requestId, request));
  }

  async function beginRequest({ requestId, uid, scanId }) {
    const request = { requestId, uid, scanId, createdAt: clock.now() };
    inFlightIds.add(requestId);
    requestsById.set(requestId, request);
    await keyValueStorage.setItem(KEY_PREFIX + requestId, JSON.stringify(request));
  }

  function endRequest(requestId, { isResultSaved }) {
    inFlightIds.delete(requestId);
    const request = requestsById.get(requestId);
    if (request) {
      requestsById.set(requestId, { ...request, isResultSaved });
    }
  }

  /** A request of an earlier launch has no `isResultSaved`; only its scan tells the outcome. */
  async function hasSavedResult({ requestId, scanId, isResultSaved }) {
    if (isResultSaved !== undefined) {
      return isResultSaved;
    }
    await scans.waitUntilLoaded();
    return scans.getScan(scanId)?.savedRequestId === requestId;
  }

  async function needsCancel(request) {
    const isExpired = clock.now() - request.createdAt >= REQUEST_LIFETIME_MS;
    return !isExpired && !(await hasSavedResult(request));
  }

  /** Resolves to whether the server acknowledged the cancel. */
  async function sendCancel({ requestId, uid }) {
    try {
      const reply = await backend.cancelAnalysis(
        { requestId, timeZone: clock.getTimeZone() },
        { uid },
      );
      account.applyAccount(reply.account);
      return true;
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      return false;
    }
  }

  /** Cancels each ended request without a saved result. One that fails waits for the next call. */
  function settleRequests() {
    return enqueueSettlement(async () => {
      for (const request of requestsById.values()) {
        if (inFlightIds.has(request.requestId)) {
          continue;
        }
        if (!(await needsCancel(request)) || (await sendCancel(request))) {
          await keyValueStorage.removeItem(KEY_PREFIX + request.requestId);
          requestsById.delete(request.requestId);
        }
      }
    });
  }

  return {
    load,
    beginRequest,
    endRequest,
    settleRequests,
    hasEndedRequests: () => [...requestsById.keys()].some((id) => !inFlightIds.has(id)),
    clearRequests: () => requestsById.clear(),
  };
}
