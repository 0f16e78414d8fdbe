import {
  createPremiumUserWithScan,
  openBackupOnEmptyApp,
  openBackupWithConflict,
  pressBackupToggle,
  pressRestore,
} from '../support/backup.js';
import { captureState, openApp, setDevSettings, signInAsNewUser, test } from '../support/index.js';
import { pressButton } from '../support/signIn.js';

async function captureStateWithText(page, stateName, text) {
  await page.getByText(text, { exact: true }).waitFor();
  await captureState(page, stateName);
}

test('Backup without Premium', async ({ page, devServer }) => {
  await openApp(page, '/backup');
  await captureStateWithText(page, 'backup-signed-out', 'Keep your scans safe');

  await signInAsNewUser(page, devServer);
  await captureStateWithText(page, 'backup-free', 'Back up with Premium');

  await pressRestore(page);
  await captureStateWithText(page, 'backup-restore-empty', 'No backup found');
});

test('Backup status', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await setDevSettings(page, { mediaStorageBehavior: 'delay' });
  await openApp(page, '/backup');
  await captureStateWithText(page, 'backup-off', 'Backup is off');

  await pressBackupToggle(page);
  await captureStateWithText(page, 'backup-running', '0 of 1 backed up');

  await openApp(page, '/account');
  await captureStateWithText(page, 'account-backup-running', 'Backing up');

  await setDevSettings(page, { mediaStorageBehavior: 'error' });
  await captureStateWithText(page, 'account-backup-failed', 'Failed');

  await openApp(page, '/backup');
  await captureStateWithText(page, 'backup-failed', "Backup didn't finish");

  await setDevSettings(page, { isOffline: true });
  await captureStateWithText(page, 'backup-offline', 'Waiting for a connection');

  await setDevSettings(page, { isOffline: false, mediaStorageBehavior: 'normal' });
  await captureStateWithText(page, 'backup-done', 'Everything is backed up');

  await openBackupWithConflict(page);
  await captureStateWithText(page, 'backup-conflict', /2 items from this phone/);

  await signInAsNewUser(page, devServer, { plan: 'premium' });
  await captureStateWithText(page, 'backup-other-account', /belong to another account/);
});

test('Restore', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await openApp(page, '/backup');
  await pressBackupToggle(page);
  await page.getByText('Everything is backed up').waitFor();
  await setDevSettings(page, { mediaStorageBehavior: 'delay' });
  await openBackupOnEmptyApp(page);

  await pressRestore(page);
  await captureStateWithText(page, 'backup-restore-running', 'Restoring: 0 of 1');

  await pressButton(page, 'Cancel');
  await captureStateWithText(page, 'backup-restore-cancelled', 'Restore cancelled');

  await setDevSettings(page, { mediaStorageBehavior: 'error' });
  await pressButton(page, 'Retry');
  await captureStateWithText(page, 'backup-restore-failed', "Restore didn't finish");

  await setDevSettings(page, { mediaStorageBehavior: 'normal' });
  await pressButton(page, 'Retry');
  await captureStateWithText(page, 'backup-restore-done', 'Restore complete');
});
