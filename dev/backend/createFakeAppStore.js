import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { Extension } from '@peculiar/x509';
import { CompactSign } from 'jose';
import { INTERMEDIATE_OID, LEAF_OID } from '../../functions/purchases/verifyAppleSignature.js';
import { PREMIUM_PRODUCT_ID } from '../../functions/shared/limits.js';
import { createCertificate } from './createCertificate.js';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
const BUNDLE_ID = 'test.kenlet.dev';
const ENVIRONMENT = 'Sandbox';

function encodeCertificate(certificatePem) {
  return new X509Certificate(certificatePem).raw.toString('base64');
}

/**
 * Generates a root, intermediate and leaf with the structure of Apple's chain, as JSON data.
 * `overrides.intermediate` and `overrides.leaf` replace options of createCertificate.
 */
export async function createSigningChain(overrides = {}) {
  const root = await createCertificate({ commonName: 'Kenlet dev root', isAuthority: true });
  const intermediate = await createCertificate({
    commonName: 'Kenlet dev intermediate',
    issuer: root,
    isAuthority: true,
    extensions: [new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    commonName: 'Kenlet dev store',
    issuer: intermediate,
    extensions: [new Extension(LEAF_OID, false, ASN1_NULL)],
    ...overrides.leaf,
  });

  return {
    leafPrivateKeyPem: leaf.privateKeyPem,
    leafPem: leaf.certificatePem,
    intermediatePem: intermediate.certificatePem,
    rootPem: root.certificatePem,
  };
}

/** The settings with which createAppStoreVerifier accepts the receipts of `signingChain`. */
export function getVerifierSettings(signingChain) {
  return {
    bundleId: BUNDLE_ID,
    environments: [ENVIRONMENT],
    rootCertificateBase64: encodeCertificate(signingChain.rootPem),
  };
}

/** Issues App Store signed transactions that verify against `signingChain.rootPem`. */
export function createFakeAppStore({ signingChain, clock }) {
  const { leafPrivateKeyPem, leafPem, intermediatePem, rootPem } = signingChain;
  const x5c = [leafPem, intermediatePem, rootPem].map(encodeCertificate);

  /** `transactionFields` uses Apple's names and replaces those of a new monthly subscription. */
  async function createReceipt({ expiresDate, ...transactionFields } = {}) {
    const now = clock.now();
    const transaction = {
      transactionId: randomUUID(),
      // As in the store, a second purchase by one buyer continues the first subscription.
      originalTransactionId: transactionFields.appAccountToken ?? randomUUID(),
      bundleId: BUNDLE_ID,
      environment: ENVIRONMENT,
      productId: PREMIUM_PRODUCT_ID,
      type: 'Auto-Renewable Subscription',
      purchaseDate: now,
      signedDate: now,
      expiresDate: expiresDate ?? now + SUBSCRIPTION_PERIOD_MS,
      ...transactionFields,
    };
    const data = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(createPrivateKey(leafPrivateKeyPem));
    return { store: 'appStore', data };
  }

  return { createReceipt };
}
