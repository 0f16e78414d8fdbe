import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { getBackupBlocker } from '../utils/backup/getBackupBlocker';
import { getBackupStatus } from '../utils/backup/getBackupStatus';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** A status of getBackupStatus, or 'unavailable' in a build without media storage. */
export function useBackupStatus() {
  const { clock, mediaStorage } = useServices();
  const { user, account } = useAccount();
  const isOnline = useIsOnline();
  const blocker = mediaStorage ? getBackupBlocker({ user, account }, clock.now()) : 'unavailable';

  return useStore(useStores().backup, (queueState) =>
    getBackupStatus({ blocker, queueState, isOnline }),
  );
}
