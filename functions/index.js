import { setGlobalOptions } from 'firebase-functions/options';
import { createAccountServices } from './createAccountServices.js';
import { createCoreServices } from './createCoreServices.js';
import { createFunctions } from './createFunctions.js';

const { secrets: coreSecrets, ...coreServices } = createCoreServices();
const { secrets: accountSecrets, ...accountServices } = createAccountServices();
setGlobalOptions({ secrets: [...coreSecrets, ...accountSecrets] });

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
} = createFunctions({ ...coreServices, ...accountServices });
