import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { useAccount } from '../../hooks/useAccount';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { BackupNotices } from './BackupNotices';
import { BackupStatusCard } from './BackupStatusCard';
import { BackupToggle } from './BackupToggle';
import { RestoreSection } from './RestoreSection';

/** The states in which neither backup nor restore is possible. */
const BLOCKED_STATES = {
  unavailable: { icon: 'cloud-offline-outline', tone: 'neutral', href: '/archive' },
  signedOut: { icon: 'cloud-upload-outline', tone: 'accent', href: '/sign-in' },
};

function BlockedState({ status }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { icon, tone, href } = BLOCKED_STATES[status];

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`backup.status.${status}.title`)}
      message={t(`backup.status.${status}.message`)}
    >
      <Button label={t(`backup.status.${status}.action`)} onPress={() => router.navigate(href)} />
    </StateMessage>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const { isPremium } = useAccount();

  return (
    <Screen header={<ScreenHeader title={t('account.backup')} />}>
      {status in BLOCKED_STATES ? (
        <BlockedState status={status} />
      ) : (
        <>
          <BackupStatusCard status={status} />
          <BackupNotices />
          {isPremium && (
            <ListGroup>
              <BackupToggle />
            </ListGroup>
          )}
          <RestoreSection />
        </>
      )}
    </Screen>
  );
}
