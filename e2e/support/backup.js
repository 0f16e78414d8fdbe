import { pressButton } from './actions.js';
import { signInAsNewUser } from './account.js';
import { openApp } from './device.js';

/** Launches the app as a new Premium user and analyzes one food photo. Returns the login. */
export async function createPremiumUserWithScan(page, devServer) {
  await openApp(page, '/');
  const login = await signInAsNewUser(page, devServer, { plan: 'premium' });
  await pressButton(page, 'Food');
  await pressButton(page, 'Take photo');
  await page.getByRole('heading', { name: 'Ingredients' }).waitFor();
  return login;
}

export function pressBackupToggle(page) {
  return page.getByRole('switch', { name: 'Back up automatically' }).click();
}

export function pressRestore(page) {
  return page.getByRole('button', { name: 'Restore from backup' }).click();
}

/** Leaves only the session and the fake media storage, as on a new phone, and opens Backup. */
export async function openBackupOnEmptyApp(page) {
  await page.evaluate(async () => {
    const { files, keyValueStorage } = window.kenletDev.services;
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.multiRemove(keys.filter((key) => /^(scan|palette|backup):/.test(key)));
    await files.removePath('scans');
  });
  await openApp(page, '/backup');
}

/** Makes the app a second phone that holds its own version of the scan, and opens Backup. */
export async function openBackupWithConflict(page) {
  await page.evaluate(async () => {
    const { keyValueStorage } = window.kenletDev.services;
    const keys = await keyValueStorage.getAllKeys();
    const scanKey = keys.find((key) => key.startsWith('scan:'));
    const scan = JSON.parse(await keyValueStorage.getItem(scanKey));
    await keyValueStorage.setItem(scanKey, JSON.stringify({ ...scan, title: 'Second version' }));
    await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith('backup:')));
  });
  await openApp(page, '/backup');
}

/** Opens Backup in an app that never finishes reading its backup entries. */
export async function openBackupWhileLoading(page) {
  await page.addInitScript(() => {
    function blockBackupEntries({ keyValueStorage }) {
      const { multiGet } = keyValueStorage;
      keyValueStorage.multiGet = (keys) =>
        keys.some((key) => key.startsWith('backup:')) ? new Promise(() => {}) : multiGet(keys);
    }
    // The preview assigns `kenletDev` before the app first uses its services.
    Object.defineProperty(window, 'kenletDev', {
      configurable: true,
      set(value) {
        blockBackupEntries(value.services);
        Object.defineProperty(window, 'kenletDev', { value });
      },
    });
  });
  await openApp(page, '/backup');
}

/** Removes every file of the fake media storage, and keeps the records that list them. */
export function damageBackup(page) {
  return page.evaluate(() => window.kenletDev.services.files.removePath('fakeMediaStorage'));
}
