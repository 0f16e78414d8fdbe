import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { consumeRateLimit } from '../rateLimits/rateLimitCounters.js';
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

/** In this order, a caller past its own limits does not use up those of the address. */
function listRateLimits({ services, caller, data: { email }, ipAddress }) {
  const maxCountPerIp = services.getMaxEmailCodesPerIpPerHour();
  return [
    { scope: 'codesPerIp', subject: ipAddress, windowMs: HOUR_MS, maxCount: maxCountPerIp },
    { scope: 'codesPerUser', subject: caller.uid, windowMs: HOUR_MS, maxCount: 10 },
    { scope: 'hourlyCodesPerAddress', subject: email, windowMs: HOUR_MS, maxCount: 5 },
    { scope: 'dailyCodesPerAddress', subject: email, windowMs: 24 * HOUR_MS, maxCount: 15 },
  ];
}

/** Never looks the address up, so neither the reply nor its timing shows whether it has an account. */
export async function issueEmailCode(call) {
  const { services } = call;
  const { email, lang } = call.data;
  for (const limit of listRateLimits(call)) {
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
