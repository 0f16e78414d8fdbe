import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createModelClient } from './model/createModelClient.js';
import { DEFAULT_ABUSE_LIMITS } from './rateLimits/defaultAbuseLimits.js';
import { systemClock } from './systemClock.js';

/** Secret Manager stores no empty value, so this one stands for a model server without a key. */
const NO_API_KEY = 'none';

/** The release services of analysis and quota, read from deployment parameters. */
export function createCoreServices() {
  const modelBaseUrl = defineString('MODEL_BASE_URL');
  const modelName = defineString('MODEL_NAME');
  const modelApiKey = defineSecret('MODEL_API_KEY');
  const hashKey = defineSecret('RATE_LIMIT_HASH_KEY');
  const maxStarts = defineInt('MAX_STARTS_PER_MINUTE', {
    default: DEFAULT_ABUSE_LIMITS.maxStartsPerMinute,
  });
  const maxRefundPercent = defineInt('MAX_COMPLETED_REFUND_PERCENT', {
    default: DEFAULT_ABUSE_LIMITS.maxCompletedRefundPercent,
  });
  const maxNewUsers = defineInt('MAX_NEW_USERS_PER_IP_PER_DAY', {
    default: DEFAULT_ABUSE_LIMITS.maxNewUsersPerIpPerDay,
  });

  return {
    secrets: [modelApiKey, hashKey],
    clock: systemClock,
    modelClient: createModelClient(() => ({
      baseUrl: modelBaseUrl.value(),
      modelName: modelName.value(),
      apiKey: modelApiKey.value() === NO_API_KEY ? undefined : modelApiKey.value(),
      allowsHttp: false,
    })),
    getHashKey: () => hashKey.value(),
    getAbuseLimits: () => ({
      maxStartsPerMinute: maxStarts.value(),
      maxCompletedRefundPercent: maxRefundPercent.value(),
      maxNewUsersPerIpPerDay: maxNewUsers.value(),
    }),
  };
}
