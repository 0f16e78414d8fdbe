import { z } from 'zod';
import { analyzeInput, analyzeRequestSchema } from './analysis/analyzeInput.js';
import { defineCallable } from './callable/defineCallable.js';
import { meteredRequestSchema } from './quota/meteredRequestSchema.js';
import { refundRequest } from './quota/refundRequest.js';
import { runMeteredTask } from './quota/runMeteredTask.js';
import { translateRequestSchema, translateText } from './translation/translateText.js';
import { timeZoneSchema } from './users/timeZoneSchema.js';
import { updateUser } from './users/updateUser.js';
import { decodeVehicle, decodeVinRequestSchema } from './vin/decodeVehicle.js';

export function createAnalysisFunctions(services) {
  function defineMeteredCallable({ schema, task, options }) {
    const handler = (call) => runMeteredTask(call, task);
    return defineCallable(services, { schema, handler, options });
  }

  return {
    analyze: defineMeteredCallable({
      schema: analyzeRequestSchema,
      task: analyzeInput,
      // Holds the images of every concurrent call, and the vPIC database after a VIN plate.
      options: { memory: '1GiB', concurrency: 20 },
    }),
    translate: defineMeteredCallable({ schema: translateRequestSchema, task: translateText }),
    decodeVin: defineMeteredCallable({
      schema: decodeVinRequestSchema,
      task: decodeVehicle,
      options: { memory: '512MiB' },
    }),
    cancelAnalysis: defineCallable(services, {
      schema: meteredRequestSchema,
      handler: async (call) => ({ account: await refundRequest(call, { canCreate: true }) }),
    }),
    getOrCreateAccount: defineCallable(services, {
      schema: z.object({ timeZone: timeZoneSchema }),
      handler: async (call) => ({ account: await updateUser(call) }),
    }),
  };
}
