import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { PREMIUM_PRODUCT_ID } from '../../functions/shared/limits.js';
import { AppError, getErrorCode } from '../../utils/AppError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createRetryTimer } from '../createRetryTimer.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { subscribeToRetryEvents } from '../subscribeToRetryEvents.js';
import { createReceiptProcessor } from './createReceiptProcessor.js';
import {
  isPurchaseBusy,
  isPurchaseInProgress,
  isPurchaseOpen,
  PurchaseStatus,
} from './purchaseStatus.js';

const INITIAL_STATE = { status: PurchaseStatus.IDLE, errorCode: null };

/** Holds the signed-in user's PurchaseStatus. Its actions report through the state, never reject. */
export function createPurchaseStore({ services, account }) {
  const { billing, connectivity, crashReporter } = services;
  const store = createStore(() => INITIAL_STATE);
  const processor = createReceiptProcessor({ services, account });
  const retryTimer = createRetryTimer(syncPurchases);
  const enqueue = createSerialQueue();
  let unsubscribers = [];

  const getStatus = () => store.getState().status;

  function setOutcome(uid, { status, errorCode = null }) {
    if (uid !== account.getUser()?.uid) {
      return;
    }
    store.setState({ status, errorCode });
    if (isPurchaseOpen(getStatus())) {
      retryTimer.schedule();
    } else {
      retryTimer.cancel();
    }
  }

  async function runUserAction(busyStatus, action) {
    if (isPurchaseInProgress(getStatus())) {
      return;
    }
    const { uid } = account.getUser();
    store.setState({ status: busyStatus, errorCode: null });
    try {
      setOutcome(uid, await enqueue(() => action(uid)));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      setOutcome(uid, { status: PurchaseStatus.REFUSED, errorCode: getErrorCode(error) });
    }
  }

  async function buyAsUser(uid) {
    if (!account.getAccount()) {
      await account.refreshAccount();
    }
    const { authId, accountToken } = account.getAccount() ?? {};
    if (authId !== uid || !connectivity.isOnline()) {
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, 'A purchase requires the server');
    }
    await processor.openPurchase(uid);
    return processor.processPurchase(uid, await billing.buy(PREMIUM_PRODUCT_ID, { accountToken }));
  }

  async function restoreAsUser(uid) {
    const purchase = await billing.restore();
    if (!purchase) {
      return { status: PurchaseStatus.NOTHING_TO_RESTORE };
    }
    return processor.processPurchase(uid, purchase);
  }

  /** The server learns of a renewal only from a newer receipt. */
  async function submitRenewal(uid) {
    const currentAccount = account.getAccount();
    const hasExpired = currentAccount?.plan === 'free' && currentAccount.premiumUntil !== null;
    const purchase = hasExpired ? await billing.restore() : null;
    if (purchase?.status === 'succeeded') {
      await processor.submitReceipt(uid, purchase.receipt);
    }
  }

  async function syncAsUser(uid) {
    const outcome = await processor.resumePurchase(uid);
    if (outcome) {
      setOutcome(uid, outcome);
    } else {
      await submitRenewal(uid);
    }
  }

  async function syncPurchases() {
    const user = account.getUser();
    if (!billing || !user || user.isAnonymous || isPurchaseBusy(getStatus())) {
      return;
    }
    try {
      await enqueue(() => syncAsUser(user.uid));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      if (isPurchaseOpen(getStatus())) {
        retryTimer.schedule();
      }
    }
  }

  function reset() {
    retryTimer.cancel();
    store.setState(INITIAL_STATE);
  }

  function handleAccountChange(state, previousState) {
    const hasUserChanged = state.user?.uid !== previousState.user?.uid;
    if (hasUserChanged) {
      reset();
    }
    if (hasUserChanged || state.account?.plan !== previousState.account?.plan) {
      syncPurchases();
    }
  }

  return {
    ...store,
    buyPremium: () => runUserAction(PurchaseStatus.BUYING, buyAsUser),
    restorePremium: () => runUserAction(PurchaseStatus.RESTORING, restoreAsUser),
    reset,

    /** Forgets a finished attempt. A purchase in progress keeps its status. */
    dismissOutcome() {
      if (!isPurchaseInProgress(getStatus())) {
        reset();
      }
    },

    start() {
      unsubscribers = [
        account.subscribe(handleAccountChange),
        subscribeToRetryEvents(services, syncPurchases),
      ];
      syncPurchases();
    },

    stop() {
      retryTimer.cancel();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
