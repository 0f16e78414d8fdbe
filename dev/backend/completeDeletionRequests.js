import { getDeletionRequests } from '../../functions/deletion/deletionRequests.js';
import { completeDeletionRequest } from '../../functions/deletion/processDeletionRequests.js';

/** Erases without the job's one-hour wait: the requests of `uid`, or all when it is omitted. */
export async function completeDeletionRequests(services, uid) {
  const pendingRequests = getDeletionRequests().where('deletionState', '==', 'requested');
  const { docs } = await (uid ? pendingRequests.where('uid', '==', uid) : pendingRequests).get();
  for (const request of docs) {
    await completeDeletionRequest(services, request);
  }
}
