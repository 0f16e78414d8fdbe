import * as Sentry from '@sentry/react-native';

import { ErrorCode } from '../functions/shared/errorCodes.js';
import { getErrorCode } from '../utils/AppError.js';
import { sanitizeCrashEvent } from './sanitizeCrashEvent.js';

/** Starts Sentry, which from then on also receives unhandled errors and promise rejections. */
export function createCrashReporter({ dsn }) {
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeCrashEvent,
    // Events from the native SDKs bypass beforeSend, and their messages can hold file paths.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });

  return {
    reportError(error) {
      Sentry.captureException(error, { tags: { errorCode: getErrorCode(error) } });
    },

    reportErrorCode(errorCode) {
      const knownErrorCode = ErrorCode[errorCode] ?? ErrorCode.UNKNOWN;
      Sentry.captureMessage(knownErrorCode, {
        level: 'warning',
        tags: { errorCode: knownErrorCode },
      });
    },
  };
}
