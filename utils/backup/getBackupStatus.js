/** The state that the screens show: the `blocker` of getBackupBlocker, or else that of the queue. */
export function getBackupStatus({ blocker, queueState, isOnline }) {
  const { isLoaded, errorCode, pendingCount, syncedCount } = queueState;
  if (blocker) {
    return blocker;
  }
  if (!isLoaded) {
    return 'checking';
  }
  if (!isOnline && pendingCount > 0) {
    return 'offline';
  }
  if (isOnline && errorCode) {
    return 'failed';
  }
  if (pendingCount > 0) {
    return 'uploading';
  }
  return syncedCount > 0 ? 'synced' : 'empty';
}
