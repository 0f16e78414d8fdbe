import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../contexts/StoresContext';
import { ErrorCode } from '../../functions/shared/errorCodes';

const COUNT_NAMES = ['scanCount', 'paletteCount', 'skippedCount', 'damagedCount'];

function describeCounts(restore, t) {
  return COUNT_NAMES.filter((name) => restore[name] > 0).map((name) =>
    t(`backup.restore.${name}`, { count: restore[name] }),
  );
}

export function RestoreOutcome({ restore }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { backup } = useStores();
  const { status, errorCode, totalCount, scanCount, damagedCount } = restore;
  const countSentences = describeCounts(restore, t);
  const dismissAction = { label: t('account.dismiss'), onPress: backup.dismissRestore };

  if (status === 'failed') {
    const isCancelled = errorCode === ErrorCode.CANCELLED;
    const reason = isCancelled ? t('backup.restore.resumeHint') : t(`errors.${errorCode}`);
    return (
      <Notice
        tone={isCancelled ? 'neutral' : 'error'}
        icon={isCancelled ? 'pause-circle-outline' : 'alert-circle-outline'}
        title={t(isCancelled ? 'backup.restore.cancelled' : 'backup.restore.failed')}
        message={[...countSentences, reason].join(' ')}
        actions={[{ label: t('common.retry'), onPress: backup.restoreBackup }, dismissAction]}
      />
    );
  }
  if (totalCount === 0) {
    return (
      <Notice
        tone="neutral"
        title={t('backup.restore.noBackup')}
        message={t('backup.restore.noBackupHint')}
        actions={[dismissAction]}
      />
    );
  }

  const isWhole = damagedCount === 0;
  const historyAction = {
    label: t('backup.restore.openHistory'),
    onPress: () => router.dismissTo('/history'),
  };
  return (
    <Notice
      tone={isWhole ? 'success' : 'warning'}
      icon={isWhole ? 'checkmark-circle-outline' : 'warning-outline'}
      title={t(isWhole ? 'backup.restore.done' : 'backup.restore.partlyDone')}
      message={countSentences.join(' ')}
      actions={scanCount > 0 ? [historyAction, dismissAction] : [dismissAction]}
    />
  );
}
