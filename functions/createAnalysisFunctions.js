import { z } from 'zod';
import { defineCallable } from './callable/defineCallable.js';
import { updateUser } from './users/updateUser.js';
import { timeZoneSchema } from './users/timeZoneSchema.js';

export function createAnalysisFunctions(services) {
  return {
    getOrCreateAccount: defineCallable(services, {
      schema: z.object({ timeZone: timeZoneSchema }),
      handler: async (call) => ({ account: await updateUser(call) }),
    }),
  };
}
