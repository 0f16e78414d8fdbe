import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { PREMIUM_PRODUCT_ID } from '../shared/limits.js';
import { verifyAppleSignature } from './verifyAppleSignature.js';

function createTransactionSchema({ bundleId, environments }) {
  return z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(environments),
    productId: z.literal(PREMIUM_PRODUCT_ID),
    originalTransactionId: z.string().min(1),
    appAccountToken: z.string().toLowerCase().optional(),
    signedDate: z.number(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
  });
}

/**
 * Verifies StoreKit 2 signed transactions, without a network call.
 * `getSettings` returns `{ bundleId, environments, rootCertificateBase64 }`.
 */
export function createAppStoreVerifier(getSettings) {
  async function verifyReceipt(jws) {
    const settings = getSettings();
    if (!settings.bundleId || !settings.rootCertificateBase64) {
      throw new ServerError(
        ErrorCode.STORE_UNAVAILABLE,
        'App Store bundleId or root certificate is not configured',
      );
    }
    const root = new X509Certificate(Buffer.from(settings.rootCertificateBase64, 'base64'));
    const transactionSchema = createTransactionSchema(settings);

    let transaction;
    try {
      transaction = transactionSchema.parse(await verifyAppleSignature(jws, root));
    } catch (error) {
      throw new ServerError(ErrorCode.RECEIPT_INVALID, 'App Store transaction is not valid', {
        cause: error,
      });
    }

    return {
      subscriptionId: transaction.originalTransactionId,
      productId: transaction.productId,
      accountToken: transaction.appAccountToken || null,
      validUntil: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined,
      signedAt: transaction.signedDate,
      replacedSubscriptionId: null,
    };
  }

  return { verifyReceipt };
}
