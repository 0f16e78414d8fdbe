import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { readAccount } from '../users/loadUser.js';
import { RequestState } from './quotaDocuments.js';

const GRPC_FAILED_PRECONDITION = 9;

/** Resolves to false if the request is refunded, which is the only other write to its record. */
async function markCompleted(requestSnapshot) {
  if (requestSnapshot.get('state') !== RequestState.RESERVED) {
    return false;
  }
  try {
    const precondition = { lastUpdateTime: requestSnapshot.updateTime };
    await requestSnapshot.ref.update({ state: RequestState.COMPLETED }, precondition);
    return true;
  } catch (error) {
    if (error.code !== GRPC_FAILED_PRECONDITION) {
      throw error;
    }
    return false;
  }
}

/**
 * Makes the charge final and returns the account, or throws CANCELLED if a cancel came first.
 * `requestSnapshot` is any read of the request after its reservation. A conditional write takes one
 * round trip, and a transaction two.
 */
export async function completeRequest(call, requestSnapshot) {
  const [isCompleted, account] = await Promise.all([
    markCompleted(requestSnapshot),
    readAccount(call),
  ]);
  if (!isCompleted) {
    throw new ServerError(ErrorCode.CANCELLED, 'requestId was cancelled');
  }
  return account;
}
