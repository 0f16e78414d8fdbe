import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { PREMIUM_PRODUCT_ID } from '../shared/limits.js';

const REQUEST_TIMEOUT_MS = 15_000;
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** CANCELED only means that the subscription will not renew. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Any other status is a fault of Google's or of this server's credentials, so the app retries. */
const ERROR_CODE_BY_HTTP_STATUS = {
  400: ErrorCode.RECEIPT_INVALID,
  404: ErrorCode.RECEIPT_INVALID,
  410: ErrorCode.RECEIPT_EXPIRED,
};

function parseSubscription(purchaseToken, subscription, now) {
  const lineItem = subscription.lineItems?.find((item) => item.productId === PREMIUM_PRODUCT_ID);
  if (!lineItem) {
    throw new ServerError(ErrorCode.RECEIPT_INVALID, `No line item for ${PREMIUM_PRODUCT_ID}`);
  }
  if (subscription.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new ServerError(ErrorCode.RECEIPT_PENDING, 'Google Play payment is pending');
  }
  if (!lineItem.expiryTime) {
    throw new ServerError(ErrorCode.RECEIPT_INVALID, 'Google Play subscription was never paid');
  }

  const expiryTime = Date.parse(lineItem.expiryTime);
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
  return {
    subscriptionId: purchaseToken,
    productId: lineItem.productId,
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    validUntil: isEntitled ? expiryTime : Math.min(expiryTime, now),
    // Google reports a revoked subscription as expired.
    isRevoked: false,
    signedAt: null,
    replacedSubscriptionId: subscription.linkedPurchaseToken ?? null,
    needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Verifies purchase tokens with the Google Play Developer API at `baseUrl`. */
export function createGooglePlayVerifier({ baseUrl, getPackageName, getAccessToken }) {
  async function sendRequest(method, path) {
    const packageName = getPackageName();
    if (!packageName) {
      throw new ServerError(
        ErrorCode.STORE_UNAVAILABLE,
        'Google Play packageName is not configured',
      );
    }

    try {
      return await fetch(`${baseUrl}/androidpublisher/v3/applications/${packageName}/${path}`, {
        method,
        headers: { Authorization: `Bearer ${await getAccessToken()}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
    } catch (error) {
      throw new ServerError(ErrorCode.STORE_UNAVAILABLE, 'Google Play request failed', {
        cause: error,
      });
    }
  }

  async function verifyReceipt(purchaseToken, now) {
    // The token becomes a path segment of an authorized request.
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new ServerError(ErrorCode.RECEIPT_INVALID, 'purchaseToken has invalid characters');
    }

    const response = await sendRequest('GET', `purchases/subscriptionsv2/tokens/${purchaseToken}`);
    if (!response.ok) {
      const errorCode = ERROR_CODE_BY_HTTP_STATUS[response.status] ?? ErrorCode.STORE_UNAVAILABLE;
      throw new ServerError(errorCode, `Google Play responded with status ${response.status}`);
    }
    return parseSubscription(purchaseToken, await response.json(), now);
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async function acknowledgeReceipt({ productId, subscriptionId }) {
    const path = `purchases/subscriptions/${productId}/tokens/${subscriptionId}:acknowledge`;
    const response = await sendRequest('POST', path);
    if (!response.ok) {
      throw new ServerError(
        ErrorCode.STORE_UNAVAILABLE,
        `Google Play acknowledgement failed with status ${response.status}`,
      );
    }
  }

  return { verifyReceipt, acknowledgeReceipt };
}
