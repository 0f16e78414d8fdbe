import { onSchedule } from 'firebase-functions/scheduler';
import { issueEmailCode, issueEmailCodeSchema } from './auth/issueEmailCode.js';
import { verifyEmailCode, verifyEmailCodeSchema } from './auth/verifyEmailCode.js';
import { defineCallable } from './callable/defineCallable.js';
import { deletionRequestSchema, getDeletionStatus } from './deletion/deletionRequests.js';
import { processDeletionRequests } from './deletion/processDeletionRequests.js';
import { requestDeletion } from './deletion/requestDeletion.js';
import { verifyPurchase, verifyPurchaseSchema } from './purchases/verifyPurchase.js';

const DELETION_SCHEDULE = { schedule: 'every day 03:00', timeZone: 'UTC', timeoutSeconds: 1800 };

export function createAccountFunctions(services) {
  return {
    issueEmailCode: defineCallable(services, {
      schema: issueEmailCodeSchema,
      handler: issueEmailCode,
    }),
    verifyEmailCode: defineCallable(services, {
      schema: verifyEmailCodeSchema,
      handler: verifyEmailCode,
    }),
    verifyPurchase: defineCallable(services, {
      schema: verifyPurchaseSchema,
      handler: verifyPurchase,
    }),
    requestDeletion: defineCallable(services, {
      schema: deletionRequestSchema,
      handler: requestDeletion,
      requiresAuth: false,
    }),
    getDeletionStatus: defineCallable(services, {
      schema: deletionRequestSchema,
      handler: getDeletionStatus,
      requiresAuth: false,
    }),
    processDeletionRequests: onSchedule(DELETION_SCHEDULE, () => processDeletionRequests(services)),
  };
}
