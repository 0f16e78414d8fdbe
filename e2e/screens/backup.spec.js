import {
  createPremiumUserWithScan,
  damageBackup,
  openBackupOnEmptyApp,
  openBackupWhileLoading,
  openBackupWithConflict,
  pressBackupToggle,
  pressRestore,
} from '../support/backup.js';
import {
  captureStateAtText,
  openApp,
  pressButton,
  setDevSettings,
  signInAsNewUser,
  test,
} from '../support/index.js';
import { createAccount, createUnusedEmail } from '../support/signIn.js';

async function backUpScan(page, devServer) {
  await createPremiumUserWithScan(page, devServer);
  await openApp(page, '/backup');
  await pressBackupToggle(page);
  await page.getByText('Everything is backed up').waitFor();
}

test('Backup without Premium', async ({ page, devServer }) => {
  await openApp(page, '/backup');
  await captureStateAtText(page, 'backup-signed-out', 'Keep your scans safe');

  await signInAsNewUser(page, devServer);
  await captureStateAtText(page, 'backup-free', 'Back up with Premium');

  await pressRestore(page);
  await captureStateAtText(page, 'backup-restore-empty', 'No backup found');
});

test('Backup in a build without media storage', async ({ page }) => {
  await openApp(page, '/backup', { mediaStorageBehavior: 'missing' });
  await captureStateAtText(page, 'backup-unavailable', "Cloud backup isn't available");
});

test('Backup with an unverified address', async ({ page }) => {
  await openApp(page, '/upgrade');
  await pressButton(page, 'Sign in to subscribe');
  await createAccount(page, { email: createUnusedEmail(), password: 'a long password' });
  await pressButton(page, 'Subscribe · $4.99 a month');
  await page.getByText('Welcome to Premium').waitFor();
  await openApp(page, '/backup');
  await captureStateAtText(page, 'backup-unverified', 'Verify your email address first');
});

test('Backup status', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await setDevSettings(page, { mediaStorageBehavior: 'delay' });
  await openApp(page, '/backup');
  await captureStateAtText(page, 'backup-off', 'Backup is off');

  await pressBackupToggle(page);
  await captureStateAtText(page, 'backup-running', '0 of 1 backed up');

  await openApp(page, '/account');
  await captureStateAtText(page, 'account-backup-running', /^Backing up$/);

  await setDevSettings(page, { mediaStorageBehavior: 'error' });
  await captureStateAtText(page, 'account-backup-failed', /^Failed$/);

  await openApp(page, '/backup');
  await captureStateAtText(page, 'backup-failed', "Backup didn't finish");

  await setDevSettings(page, { isOffline: true });
  await captureStateAtText(page, 'backup-offline', 'Waiting for a connection');

  await setDevSettings(page, { isOffline: false, mediaStorageBehavior: 'normal' });
  await captureStateAtText(page, 'backup-done', 'Everything is backed up');

  await openBackupWithConflict(page);
  await captureStateAtText(page, 'backup-conflict', /2 items from this phone/);

  await signInAsNewUser(page, devServer, { plan: 'premium' });
  await captureStateAtText(page, 'backup-other-account', /belong to another account/);
});

test('Backup while it checks the scans', async ({ page, devServer }) => {
  await backUpScan(page, devServer);
  await openBackupWhileLoading(page);
  await captureStateAtText(page, 'backup-checking', 'Checking your scans');
});

test('Restore of a damaged item', async ({ page, devServer }) => {
  await backUpScan(page, devServer);
  await damageBackup(page);
  await openBackupOnEmptyApp(page);
  await pressRestore(page);
  await captureStateAtText(page, 'backup-restore-damaged', "Some items weren't restored");
});

test('Restore', async ({ page, devServer }) => {
  await backUpScan(page, devServer);
  await setDevSettings(page, { mediaStorageBehavior: 'delay' });
  await openBackupOnEmptyApp(page);

  await pressRestore(page);
  await captureStateAtText(page, 'backup-restore-running', 'Restoring: 0 of 1');

  await pressButton(page, 'Cancel');
  await captureStateAtText(page, 'backup-restore-cancelled', 'Restore cancelled');

  await setDevSettings(page, { mediaStorageBehavior: 'error' });
  await pressButton(page, 'Retry');
  await captureStateAtText(page, 'backup-restore-failed', "Restore didn't finish");

  await setDevSettings(page, { mediaStorageBehavior: 'normal' });
  await pressButton(page, 'Retry');
  await captureStateAtText(page, 'backup-restore-done', 'Restore complete');
});
