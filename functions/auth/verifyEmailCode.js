import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { getAdminAuth } from '../firebaseAdmin.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { EMAIL_CODE_DIGIT_COUNT } from '../shared/limits.js';
import { consumeEmailCode } from './emailCodes.js';
import { emailSchema } from './emailSchema.js';
import { findAuthUser } from './findAuthUser.js';

const CODE_PATTERN = new RegExp(`^\\d{${EMAIL_CODE_DIGIT_COUNT}}$`);

export const verifyEmailCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string(ErrorCode.CODE_INVALID)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(CODE_PATTERN, ErrorCode.CODE_INVALID),
});

/** Overwrites the password with one that nobody knows; unlinking it can also unlink the address. */
async function removePassword(uid) {
  // The suffix satisfies a password policy's character classes.
  const password = `${randomBytes(32).toString('base64url')}aA1!`;
  await getAdminAuth().updateUser(uid, { password });
  await getAdminAuth().revokeRefreshTokens(uid);
}

export async function verifyEmailCode({ services, caller, data }) {
  const { email, code } = data;
  const auth = getAdminAuth();
  await consumeEmailCode(services, email, code);

  const user =
    (await findAuthUser({ email })) ?? (await auth.createUser({ email, emailVerified: true }));
  if (user.disabled) {
    throw new ServerError(ErrorCode.ACCOUNT_DELETED, 'The account of this address is disabled');
  }

  // Anyone can register an address with a password, so that password may be someone else's.
  const isPasswordRemoved = !user.emailVerified && user.uid !== caller.uid;
  if (isPasswordRemoved) {
    await removePassword(user.uid);
  }
  if (!user.emailVerified) {
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return { customToken: await auth.createCustomToken(user.uid), isPasswordRemoved };
}
