import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { APP_LANGUAGES } from '../../stores/settings/createSettingsStore';
import { BackupToggle } from '../backup/BackupToggle';
import { BackupRow } from './BackupRow';
import { DeletionNotice } from './DeletionNotice';
import { DeletionRow } from './DeletionRow';
import { PlanCard } from './PlanCard';
import { SettingRow } from './SettingRow';
import { SignInErrorNotice } from './SignInErrorNotice';

const APPEARANCE_VALUES = ['system', 'light', 'dark'];
const LANGUAGE_VALUES = ['system', ...APP_LANGUAGES];

export function AccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, deletion, palettes } = useStores();
  const { mediaStorage } = useServices();
  const { isSignedIn, isPremium } = useAccount();
  const { showToast } = useToast();
  const paletteCount = useStore(palettes, (state) => state.palettes.length);
  const deletionRequestedAt = useStore(deletion, (state) => state.requestedAt);

  async function signOut() {
    await account.signOut();
    showToast(t('account.signedOutToast'));
  }

  return (
    // A new deletion request remounts the screen, which scrolls its status into view.
    <Screen key={deletionRequestedAt} isTab header={<TabHeader title={t('account.title')} />}>
      <DeletionNotice />
      <SignInErrorNotice />
      <PlanCard />
      <Section title={t('account.yourScans')}>
        <ListGroup>
          <BackupRow />
          {isPremium && mediaStorage !== null && <BackupToggle />}
          <ListRow
            icon="color-palette-outline"
            title={t('account.palettes')}
            value={String(paletteCount)}
            onPress={() => router.navigate('/palettes')}
          />
          <ListRow
            icon="archive-outline"
            title={t('account.archive')}
            onPress={() => router.navigate('/archive')}
          />
        </ListGroup>
      </Section>
      <Section title={t('account.app')}>
        <ListGroup>
          <SettingRow icon="contrast-outline" name="appearance" values={APPEARANCE_VALUES} />
          <SettingRow icon="language-outline" name="language" values={LANGUAGE_VALUES} />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('account.privacy')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('account.terms')}
            onPress={() => router.navigate('/terms')}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        {isPremium && (
          <ListRow
            icon="card-outline"
            title={t('account.subscription')}
            onPress={() => router.navigate('/upgrade')}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut')}
            trailingIcon={null}
            onPress={signOut}
          />
        )}
        <DeletionRow />
      </ListGroup>
    </Screen>
  );
}
