import { ServerError } from '../callable/ServerError.js';
import { toServerError } from '../callable/toServerError.js';
import { SERVER_TIMEOUT_MS } from '../shared/limits.js';
import { completeRequest } from './completeRequest.js';
import { getRequestReference } from './quotaDocuments.js';
import { refundRequest } from './refundRequest.js';
import { reserveRequest } from './reserveRequest.js';

/**
 * Runs `task` as one analysis: reserves a count, then completes or refunds it.
 *
 * `task({ data, now, askModel })` returns `{ result, isFree }`; `isFree` refunds a result that the
 * model did not contribute to. `askModel` rejects with TIMEOUT at the server's deadline.
 */
export async function runMeteredTask(call, task) {
  const { services, data } = call;
  const signal = services.clock.createTimeoutSignal(SERVER_TIMEOUT_MS);

  function askModel(modelRequest) {
    return services.modelClient.generate({ ...modelRequest, requestId: data.requestId, signal });
  }

  await reserveRequest(call);
  try {
    const [{ result, isFree }, requestSnapshot] = await Promise.all([
      task({ data, now: services.clock.now(), askModel }),
      getRequestReference(call).get(),
    ]);
    const account = await (isFree ? refundRequest(call) : completeRequest(call, requestSnapshot));
    return { result, account };
  } catch (error) {
    const { code, message, cause } = toServerError(error);
    throw new ServerError(code, message, { cause, account: await refundRequest(call) });
  }
}
