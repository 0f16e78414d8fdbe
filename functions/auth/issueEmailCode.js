import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { createCodeMessage } from './createCodeMessage.js';
import { createEmailCode } from './emailCodes.js';
import { emailSchema } from './emailSchema.js';

const HOUR_MS = 60 * 60 * 1000;
const MAX_LANGUAGE_TAG_CHARACTERS = 35;

export const issueEmailCodeSchema = z.object({
  email: emailSchema,
  lang: z.string().max(MAX_LANGUAGE_TAG_CHARACTERS),
});

/** The rate limits that count the codes of one user and of one address. */
export function listEmailCodeLimits({ uid, email }) {
  const userLimit = { scope: 'codesPerUser', subject: uid, windowMs: HOUR_MS, maxCount: 10 };
  if (!email) {
    return [userLimit];
  }
  return [
    userLimit,
    { scope: 'hourlyCodesPerAddress', subject: email, windowMs: HOUR_MS, maxCount: 5 },
    { scope: 'dailyCodesPerAddress', subject: email, windowMs: 24 * HOUR_MS, maxCount: 15 },
  ];
}

/** Never looks the address up, so neither the reply nor its timing shows whether it has an account. */
export async function issueEmailCode({ services, caller, data, ipAddress }) {
  const { email, lang } = data;
  const ipLimit = {
    scope: 'codesPerIp',
    subject: ipAddress,
    windowMs: HOUR_MS,
    maxCount: services.getMaxEmailCodesPerIpPerHour(),
  };
  // In this order, a caller past its own limits does not use up the address's.
  for (const limit of [ipLimit, ...listEmailCodeLimits({ uid: caller.uid, email })]) {
    await consumeRateLimit(services, limit);
  }

  const code = await createEmailCode(services, email);
  try {
    await services.mailer.sendMail({ to: email, ...createCodeMessage(code, lang) });
  } catch (error) {
    throw new ServerError(
      ErrorCode.MAIL_UNAVAILABLE,
      `sendMail failed with code=${error.code}, responseCode=${error.responseCode}`,
      { cause: error },
    );
  }
  return {};
}
