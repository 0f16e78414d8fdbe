import { z } from 'zod';
import { timeZoneSchema } from '../users/timeZoneSchema.js';

export const meteredRequestSchema = z.object({
  // Becomes a document id and an HTTP header.
  requestId: z.string().regex(/^[A-Za-z0-9-]{1,64}$/),
  timeZone: timeZoneSchema,
});
