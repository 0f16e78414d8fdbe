import { FieldValue } from 'firebase-admin/firestore';
import { ServerError } from '../callable/ServerError.js';
import { getDatabase } from '../firebaseAdmin.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { computeKeyedHash } from './computeKeyedHash.js';

function getRateLimits() {
  return getDatabase().collection('rateLimits');
}

/**
 * Counts one event of `subject` (an IP address, an email address or a uid) in a fixed window and
 * throws RATE_LIMITED past `maxCount`. Only a keyed hash of `subject` is stored.
 */
export async function consumeRateLimit(services, { scope, subject, windowMs, maxCount }) {
  const subjectHash = computeKeyedHash(services, subject);
  const windowIndex = Math.floor(services.clock.now() / windowMs);
  const reference = getRateLimits().doc(`${scope}-${windowIndex}-${subjectHash}`);
  const expiresAt = new Date((windowIndex + 1) * windowMs);

  // Incrementing before reading needs no lock and never admits more than maxCount.
  await reference.set({ count: FieldValue.increment(1), subjectHash, expiresAt }, { merge: true });
  const snapshot = await reference.get();
  if (snapshot.get('count') > maxCount) {
    throw new ServerError(ErrorCode.RATE_LIMITED, `scope=${scope} exceeds maxCount=${maxCount}`);
  }
}

/** Deletes the counters of `subject` in every scope and window. */
export async function deleteRateLimits(services, subject) {
  const subjectHash = computeKeyedHash(services, subject);
  const { docs } = await getRateLimits().where('subjectHash', '==', subjectHash).get();
  await Promise.all(docs.map((counter) => counter.ref.delete()));
}
