import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { ScanStatus } from '../../constants/scans';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getScanHref } from '../../utils/scans/getScanHref';

function AvailabilityNotice() {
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

/** Offers to resume the latest scan if it is a document that the app closed on. */
function ResumeNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const latestScan = useStore(useStores().scans, (state) => state.scans[0]);
  if (latestScan?.mode !== 'document' || latestScan.status !== ScanStatus.DRAFT) {
    return null;
  }
  return (
    <Notice
      icon="document-text-outline"
      tone="accent"
      title={t('home.resumeTitle')}
      actions={[
        { label: t('home.resume'), onPress: () => router.navigate(getScanHref(latestScan)) },
      ]}
    />
  );
}

export function HomeNotices() {
  return (
    <>
      <AvailabilityNotice />
      <ResumeNotice />
    </>
  );
}
