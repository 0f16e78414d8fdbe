import { getErrorCode } from './AppError.js';

/** The one place where an error becomes text for the user. */
export function getErrorMessage(error, t) {
  return t(`errors.${getErrorCode(error)}`);
}
