import {
  createFakeAppStore,
  createSigningChain,
  getVerifierSettings,
} from '../../../dev/backend/createFakeAppStore.js';
import { createAccountServices } from '../../../functions/createAccountServices.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { systemClock } from '../../../functions/systemClock.js';

const { receiptVerifiers } = createAccountServices();
const devChain = await createSigningChain();
const devStore = createFakeAppStore({ signingChain: devChain, clock: systemClock });
const devReceipt = await devStore.createReceipt();

function configureAppStore({ bundleId = '', rootCertificateBase64 = '', environments = [] }) {
  process.env.APP_STORE_BUNDLE_ID = bundleId;
  process.env.APP_STORE_ROOT_CERTIFICATE = rootCertificateBase64;
  process.env.APP_STORE_ENVIRONMENTS = ['Production', ...environments].join(', ');
}

beforeEach(() => {
  configureAppStore({});
  process.env.GOOGLE_PLAY_PACKAGE_NAME = '';
});

test.each(['appStore', 'googlePlay'])('refuses when %s is not configured', async (store) => {
  await expect(receiptVerifiers[store].verifyReceipt(devReceipt.data)).rejects.toMatchObject({
    code: ErrorCode.STORE_UNAVAILABLE,
    message: expect.stringContaining('is not configured'),
  });
});

test('refuses a dev receipt when another root is configured', async () => {
  configureAppStore(getVerifierSettings(await createSigningChain()));

  await expect(receiptVerifiers.appStore.verifyReceipt(devReceipt.data)).rejects.toMatchObject({
    code: ErrorCode.RECEIPT_INVALID,
  });
});

test('accepts a receipt under APP_STORE_ROOT_CERTIFICATE', async () => {
  configureAppStore(getVerifierSettings(devChain));

  const receipt = await receiptVerifiers.appStore.verifyReceipt(devReceipt.data);

  expect(receipt.isRevoked).toBe(false);
});
