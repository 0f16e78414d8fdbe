import { createModelClient } from '../../functions/model/createModelClient.js';
import { DEFAULT_ABUSE_LIMITS } from '../../functions/rateLimits/defaultAbuseLimits.js';
import { systemClock } from '../../functions/systemClock.js';
import { getPorts, LOOPBACK_HOST } from '../backend/ports.js';

function getModelSettings() {
  const fakeModelUrl = `http://${LOOPBACK_HOST}:${getPorts().devServer}/v1`;
  return {
    baseUrl: process.env.MODEL_BASE_URL || fakeModelUrl,
    modelName: process.env.MODEL_NAME || 'kenlet-fake',
    apiKey: process.env.MODEL_API_KEY,
    allowsHttp: true,
  };
}

export function createDevCoreServices() {
  return {
    clock: systemClock,
    modelClient: createModelClient(getModelSettings),
    getHashKey: () => 'kenlet-dev',
    // Every flow creates its users from the loopback address.
    getAbuseLimits: () => ({ ...DEFAULT_ABUSE_LIMITS, maxNewUsersPerIpPerDay: Infinity }),
  };
}
