export const PurchaseStatus = Object.freeze({
  IDLE: 'idle',
  BUYING: 'buying',
  RESTORING: 'restoring',
  /** The store has not completed the payment. */
  PENDING: 'pending',
  /** The store has been paid, and the server has not yet answered for the receipt. */
  CONFIRMING: 'confirming',
  SUCCEEDED: 'succeeded',
  REFUSED: 'refused',
  NOTHING_TO_RESTORE: 'nothingToRestore',
});

/** The user is waiting for the store's reply to a tap. */
export function isPurchaseBusy(status) {
  return status === PurchaseStatus.BUYING || status === PurchaseStatus.RESTORING;
}

/** The purchase continues in the background. */
export function isPurchaseOpen(status) {
  return status === PurchaseStatus.PENDING || status === PurchaseStatus.CONFIRMING;
}

export function isPurchaseInProgress(status) {
  return isPurchaseBusy(status) || isPurchaseOpen(status);
}
