import { z } from 'zod';
import { ServerError } from '../callable/ServerError.js';
import { ErrorCode } from '../shared/errorCodes.js';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const responseSchema = z.object({ choices: z.array(choiceSchema).min(1) });

function createInvalidOutputError(message) {
  return new ServerError(ErrorCode.MODEL_OUTPUT_INVALID, message);
}

function parseJson(json, subject) {
  try {
    return JSON.parse(json);
  } catch {
    // The SyntaxError quotes its input, which is scanned text and must not be logged.
    throw createInvalidOutputError(`The model ${subject} is not JSON`);
  }
}

function validateShape(value, schema, subject) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) {
    const [{ path, code }] = parsed.error.issues;
    throw createInvalidOutputError(`The model ${subject} has ${code} at path=${path.join('.')}`);
  }
  return parsed.data;
}

/** Removes a leading `<think>` block and a code fence, but neither from inside the JSON. */
function extractJson(content) {
  const answer = content.trimStart().startsWith('{')
    ? content
    : content.replace(/^.*?<\/think>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** Returns the validated answer in a chat-completions response body, or throws a ServerError. */
export function parseChatResponse(body, schema) {
  const { choices } = validateShape(parseJson(body, 'response'), responseSchema, 'response');
  const [{ finish_reason: finishReason, message }] = choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ServerError(ErrorCode.NOT_RECOGNIZED, 'The model refused the request');
  }
  if (finishReason === 'length') {
    throw createInvalidOutputError('The model answer is truncated: finish_reason=length');
  }

  const answer = parseJson(extractJson(message.content ?? ''), 'answer');
  // Checked first, since the other fields of such an answer are empty and fail their bounds.
  if (answer.isRecognized === false) {
    throw new ServerError(ErrorCode.NOT_RECOGNIZED, 'The model answered isRecognized=false');
  }
  return validateShape(answer, schema, 'answer');
}
