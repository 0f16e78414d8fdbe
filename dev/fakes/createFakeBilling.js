import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createStoredValue } from '../../stores/createStoredValue.js';
import { AppError } from '../../utils/AppError.js';

const DISPLAY_PRICE = '$4.99';

/**
 * A store account with at most one order. The dev server signs its receipt, which the production
 * verifier then checks. With `storeBehavior: 'delay'` the order stays pending until that changes.
 */
export function createFakeBilling({ devSettings, devServerUrl, keyValueStorage }) {
  const storedOrder = createStoredValue(keyValueStorage, 'dev:billingOrder');
  const getStoreBehavior = () => devSettings.getState().storeBehavior;

  function assertStoreAvailable() {
    if (getStoreBehavior() === 'unavailable' || devSettings.getState().isOffline) {
      throw new AppError(ErrorCode.STORE_UNAVAILABLE, 'The fake store is set to be unreachable');
    }
  }

  async function fetchReceipt({ productId, accountToken }) {
    const response = await fetch(`${devServerUrl}/store/receipts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ productId, accountToken }),
    });
    if (!response.ok) {
      throw new AppError(ErrorCode.STORE_UNAVAILABLE, `Receipt request: HTTP ${response.status}`);
    }
    const { receipt } = await response.json();
    return receipt;
  }

  async function settleOrder(order) {
    if (order.status !== 'pending' || getStoreBehavior() === 'delay') {
      return order;
    }
    if (getStoreBehavior() === 'refuse') {
      await storedOrder.remove();
      return { ...order, status: 'failed' };
    }
    const paidOrder = { ...order, status: 'succeeded', receipt: await fetchReceipt(order) };
    await storedOrder.write(paidOrder);
    return paidOrder;
  }

  return {
    async getProduct(productId) {
      assertStoreAvailable();
      return { id: productId, displayPrice: DISPLAY_PRICE };
    },

    async buy(productId, { accountToken }) {
      assertStoreAvailable();
      const createdAt = Date.now();
      const id = `order-${createdAt}`;
      const order = { id, productId, accountToken, createdAt, status: 'pending', receipt: null };
      await storedOrder.write(order);
      return settleOrder(order);
    },

    async restore() {
      assertStoreAvailable();
      const order = await storedOrder.read();
      return order && settleOrder(order);
    },
  };
}
