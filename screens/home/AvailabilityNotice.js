import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says why the AI tools are unavailable, if they are. */
export function AvailabilityNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { account, isPremium, remainingCount } = useAccount();
  const { formatTime } = useDateFormats();

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('home.offlineMessage')}
      />
    );
  }
  if (remainingCount !== 0) {
    return null;
  }
  const upgradeAction = {
    label: t('result.actions.upgrade'),
    onPress: () => router.navigate('/upgrade'),
  };
  return (
    <Notice
      icon="hourglass-outline"
      title={t('result.premiumLimit.title', { time: formatTime(account.quotaResetAt) })}
      message={t('home.limitMessage')}
      actions={isPremium ? [] : [upgradeAction]}
    />
  );
}
