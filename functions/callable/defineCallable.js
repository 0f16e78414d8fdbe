import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ErrorCode } from '../shared/errorCodes.js';
import { authenticateCaller } from './authenticateCaller.js';
import { ServerError } from './ServerError.js';
import { toHttpsError } from './toHttpsError.js';
import { toServerError } from './toServerError.js';

const MIN_SERVER_FAILURE_STATUS = 500;

/** A schema chooses its own ErrorCode by using that code as an issue's message. */
function parseData(schema, data) {
  const parsed = schema.safeParse(data);
  if (parsed.success) {
    return parsed.data;
  }
  const [{ path, message }] = parsed.error.issues;
  const errorCode = Object.hasOwn(ErrorCode, message) ? message : ErrorCode.INVALID_REQUEST;
  throw new ServerError(errorCode, `Invalid ${['data', ...path].join('.')}: ${message}`);
}

/** Google's front end appends the peer's address; a client can forge every earlier entry. */
function getIpAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip ?? 'unknown';
}

function logFailure({ code, message, cause }) {
  const stackFrames = cause?.stack?.split('\n').filter((line) => line.startsWith('    at '));
  logger.write({ severity: 'ERROR', message, errorCode: code, stackFrames });
}

/**
 * Defines a callable that authenticates, validates `data` with the zod `schema` and maps errors.
 * `handler` receives the call: `{ services, caller, data, ipAddress }`. `caller` is null when
 * `requiresAuth` is false; such a handler can pass `call.auth` to authenticateCaller itself.
 */
export function defineCallable(services, { schema, handler, requiresAuth = true, options = {} }) {
  return onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      return await handler({
        services,
        auth,
        caller: requiresAuth ? await authenticateCaller(auth) : null,
        data: parseData(schema, data),
        ipAddress: getIpAddress(rawRequest),
      });
    } catch (error) {
      const serverError = toServerError(error);
      const httpsError = toHttpsError(serverError);
      if (httpsError.httpErrorCode.status >= MIN_SERVER_FAILURE_STATUS) {
        logFailure(serverError);
      }
      throw httpsError;
    }
  });
}
