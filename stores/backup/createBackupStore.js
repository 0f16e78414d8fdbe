import { createStore } from 'zustand/vanilla';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { AppError, getErrorCode } from '../../utils/AppError.js';
import { getBackupBlocker } from '../../utils/backup/getBackupBlocker.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { subscribeToRetryEvents } from '../subscribeToRetryEvents.js';
import { createBackupItems, getPaletteRecordId } from './createBackupItems.js';
import { createCloudClient } from './createCloudClient.js';
import { createRuns, getSignedInUid } from './createRuns.js';
import { createSyncEntries } from './createSyncEntries.js';
import { createUploadQueue } from './createUploadQueue.js';
import { restoreRecords } from './restoreRecords.js';

const INITIAL_STATE = {
  isLoaded: false,
  isUploading: false,
  errorCode: null,
  pendingCount: 0,
  syncedCount: 0,
  otherAccountCount: 0,
  conflictCount: 0,
  lastSyncedAt: 0,
  /** Null, or `{ status: 'running' | 'done' | 'failed', errorCode }` and restoreRecords' counts. */
  restore: null,
};

/** Cloud backup of scans and palettes. It does nothing while `services.mediaStorage` is null. */
export function createBackupStore({ services, scans, palettes, account }) {
  const { backend, clock, connectivity, crashReporter, mediaStorage } = services;
  const store = createStore(() => INITIAL_STATE);
  const entries = createSyncEntries(services);
  const items = createBackupItems({ scans, palettes });
  const onConflict = () => store.setState((state) => ({ conflictCount: state.conflictCount + 1 }));
  const runs = createRuns({ services, account, entries, items, onConflict });
  const queue = createUploadQueue({ services, account, store, runs });
  const reportError = (error) => reportUnexpectedError(crashReporter, error);
  let unsubscribers = [];

  function assertOnline() {
    if (!connectivity.isOnline()) {
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'Backup requires a connection');
    }
  }

  /** Never rejects, because a full disk must not prevent a deletion. */
  async function queueDeletion(recordId) {
    try {
      await entries.load();
      if (entries.getEntry(recordId)) {
        queue.scheduleUploads();
        await entries.updateEntry(recordId, { isDeleted: true });
      }
    } catch (error) {
      reportError(error);
    }
  }

  function handlePaletteChange(_state, previousState) {
    const deletedPalettes = previousState.palettes.filter(({ id }) => !palettes.getPalette(id));
    deletedPalettes.forEach(({ id }) => queueDeletion(getPaletteRecordId(id)));
    queue.scheduleUploads();
  }

  function handleAccountChange(state, previousState) {
    const isUserChanged = getSignedInUid(state) !== getSignedInUid(previousState);
    const now = clock.now();
    if (isUserChanged) {
      runs.cancelRun();
      runs.resumeRuns();
      store.setState(INITIAL_STATE);
    }
    if (isUserChanged || getBackupBlocker(state, now) !== getBackupBlocker(previousState, now)) {
      queue.cancelUploads();
      queue.runUploads();
    }
  }

  async function setBackupEnabled(backupEnabled) {
    assertOnline();
    const currentAccount = account.getAccount();
    await backend.setBackupEnabled(backupEnabled, { uid: currentAccount.authId });
    account.applyAccount({ ...currentAccount, backupEnabled });
  }

  function updateRestore(changes) {
    store.setState(({ restore }) => ({ restore: restore && { ...restore, ...changes } }));
  }

  /** Never rejects: the outcome shows in `restore`. */
  async function restoreBackup() {
    if (store.getState().restore?.status === 'running') {
      return;
    }
    store.setState({ restore: { status: 'running', doneCount: 0, totalCount: 0 } });
    try {
      assertOnline();
      queue.cancelUploads();
      await runs.enqueueRun((run) => restoreRecords(run, { scans, onProgress: updateRestore }));
      updateRestore({ status: 'done' });
    } catch (error) {
      reportError(error);
      updateRestore({ status: 'failed', errorCode: getErrorCode(error) });
    }
    queue.runUploads();
  }

  /** Stops backup until the user changes, and removes the user's files from the media storage. */
  async function removeCloudFiles() {
    const uid = getSignedInUid(account.getState());
    if (!mediaStorage || !uid) {
      return;
    }
    await runs.stopRuns();
    await entries.load();
    const cloud = createCloudClient(services, uid);

    for (const { recordId, fileNames, staleFileNames } of entries.listEntries(uid)) {
      await cloud.removeFiles(recordId, [...fileNames, ...staleFileNames]);
    }
    for (const record of await cloud.listRecords()) {
      await cloud.removeFiles(record.id, record.fileNames);
    }
  }

  function start() {
    if (!mediaStorage) {
      return;
    }
    scans.addPurgeHandler((scan) => queueDeletion(scan.id));
    unsubscribers = [
      scans.subscribeToChanges(queue.scheduleUploads),
      palettes.subscribe(handlePaletteChange),
      account.subscribe(handleAccountChange),
      subscribeToRetryEvents(services, queue.runUploads),
    ];
    runs.resumeRuns();
    queue.runUploads();
  }

  function stop() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    queue.cancelUploads();
    runs.stopRuns();
  }

  /** Backup stays stopped until the next sign-in. */
  async function reset() {
    queue.cancelUploads();
    await runs.stopRuns();
    entries.clearMemory();
    store.setState(INITIAL_STATE);
  }

  return {
    ...store,
    setBackupEnabled,
    runUploads: queue.runUploads,
    restoreBackup,
    cancelRestore: runs.cancelRun,
    dismissRestore: () => store.setState({ restore: null }),
    dismissConflicts: () => store.setState({ conflictCount: 0 }),
    removeCloudFiles,
    start,
    stop,
    reset,
  };
}
