import {
  createPremiumUserWithScan,
  openBackupWithConflict,
  openBackupOnEmptyApp,
  pressBackupToggle,
  pressRestore,
} from './support/backup.js';
import {
  expect,
  listStoredFiles,
  openApp,
  pressButton,
  readStoredFile,
  reloadApp,
  setDevSettings,
  test,
} from './support/index.js';

const listCloudFiles = (page) => listStoredFiles(page, 'fakeMediaStorage');

function waitForBackup(page) {
  return page.getByRole('heading', { name: 'Everything is backed up' }).waitFor();
}

async function turnBackupOn(page) {
  await openApp(page, '/backup');
  await pressBackupToggle(page);
  await waitForBackup(page);
}

async function readScanFiles(page) {
  const paths = (await listStoredFiles(page)).sort();
  return Promise.all(paths.map(async (path) => [path, await readStoredFile(page, path)]));
}

test('restore brings a backed-up scan and its files to an empty app', async ({
  page,
  devServer,
}) => {
  await createPremiumUserWithScan(page, devServer);
  const expectedFiles = await readScanFiles(page);
  await turnBackupOn(page);
  await openBackupOnEmptyApp(page);

  await pressRestore(page);

  await expect(page.getByText('1 scan restored.')).toBeVisible();
  expect(await readScanFiles(page)).toEqual(expectedFiles);
  await pressButton(page, 'Open History');
  await page.getByRole('heading', { name: 'History' }).waitFor();
  await expect(page.getByRole('button', { name: /^Shoyu ramen/ })).toHaveCount(1);
});

test('a conflict keeps both versions in the backup', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await turnBackupOn(page);

  await openBackupWithConflict(page);

  await expect(page.getByText('2 items from this phone')).toBeVisible();
  expect(await listCloudFiles(page)).toHaveLength(6);
});

test('a failed backup finishes after a restart', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await setDevSettings(page, { mediaStorageBehavior: 'error' });
  await openApp(page, '/backup');
  await pressBackupToggle(page);
  await page.getByRole('heading', { name: "Backup didn't finish" }).waitFor();
  await reloadApp(page);

  await setDevSettings(page, { mediaStorageBehavior: 'normal' });

  await waitForBackup(page);
  expect(await listCloudFiles(page)).toHaveLength(3);
});

test('deleting a scan removes its cloud files', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  const resultUrl = page.url();
  await turnBackupOn(page);
  await openApp(page, resultUrl);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');

  await expect.poll(() => listCloudFiles(page)).toEqual([]);
});

test('data deletion removes the cloud files', async ({ page, devServer }) => {
  await createPremiumUserWithScan(page, devServer);
  await turnBackupOn(page);
  await openApp(page, '/account');

  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');

  await page.getByText('Deletion requested').waitFor();
  expect(await listCloudFiles(page)).toEqual([]);
});
