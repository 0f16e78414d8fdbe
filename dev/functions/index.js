import { createFunctions } from '../../functions/createFunctions.js';
import { createDevAccountServices } from './createDevAccountServices.js';
import { createDevCoreServices } from './createDevCoreServices.js';

export const {
  analyze,
  translate,
  decodeVin,
  cancelAnalysis,
  getOrCreateAccount,
  issueEmailCode,
  verifyEmailCode,
  verifyPurchase,
  requestDeletion,
  getDeletionStatus,
  processDeletionRequests,
} = createFunctions({ ...createDevCoreServices(), ...createDevAccountServices() });
