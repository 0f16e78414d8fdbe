import { getDeletionRequests } from './deletionRequests.js';
import { eraseUser } from './eraseUser.js';

const ID_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const DONE_RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

export async function completeDeletionRequest(services, request) {
  await eraseUser(services, request.get('uid'));
  // set() replaces the whole record, which drops its uid.
  await request.ref.set({
    deletionState: 'done',
    expiresAt: new Date(services.clock.now() + DONE_RETENTION_MS),
  });
}

/**
 * Erases the users whose ID tokens have expired since their request; Firestore's rules accept a
 * disabled user's token until then. A failed request stays `requested` for the next run, does not
 * stop the others, and makes this run reject.
 */
export async function processDeletionRequests(services) {
  // A done request has no requestedAt, so the query leaves it out.
  const requests = await getDeletionRequests()
    .where('requestedAt', '<', services.clock.now() - ID_TOKEN_LIFETIME_MS)
    .get();

  const errors = [];
  for (const request of requests.docs) {
    try {
      await completeDeletionRequest(services, request);
    } catch (error) {
      errors.push(error);
    }
  }

  if (errors.length > 0) {
    const summary = `${errors.length} of ${requests.size} erasures failed`;
    throw new AggregateError(errors, `${summary}; first error: ${errors[0].message}`);
  }
}
