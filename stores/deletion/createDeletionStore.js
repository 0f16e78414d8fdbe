import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout.js';
import { SCANS_DIRECTORY } from '../../utils/scans/scanFilePaths.js';
import { createRetryTimer } from '../createRetryTimer.js';
import { createStoredValue } from '../createStoredValue.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { subscribeToRetryEvents } from '../subscribeToRetryEvents.js';

const STORAGE_KEY = 'deletionRequest';
const CLOUD_REMOVAL_TIMEOUT_MS = 15_000;

export const DeletionState = Object.freeze({
  NONE: 'none',
  /** The server has not yet confirmed the request. */
  SUBMITTING: 'submitting',
  REQUESTED: 'requested',
  DONE: 'done',
});

/**
 * Requests data deletion and follows its status. The stored request is the only key that survives,
 * and it holds a `uid` only while its state is SUBMITTING.
 */
export function createDeletionStore({ services, account, backup, resetStores }) {
  const { backend, clock, connectivity, crashReporter, files, keyValueStorage } = services;
  const store = createStore(() => ({ deletionState: DeletionState.NONE, requestedAt: null }));
  const storedRequest = createStoredValue(keyValueStorage, STORAGE_KEY);
  const retryTimer = createRetryTimer(resumeRequest);
  const enqueue = createSerialQueue();
  const reportError = (error) => reportUnexpectedError(crashReporter, error);
  let unsubscribe;

  function showRequest({ deletionState, requestedAt = null }) {
    store.setState({ deletionState, requestedAt });
  }

  async function saveRequest(request) {
    await storedRequest.write(request);
    showRequest(request);
  }

  async function removeRequest() {
    await storedRequest.remove();
    showRequest({ deletionState: DeletionState.NONE });
  }

  async function fetchDeletionState(deletionRequestId) {
    const reply = await backend.getDeletionStatus({ deletionRequestId });
    return reply.deletionState;
  }

  /** Best effort: the server erases whatever remains under the user's prefix. */
  async function removeCloudFiles(uid) {
    // `backup` acts as the active user, who can have changed before a request is resumed.
    if (account.getUser()?.uid === uid) {
      await rejectAfterTimeout(backup.removeCloudFiles(), CLOUD_REMOVAL_TIMEOUT_MS).catch(
        reportError,
      );
    }
  }

  async function clearDevice() {
    await resetStores();
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.multiRemove(keys.filter((key) => key !== STORAGE_KEY));
    await files.removePath(SCANS_DIRECTORY);
    await files.clearCache();
  }

  async function submitRequest(
    { deletionRequestId, uid, requestedAt, isDeviceCleared },
    serverState,
  ) {
    try {
      if (serverState === DeletionState.NONE) {
        await backend.requestDeletion({ deletionRequestId }, { uid });
      }
    } catch (error) {
      if (error.code === ErrorCode.IDENTITY_UNAVAILABLE) {
        await removeRequest();
      }
      throw error;
    }
    await removeCloudFiles(uid);
    if (!isDeviceCleared) {
      await clearDevice();
    }
    await backend.signOutUser(uid);
    account.refreshAccount();
    const deletionState =
      serverState === DeletionState.DONE ? serverState : DeletionState.REQUESTED;
    await saveRequest({ deletionRequestId, deletionState, requestedAt });
  }

  /** The server can stay unreachable for long, and scans made meanwhile must not be erased. */
  async function clearDeviceIfInterrupted(request) {
    if (request.deletionState !== DeletionState.SUBMITTING || request.isDeviceCleared) {
      return request;
    }
    await clearDevice();
    const clearedRequest = { ...request, isDeviceCleared: true };
    await saveRequest(clearedRequest);
    await account.refreshAccount();
    return clearedRequest;
  }

  async function continueStoredRequest() {
    const savedRequest = await storedRequest.read();
    if (!savedRequest || savedRequest.deletionState === DeletionState.DONE) {
      return;
    }
    const request = await clearDeviceIfInterrupted(savedRequest);
    const serverState = await fetchDeletionState(request.deletionRequestId);
    if (request.deletionState === DeletionState.SUBMITTING) {
      await submitRequest(request, serverState);
    } else if (serverState === DeletionState.DONE) {
      await saveRequest({ ...request, deletionState: serverState });
    }
  }

  async function submitNewRequest() {
    if (store.getState().deletionState === DeletionState.SUBMITTING) {
      return continueStoredRequest();
    }
    if (!connectivity.isOnline()) {
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'requestDeletion requires a connection');
    }
    const { uid } = await backend.getUser();
    const deletionRequestId = services.createId();
    // Proves that the server is reachable before anything changes on the device.
    const serverState = await fetchDeletionState(deletionRequestId);
    const request = { deletionRequestId, uid, requestedAt: clock.now() };
    await saveRequest({ ...request, deletionState: DeletionState.SUBMITTING });
    return submitRequest(request, serverState);
  }

  async function runWithRetry(task) {
    try {
      await enqueue(task);
    } finally {
      if (store.getState().deletionState === DeletionState.SUBMITTING) {
        retryTimer.schedule();
      }
    }
  }

  /** Finishes an interrupted request, or checks whether a finished one is done. Never rejects. */
  function resumeRequest() {
    return runWithRetry(continueStoredRequest).catch(reportError);
  }

  return {
    ...store,
    /** Rejects with an AppError. If the state is SUBMITTING by then, the store keeps trying. */
    requestDeletion: () => runWithRetry(submitNewRequest),
    resumeRequest,
    removeRequest,

    async load() {
      const request = await storedRequest.read();
      if (request) {
        showRequest(request);
      }
    },

    start() {
      unsubscribe = subscribeToRetryEvents(services, resumeRequest);
      resumeRequest();
    },

    stop() {
      retryTimer.cancel();
      unsubscribe?.();
    },
  };
}
