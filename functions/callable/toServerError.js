import { ErrorCode } from '../shared/errorCodes.js';
import { ServerError } from './ServerError.js';

/** Wraps an unexpected error. Its message is dropped, since a library can quote its input. */
export function toServerError(error) {
  if (error instanceof ServerError) {
    return error;
  }
  return new ServerError(ErrorCode.SERVER_ERROR, `Unexpected ${error.name}, code=${error.code}`, {
    cause: error,
  });
}
