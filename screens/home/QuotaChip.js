import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useAccount } from '../../hooks/useAccount';

export function QuotaChip() {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, remainingCount } = useAccount();
  if (!account) {
    return null;
  }
  const values = { remainingCount, dailyQuota: account.dailyQuota };
  return (
    <Chip
      icon="sparkles"
      iconColor={remainingCount > 0 ? 'accentText' : 'warningText'}
      label={t('home.quota', values)}
      aria-label={t('home.quotaLabel', values)}
      onPress={() => router.navigate('/account')}
    />
  );
}
