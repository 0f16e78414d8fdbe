import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { createGooglePlayVerifier } from '../../../functions/purchases/createGooglePlayVerifier.js';
import { PREMIUM_PRODUCT_ID } from '../../../functions/shared/limits.js';

const PACKAGE_NAME = 'test.kenlet.dev';
const ACCESS_TOKEN = 'fake-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** A loopback server with the two subscription endpoints of the Google Play Developer API. */
export async function startFakeGooglePlay() {
  const purchasesByToken = new Map();
  const app = express();

  app.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
  );
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const purchase = purchasesByToken.get(request.params.token);
    if (!purchase) {
      return response.sendStatus(400);
    }
    return response.status(purchase.getStatus ?? 200).json(createResource(purchase));
  });
  app.post(
    `${PURCHASES_PATH}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/:token\\:acknowledge`,
    (request, response) => {
      const purchase = purchasesByToken.get(request.params.token);
      const status = purchase.acknowledgeStatus ?? 204;
      purchase.isAcknowledged = status === 204;
      response.sendStatus(status);
    },
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    createVerifier: (overrides) =>
      createGooglePlayVerifier({
        baseUrl: `http://127.0.0.1:${server.address().port}`,
        getPackageName: () => PACKAGE_NAME,
        getAccessToken: async () => ACCESS_TOKEN,
        ...overrides,
      }),
    /** Returns the stored purchase; a test changes its fields to change the store's state. */
    addPurchase(fields) {
      const token = `play.${randomUUID()}`;
      const receipt = { store: 'googlePlay', data: token };
      const purchase = { receipt, state: 'ACTIVE', productId: PREMIUM_PRODUCT_ID, ...fields };
      purchasesByToken.set(token, purchase);
      return purchase;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

function createResource(purchase) {
  const { state, productId, expiresAt, accountToken, linkedPurchaseToken } = purchase;
  const acknowledgement = purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    lineItems: [{ productId, expiryTime: expiresAt && new Date(expiresAt).toISOString() }],
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    linkedPurchaseToken,
  };
}
