import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useStores } from '../../contexts/StoresContext';

export function BackupNotices() {
  const { t } = useTranslation();
  const { backup } = useStores();
  const conflictCount = useStore(backup, (state) => state.conflictCount);
  const otherAccountCount = useStore(backup, (state) => state.otherAccountCount);

  return (
    <>
      {conflictCount > 0 && (
        <Notice
          tone="accent"
          icon="copy-outline"
          message={t('backup.conflict', { count: conflictCount })}
          actions={[{ label: t('account.dismiss'), onPress: backup.dismissConflicts }]}
        />
      )}
      {otherAccountCount > 0 && (
        <Notice tone="neutral" message={t('backup.otherAccount', { count: otherAccountCount })} />
      )}
    </>
  );
}
