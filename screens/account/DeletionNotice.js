import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useStores } from '../../contexts/StoresContext';
import { useDateFormats } from '../../hooks/useDateFormats';
import { DeletionState } from '../../stores/deletion/createDeletionStore';

const NOTICE_STYLES = {
  [DeletionState.SUBMITTING]: { tone: 'warning', icon: 'sync-outline' },
  [DeletionState.REQUESTED]: { tone: 'accent', icon: 'time-outline' },
  [DeletionState.DONE]: { tone: 'success', icon: 'checkmark-circle-outline' },
};

export function DeletionNotice() {
  const { t } = useTranslation();
  const { deletion } = useStores();
  const { deletionState, requestedAt } = useStore(deletion);
  const { formatDate } = useDateFormats();

  useFocusEffect(
    useCallback(() => {
      deletion.resumeRequest();
    }, [deletion]),
  );

  if (deletionState === DeletionState.NONE) {
    return null;
  }
  const dismissAction = { label: t('account.dismiss'), onPress: deletion.removeRequest };
  return (
    <Notice
      {...NOTICE_STYLES[deletionState]}
      title={t(`account.deletion.${deletionState}.title`)}
      message={t(`account.deletion.${deletionState}.message`, { date: formatDate(requestedAt) })}
      actions={deletionState === DeletionState.DONE ? [dismissAction] : []}
    />
  );
}
