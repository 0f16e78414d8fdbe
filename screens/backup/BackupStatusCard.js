import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormats } from '../../hooks/useDateFormats';
import { CountProgress } from './CountProgress';

const STATUS_ICONS = {
  unknownPlan: { icon: 'cloud-offline-outline', tone: 'neutral' },
  freePlan: { icon: 'cloud-upload-outline', tone: 'accent' },
  turnedOff: { icon: 'cloud-outline', tone: 'neutral' },
  checking: { icon: 'cloud-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  uploading: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  empty: { icon: 'cloud-done-outline', tone: 'success' },
};
/** The failures that the user can resolve, each with its own message. */
const EXPLAINED_ERROR_CODES = [ErrorCode.STORAGE_FULL, ErrorCode.FILE_MISSING];

function useStatusMessage(status, { errorCode, pendingCount, syncedCount, lastSyncedAt }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useDateFormats();

  if (status === 'synced') {
    const date = formatTimeOrDay(lastSyncedAt);
    return t('backup.status.synced.message', { count: syncedCount, date });
  }
  if (status === 'failed' && EXPLAINED_ERROR_CODES.includes(errorCode)) {
    return t(`backup.status.failed.${errorCode}`);
  }
  return t(`backup.status.${status}.message`, { count: pendingCount });
}

export function BackupStatusCard({ status }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { backup } = useStores();
  const queueState = useStore(backup);
  const { isUploading, pendingCount, syncedCount } = queueState;
  const title = t(`backup.status.${status}.title`);
  const message = useStatusMessage(status, queueState);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile {...STATUS_ICONS[status]} size={72} />
        <AppText role="heading" aria-live="polite" variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {status === 'uploading' && (
        <CountProgress
          textKey="backup.uploadProgress"
          doneCount={syncedCount}
          totalCount={syncedCount + pendingCount}
        />
      )}
      {status === 'failed' && (
        <Button label={t('backup.retry')} isBusy={isUploading} onPress={backup.runUploads} />
      )}
      {status === 'freePlan' && (
        <Button
          icon="sparkles"
          label={t('account.upgrade')}
          onPress={() => router.navigate('/upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, paddingVertical: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.sm },
  message: { maxWidth: 320 },
});
