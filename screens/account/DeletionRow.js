import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useStores } from '../../contexts/StoresContext';
import { ErrorCode } from '../../functions/shared/errorCodes';
import { useAccount } from '../../hooks/useAccount';
import { useDialogs } from '../../hooks/useDialogs';
import { useToast } from '../../hooks/useToast';
import { DeletionState } from '../../stores/deletion/createDeletionStore';
import { AppError } from '../../utils/AppError';

export function DeletionRow() {
  const { t } = useTranslation();
  const { deletion } = useStores();
  const { isSignedIn } = useAccount();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);

  function showFailure(error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    // While the store keeps trying, DeletionNotice says so.
    if (deletion.getState().deletionState !== DeletionState.SUBMITTING) {
      const isOffline = error.code === ErrorCode.NETWORK_UNAVAILABLE;
      showToast(t(isOffline ? 'account.deletion.offline' : 'account.deletion.failed'));
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('account.deletion.dialogTitle'),
      message: t(
        isSignedIn ? 'account.deletion.dialogAccount' : 'account.deletion.dialogSignedOut',
      ),
      content: <Notice icon="card-outline" message={t('account.deletion.dialogSubscription')} />,
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsBusy(true);
      await deletion
        .requestDeletion()
        .catch(showFailure)
        .finally(() => setIsBusy(false));
    }
  }

  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t('account.deletion.request')}
      trailing={isBusy && <Spinner />}
      trailingIcon={null}
      onPress={confirmDeletion}
    />
  );
}
