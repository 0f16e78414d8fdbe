import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../contexts/StoresContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAccount } from '../../hooks/useAccount';

/** A ListGroup row for a signed-in Premium user. */
export function BackupToggle() {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const { backup } = useStores();
  const { account, user } = useAccount();
  const [unsavedValue, setUnsavedValue] = useState(null);
  const isEnabled = unsavedValue ?? account.backupEnabled;
  const needsVerification = !isEnabled && !user.isEmailVerified;

  async function toggleBackup() {
    if (needsVerification) {
      router.navigate('/sign-in?intent=verify');
      return;
    }
    setUnsavedValue(!isEnabled);
    try {
      await backup.setBackupEnabled(!isEnabled);
    } finally {
      setUnsavedValue(null);
    }
  }

  // The whole row is the control, so the switch only shows the value.
  const indicator = (
    <View aria-hidden inert style={styles.indicator}>
      <Switch
        aria-hidden
        value={isEnabled}
        trackColor={{ false: colors.paperLine, true: colors.accent }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="sync-outline"
      title={t('backup.toggle')}
      subtitle={needsVerification && t('backup.verifyFirst')}
      trailing={indicator}
      trailingIcon={null}
      onPress={toggleBackup}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
