import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createStoredValue } from '../createStoredValue.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { PurchaseStatus } from './purchaseStatus.js';

const PERMANENT_REFUSAL_CODES = [
  ErrorCode.RECEIPT_INVALID,
  ErrorCode.RECEIPT_EXPIRED,
  ErrorCode.RECEIPT_REVOKED,
  ErrorCode.RECEIPT_OTHER_ACCOUNT,
  ErrorCode.INVALID_REQUEST,
];

/**
 * Takes a store purchase to the server. Until that is finished, each uid has an open purchase on
 * the device: `{ receipt }`, where `receipt` is null before payment. `processPurchase` and
 * `resumePurchase` resolve with `{ status, errorCode? }`.
 */
export function createReceiptProcessor({ services, account }) {
  const { backend, billing, clock, crashReporter, keyValueStorage } = services;

  function getOpenPurchase(uid) {
    return createStoredValue(keyValueStorage, `openPurchase:${uid}`);
  }

  async function closePurchase(uid, outcome) {
    await getOpenPurchase(uid).remove();
    return outcome;
  }

  async function submitReceipt(uid, receipt) {
    try {
      const timeZone = clock.getTimeZone();
      const reply = await backend.verifyPurchase({ receipt, timeZone }, { uid });
      account.applyAccount(reply.account);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      if (!PERMANENT_REFUSAL_CODES.includes(error.code)) {
        const isUnpaid = error.code === ErrorCode.RECEIPT_PENDING;
        return { status: isUnpaid ? PurchaseStatus.PENDING : PurchaseStatus.CONFIRMING };
      }
      account.applyAccount(error.account);
      return closePurchase(uid, { status: PurchaseStatus.REFUSED, errorCode: error.code });
    }
    return closePurchase(uid, { status: PurchaseStatus.SUCCEEDED });
  }

  /** `purchase` is what `billing.buy` or `billing.restore` resolved with. */
  async function processPurchase(uid, purchase) {
    if (!purchase || purchase.isCancelled) {
      return closePurchase(uid, { status: PurchaseStatus.IDLE });
    }
    if (purchase.status === 'pending') {
      await getOpenPurchase(uid).write({ receipt: null });
      return { status: PurchaseStatus.PENDING };
    }
    if (purchase.status !== 'succeeded') {
      return closePurchase(uid, { status: PurchaseStatus.REFUSED });
    }
    // A full disk must not hold back a paid receipt, which `billing.restore` can supply again.
    await getOpenPurchase(uid)
      .write({ receipt: purchase.receipt })
      .catch((error) => reportUnexpectedError(crashReporter, error));
    return submitReceipt(uid, purchase.receipt);
  }

  /** Resolves with null when `uid` has no open purchase. */
  async function resumePurchase(uid) {
    const openPurchase = await getOpenPurchase(uid).read();
    if (!openPurchase) {
      return null;
    }
    if (openPurchase.receipt) {
      return submitReceipt(uid, openPurchase.receipt);
    }
    return processPurchase(uid, await billing.restore());
  }

  return {
    /** Call before `billing.buy`, so that a kill during payment is resumed at the next launch. */
    openPurchase: (uid) => getOpenPurchase(uid).write({ receipt: null }),
    processPurchase,
    resumePurchase,
    submitReceipt,
  };
}
