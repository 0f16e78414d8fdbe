import { X509Certificate } from 'node:crypto';
import {
  createFakeAppStore,
  createSigningChain,
  getVerifierSettings,
} from '../../../dev/backend/createFakeAppStore.js';
import { createAppStoreVerifier } from '../../../functions/purchases/createAppStoreVerifier.js';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { PREMIUM_PRODUCT_ID } from '../../../functions/shared/limits.js';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const trustedChain = await createSigningChain();
const untrustedChain = await createSigningChain();

async function signTransaction(signingChain, transactionFields) {
  const appStore = createFakeAppStore({ signingChain, clock: { now: () => NOW } });
  const receipt = await appStore.createReceipt(transactionFields);
  return receipt.data;
}

function verifyReceipt(jws, settings = getVerifierSettings(trustedChain)) {
  return createAppStoreVerifier(() => settings).verifyReceipt(jws);
}

function expectInvalid(verification, causePattern) {
  return expect(verification).rejects.toMatchObject({
    code: ErrorCode.RECEIPT_INVALID,
    cause: { message: expect.stringMatching(causePattern) },
  });
}

function replaceSegment(jws, segmentIndex, changedFields) {
  const segments = jws.split('.');
  const fields = JSON.parse(Buffer.from(segments[segmentIndex], 'base64url'));
  const changedJson = JSON.stringify({ ...fields, ...changedFields });
  segments[segmentIndex] = Buffer.from(changedJson).toString('base64url');
  return segments.join('.');
}

test('returns the fields of a transaction signed under the configured root', async () => {
  const jws = await signTransaction(trustedChain, {
    originalTransactionId: '2000000123',
    appAccountToken: '5D1C4F0E-7B0A-4C55-9A41-0F6D2F1B7C11',
    expiresDate: NOW + 1000,
  });

  expect(await verifyReceipt(jws)).toEqual({
    subscriptionId: '2000000123',
    productId: PREMIUM_PRODUCT_ID,
    accountToken: '5d1c4f0e-7b0a-4c55-9a41-0f6d2f1b7c11',
    validUntil: NOW + 1000,
    isRevoked: false,
    signedAt: NOW,
    replacedSubscriptionId: null,
  });
});

test('refuses a payload that was changed after signing', async () => {
  const jws = replaceSegment(await signTransaction(trustedChain), 1, { expiresDate: NOW * 2 });

  await expectInvalid(verifyReceipt(jws), /signature verification failed/);
});

test.each(['none', 'HS256'])('refuses alg %s', async (alg) => {
  const jws = replaceSegment(await signTransaction(trustedChain), 0, { alg });

  await expectInvalid(verifyReceipt(jws), /"alg"/);
});

test('refuses an x5c that holds only the leaf', async () => {
  const x5c = [new X509Certificate(trustedChain.leafPem).raw.toString('base64')];
  const jws = replaceSegment(await signTransaction(trustedChain), 0, { x5c });

  await expectInvalid(verifyReceipt(jws), /x5c/);
});

test.each([
  ['another root with the same name', untrustedChain],
  [
    'a foreign chain that ends in the trusted root',
    { ...untrustedChain, rootPem: trustedChain.rootPem },
  ],
  [
    'a foreign leaf before the trusted intermediate',
    { ...untrustedChain, intermediatePem: trustedChain.intermediatePem },
  ],
])('refuses %s', async (_description, signingChain) => {
  await expectInvalid(verifyReceipt(await signTransaction(signingChain)), /is not issued by/);
});

test.each([
  ['a leaf without its OID', { leaf: { extensions: [] } }, /lacks the extension/],
  ['an intermediate without its OID', { intermediate: { extensions: [] } }, /lacks the extension/],
  ['an intermediate that is no CA', { intermediate: { isAuthority: false } }, /is not issued by/],
  ['a leaf that expired before signedDate', { leaf: { expiresAt: NOW - 1000 } }, /signedDate/],
])('refuses %s', async (_description, chainOverrides, causePattern) => {
  const signingChain = await createSigningChain(chainOverrides);
  const jws = await signTransaction(signingChain);

  await expectInvalid(verifyReceipt(jws, getVerifierSettings(signingChain)), causePattern);
});

test.each([
  ['bundleId', 'com.example.other'],
  ['environment', 'Xcode'],
  ['productId', 'kenlet.other'],
])('refuses a transaction with another %s', async (fieldName, value) => {
  const jws = await signTransaction(trustedChain, { [fieldName]: value });

  await expectInvalid(verifyReceipt(jws), new RegExp(fieldName));
});

test.each(['', 'receipt', 'a.b.c'])('refuses the malformed JWS %j', async (jws) => {
  await expectInvalid(verifyReceipt(jws), /Invalid Token/);
});

test.each(['bundleId', 'rootCertificateBase64'])(
  'reports STORE_UNAVAILABLE when %s is not configured',
  async (settingName) => {
    const settings = { ...getVerifierSettings(trustedChain), [settingName]: '' };

    await expect(
      verifyReceipt(await signTransaction(trustedChain), settings),
    ).rejects.toMatchObject({ code: ErrorCode.STORE_UNAVAILABLE });
  },
);
