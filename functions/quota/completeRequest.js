import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { updateUser } from '../users/updateUser.js';
import { getRequestReference, RequestState } from './quotaDocuments.js';

/** Makes the charge final and returns the account, or throws CANCELLED if a cancel came first. */
export function completeRequest(call) {
  const requestReference = getRequestReference(call);

  function markCompleted({ transaction, user, snapshots: [requestSnapshot] }) {
    if (requestSnapshot.get('state') !== RequestState.RESERVED) {
      throw new ServerError(ErrorCode.CANCELLED, 'requestId was cancelled', { account: user });
    }
    transaction.update(requestReference, { state: RequestState.COMPLETED });
  }

  return updateUser(call, markCompleted, { references: [requestReference], canCreate: false });
}
