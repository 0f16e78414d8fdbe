import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScanActions } from './useScanActions';

const ISSUE_KEYS = {
  [ErrorCode.NETWORK_UNAVAILABLE]: 'offline',
  [ErrorCode.UNAUTHENTICATED]: 'draft',
  [ErrorCode.IDENTITY_UNAVAILABLE]: 'draft',
  [ErrorCode.RATE_LIMITED]: 'rateLimited',
  [ErrorCode.TIMEOUT]: 'timeout',
  [ErrorCode.NOT_RECOGNIZED]: 'notRecognized',
  [ErrorCode.CANCELLED]: 'cancelled',
  [ErrorCode.STORAGE_FULL]: 'storageFull',
  [ErrorCode.FILE_MISSING]: 'fileMissing',
  [ErrorCode.IMAGES_TOO_LARGE]: 'tooLarge',
};

const ISSUES = {
  draft: { icon: 'sparkles-outline', tone: 'accent', actionKeys: ['analyze'] },
  offline: { icon: 'cloud-offline-outline', tone: 'warning', actionKeys: ['analyze'] },
  freeLimit: { icon: 'sparkles-outline', tone: 'accent', actionKeys: ['upgrade', 'analyze'] },
  premiumLimit: { icon: 'hourglass-outline', tone: 'warning', actionKeys: ['analyze'] },
  rateLimited: { icon: 'hourglass-outline', tone: 'warning', actionKeys: ['analyze'] },
  cancelled: { icon: 'pause-circle-outline', tone: 'neutral', actionKeys: ['analyze'] },
  timeout: { icon: 'time-outline', tone: 'error', actionKeys: ['retry'] },
  notRecognized: { icon: 'help-circle-outline', tone: 'warning', actionKeys: ['retake', 'retry'] },
  storageFull: { icon: 'server-outline', tone: 'error', actionKeys: ['retry'] },
  fileMissing: { icon: 'image-outline', tone: 'error', actionKeys: ['retake'] },
  tooLarge: { icon: 'images-outline', tone: 'error', actionKeys: ['retake'] },
  failed: { icon: 'alert-circle-outline', tone: 'error', actionKeys: ['retry'] },
};

function getIssueKey(errorCode, isPremium) {
  if (errorCode === ErrorCode.QUOTA_EXCEEDED) {
    return isPremium ? 'premiumLimit' : 'freeLimit';
  }
  return errorCode ? (ISSUE_KEYS[errorCode] ?? 'failed') : 'draft';
}

/** Why `scan` has no new result: its icon, tone, texts and `{ label, onPress }` actions. */
export function useAnalysisIssue(scan) {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, isPremium, remainingCount } = useAccount();
  const { formatTime } = useDateFormats();
  const isOnline = useIsOnline();
  const { reanalyzeScan } = useScanActions(scan);

  const key = getIssueKey(scan.errorCode, isPremium);
  const { icon, tone } = ISSUES[key];
  // The draft queue starts these analyses when it can; until then Analyze could do nothing.
  const isWaiting =
    (scan.errorCode === ErrorCode.NETWORK_UNAVAILABLE && !isOnline) ||
    (scan.errorCode === ErrorCode.QUOTA_EXCEEDED && remainingCount === 0);
  const actionKeys = ISSUES[key].actionKeys.filter(
    (actionKey) => !isWaiting || actionKey !== 'analyze',
  );
  const handlers = {
    analyze: reanalyzeScan,
    retry: reanalyzeScan,
    retake: () => router.replace(`/camera?mode=${scan.mode}`),
    upgrade: () => router.navigate('/upgrade?reason=limit'),
  };
  const values = {
    time: account ? formatTime(account.quotaResetAt) : '',
    tip: t(`modes.${scan.mode}.tip`),
  };

  return {
    key,
    icon,
    tone,
    title: t(`result.${key}.title`, values),
    message: t(`result.${key}.message`, values),
    actions: actionKeys.map((actionKey) => ({
      label: t(`result.actions.${actionKey}`),
      onPress: handlers[actionKey],
    })),
  };
}
