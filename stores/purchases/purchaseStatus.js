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
