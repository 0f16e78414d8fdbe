import { saveScan, waitForUploads } from '../../support/createFakeCloud';
import { startStores } from '../../support/startStores';

export async function startPhone(cloud, accountFields) {
  const phone = await startStores(cloud.createPhoneServices(accountFields));
  await waitForUploads();
  return phone;
}

export async function backUpScan(phone, title = 'Lease') {
  const { id } = await saveScan(phone, title);
  await waitForUploads();
  return phone.stores.scans.getScan(id);
}

export async function signInAsOtherUser(phone) {
  const accountFields = { email: 'other@example.com', plan: 'premium', backupEnabled: true };
  const user = phone.services.backend.server.signIn(accountFields);
  // The fake signs in before it sets the plan, so the app's first request gets the free plan.
  await jest.advanceTimersByTimeAsync(0);
  await phone.stores.account.refreshAccount();
  return user;
}
