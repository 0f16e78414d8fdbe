import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';
import { createChatRequest } from './createChatRequest.js';
import { parseChatResponse } from './parseChatResponse.js';

const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Accepts the server's origin, its `/v1` prefix or any other prefix, with or without a slash. */
function getEndpointUrl({ baseUrl, allowsHttp }) {
  const protocol = allowsHttp ? /^https?$/ : /^https$/;
  if (!z.url({ protocol }).safeParse(baseUrl).success) {
    throw new ServerError(ErrorCode.MODEL_UNAVAILABLE, 'MODEL_BASE_URL must be an HTTPS URL');
  }
  const url = new URL(baseUrl);
  const pathPrefix = url.pathname.replace(/\/(chat\/completions\/?)?$/, '') || '/v1';
  url.pathname = `${pathPrefix}/chat/completions`;
  return url;
}

async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      const message = `The model response exceeds ${MAX_RESPONSE_BYTES} bytes`;
      throw new ServerError(ErrorCode.MODEL_OUTPUT_INVALID, message);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}

async function postChatRequest(settings, { requestId, signal, ...modelRequest }) {
  const response = await fetch(getEndpointUrl(settings), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Request-Id': requestId,
      ...(settings.apiKey && { Authorization: `Bearer ${settings.apiKey}` }),
    },
    body: JSON.stringify(createChatRequest(settings.modelName, modelRequest)),
    // A redirect could send the images to another host or over plain HTTP.
    redirect: 'manual',
    signal,
  });
  if (response.status !== 200) {
    await response.body?.cancel();
    // This includes 429, which must not reach the app as its own daily quota.
    const message = `The model server responded with status=${response.status}`;
    throw new ServerError(ErrorCode.MODEL_UNAVAILABLE, message);
  }
  return readBody(response);
}

function toTransportError(error, signal) {
  if (signal.aborted) {
    return new ServerError(ErrorCode.TIMEOUT, 'The model did not respond before the deadline');
  }
  const message = `The model request failed with code=${error.cause?.code}`;
  return new ServerError(ErrorCode.MODEL_UNAVAILABLE, message, { cause: error });
}

/**
 * A chat-completions client. `getSettings` returns `{ baseUrl, modelName, apiKey, allowsHttp }`;
 * it is a function because deployment parameters are readable only during a call.
 */
export function createModelClient(getSettings) {
  return {
    /**
     * Takes `{ name, prompt, schema, images, text, requestId, signal }` and returns the answer,
     * validated by the zod `schema`. Every failure is a ServerError.
     */
    async generate(modelRequest) {
      const body = await postChatRequest(getSettings(), modelRequest).catch((error) => {
        throw error instanceof ServerError ? error : toTransportError(error, modelRequest.signal);
      });
      return parseChatResponse(body, modelRequest.schema);
    },
  };
}
