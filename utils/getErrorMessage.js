import { getErrorCode } from './AppError.js';

/** Returns the user-facing text for the ErrorCode of `error`. */
export function getErrorMessage(error, t) {
  return t(`errors.${getErrorCode(error)}`);
}
