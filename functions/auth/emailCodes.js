import { randomInt, timingSafeEqual } from 'node:crypto';
import { ServerError } from '../callable/ServerError.js';
import { getDatabase } from '../firebaseAdmin.js';
import { computeKeyedHash } from '../rateLimits/computeKeyedHash.js';
import { runSerially } from '../runSerially.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { EMAIL_CODE_DIGIT_COUNT, EMAIL_CODE_LIFETIME_MINUTES } from '../shared/limits.js';

const MAX_ATTEMPT_COUNT = 5;
const LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * 60 * 1000;

function computeCodeHash(services, email, code) {
  return computeKeyedHash(services, `${email}:${code}`);
}

export function getEmailCodeReference(services, email) {
  return getDatabase().collection('emailCodes').doc(computeKeyedHash(services, email));
}

/** Returns a new code, which replaces the earlier code of `email`. */
export async function createEmailCode(services, email) {
  const code = String(randomInt(10 ** EMAIL_CODE_DIGIT_COUNT)).padStart(
    EMAIL_CODE_DIGIT_COUNT,
    '0',
  );
  await getEmailCodeReference(services, email).set({
    codeHash: computeCodeHash(services, email, code),
    attemptCount: 0,
    expiresAt: new Date(services.clock.now() + LIFETIME_MS),
  });
  return code;
}

/** Counts one attempt. Resolves if `code` matches, which uses it up; rejects otherwise. */
export async function consumeEmailCode(services, email, code) {
  const reference = getEmailCodeReference(services, email);
  const attemptHash = Buffer.from(computeCodeHash(services, email, code));

  async function recordAttempt(transaction) {
    const record = (await transaction.get(reference)).data();
    const isUsable =
      record?.attemptCount < MAX_ATTEMPT_COUNT &&
      services.clock.now() < record.expiresAt.toMillis();
    if (!isUsable) {
      throw new ServerError(ErrorCode.CODE_EXPIRED, 'The address has no usable code');
    }

    const isMatch = timingSafeEqual(attemptHash, Buffer.from(record.codeHash));
    if (isMatch) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, { attemptCount: record.attemptCount + 1 });
    }
    return isMatch;
  }

  // A mismatch is thrown after the commit; inside the transaction it would undo attemptCount.
  const isMatch = await runSerially(reference.path, () =>
    getDatabase().runTransaction(recordAttempt),
  );
  if (!isMatch) {
    throw new ServerError(ErrorCode.CODE_INVALID, 'code does not match');
  }
}
