import { z } from 'zod';
import { ErrorCode } from '../shared/errorCodes.js';

const MAX_EMAIL_CHARACTERS = 254;

/** One address, in the lower-case form in which Firebase Authentication stores it. */
export const emailSchema = z
  .string(ErrorCode.EMAIL_INVALID)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_CHARACTERS, ErrorCode.EMAIL_INVALID)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: ErrorCode.EMAIL_INVALID }))
  .refine((email) => /@.+\./.test(email), ErrorCode.EMAIL_INVALID);
