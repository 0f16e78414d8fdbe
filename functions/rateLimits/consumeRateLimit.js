import { FieldValue } from 'firebase-admin/firestore';
import { ServerError } from '../callable/ServerError.js';
import { getDatabase } from '../firebaseAdmin.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { computeKeyedHash } from './computeKeyedHash.js';

function getWindowIndex(services, windowMs) {
  return Math.floor(services.clock.now() / windowMs);
}

/** The counter of the current window. Its id holds only a keyed hash of `subject`. */
export function getRateLimitReference(services, { scope, subject, windowMs }) {
  const subjectHash = computeKeyedHash(services, subject);
  const windowIndex = getWindowIndex(services, windowMs);
  return getDatabase().doc(`rateLimits/${scope}-${windowIndex}-${subjectHash}`);
}

/**
 * Counts one event of `subject` (an IP address or an email address) in a fixed window and throws
 * RATE_LIMITED past `maxCount`.
 */
export async function consumeRateLimit(services, { scope, subject, windowMs, maxCount }) {
  const reference = getRateLimitReference(services, { scope, subject, windowMs });
  const subjectHash = computeKeyedHash(services, subject);
  const expiresAt = new Date((getWindowIndex(services, windowMs) + 1) * windowMs);

  // Incrementing before reading needs no lock and never admits more than maxCount.
  await reference.set({ count: FieldValue.increment(1), subjectHash, expiresAt }, { merge: true });
  const snapshot = await reference.get();
  if (snapshot.get('count') > maxCount) {
    throw new ServerError(ErrorCode.RATE_LIMITED, `scope=${scope} exceeds maxCount=${maxCount}`);
  }
}
