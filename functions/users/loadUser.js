import { ServerError } from '../callable/ServerError.js';
import { consumeRateLimit } from '../rateLimits/rateLimitCounters.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { getUserReference } from './getUserReference.js';
import { createUserRecord, refreshUserRecord } from './userRecord.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns `storedUser` refreshed, or a new record if there is none and `canCreate` is true. */
export async function loadUser(
  { services, caller, data, ipAddress },
  { storedUser, now, canCreate },
) {
  const recordOptions = { caller, now, timeZone: data.timeZone };
  if (storedUser?.deletionState === 'none') {
    return refreshUserRecord(storedUser, recordOptions);
  }
  if (storedUser || !canCreate) {
    throw new ServerError(ErrorCode.ACCOUNT_DELETED, 'The user record is erased or being erased');
  }
  await consumeRateLimit(services, {
    scope: 'newUsers',
    subject: ipAddress,
    windowMs: DAY_MS,
    maxCount: services.getAbuseLimits().maxNewUsersPerIpPerDay,
  });
  return createUserRecord(recordOptions);
}

/** Returns the caller's refreshed record without writing it. A missing record means erasure. */
export async function readAccount(call) {
  const storedUser = (await getUserReference(call.caller.uid).get()).data();
  return loadUser(call, { storedUser, now: call.services.clock.now(), canCreate: false });
}
