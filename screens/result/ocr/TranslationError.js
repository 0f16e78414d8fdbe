import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormats } from '../../../hooks/useDateFormats';

export function TranslationError({ errorCode }) {
  const { t } = useTranslation();
  const { account, isPremium } = useAccount();
  const { formatTime } = useDateFormats();

  if (errorCode === ErrorCode.NETWORK_UNAVAILABLE) {
    return <Notice icon="cloud-offline-outline" message={t('ocr.offline')} />;
  }
  if (errorCode === ErrorCode.QUOTA_EXCEEDED && isPremium) {
    return (
      <Notice title={t('result.premiumLimit.title', { time: formatTime(account.quotaResetAt) })} />
    );
  }
  return <Notice tone="error" icon="alert-circle-outline" message={t(`errors.${errorCode}`)} />;
}
