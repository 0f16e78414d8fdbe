import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useBackupStatus } from '../../hooks/useBackupStatus';

const PREMIUM_BADGE = { tone: 'accent', labelKey: 'account.premium' };
const BADGES_BY_STATUS = {
  signedOut: PREMIUM_BADGE,
  unknownPlan: PREMIUM_BADGE,
  freePlan: PREMIUM_BADGE,
  uploading: { tone: 'accent', labelKey: 'backup.row.uploading' },
  offline: { tone: 'warning', labelKey: 'backup.row.offline' },
  failed: { tone: 'error', labelKey: 'backup.row.failed' },
};
const VALUE_KEYS_BY_STATUS = {
  unavailable: 'backup.row.unavailable',
  turnedOff: 'account.backupOff',
};

export function BackupRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useBackupStatus();
  const badge = BADGES_BY_STATUS[status];
  const statusProps = badge
    ? { badge: <Badge tone={badge.tone} label={t(badge.labelKey)} />, trailingIcon: null }
    : { value: t(VALUE_KEYS_BY_STATUS[status] ?? 'account.backupOn') };

  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('account.backup')}
      onPress={() => router.navigate('/backup')}
      {...statusProps}
    />
  );
}
