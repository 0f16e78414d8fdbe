import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';

export function BackupRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, isPremium } = useAccount();
  const rowProps = {
    icon: 'cloud-upload-outline',
    title: t('account.backup'),
    onPress: () => router.navigate('/backup'),
  };

  if (!isPremium) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Badge tone="accent" label={t('account.premium')} />}
        trailingIcon={null}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      value={t(account.backupEnabled ? 'account.backupOn' : 'account.backupOff')}
    />
  );
}
