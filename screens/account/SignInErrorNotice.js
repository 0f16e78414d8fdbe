import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { getSignInErrorMessage } from '../../utils/account/getSignInErrorMessage';

export function SignInErrorNotice() {
  const { t } = useTranslation();
  const { account } = useStores();
  const { isSignedIn } = useAccount();
  const errorCode = useStore(account, (state) => state.signInErrorCode);

  if (!errorCode || isSignedIn) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t('account.signInFailed')}
      message={getSignInErrorMessage(errorCode, t)}
      actions={[{ label: t('account.dismiss'), onPress: account.dismissSignInError }]}
    />
  );
}
