export const RECEIPT = { store: 'appStore', data: 'signed-transaction' };
export const PAID_PURCHASE = { status: 'succeeded', receipt: RECEIPT };
export const PENDING_PURCHASE = { status: 'pending', receipt: null };
export const FAILED_PURCHASE = { status: 'failed', receipt: null };

/** A store in which a purchase succeeds and there is nothing to restore. */
export function createBillingMock() {
  return {
    getProduct: jest.fn(async (id) => ({ id, displayPrice: '$4.99' })),
    buy: jest.fn(async () => PAID_PURCHASE),
    restore: jest.fn(async () => null),
  };
}
