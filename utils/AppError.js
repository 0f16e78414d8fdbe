import { ErrorCode } from '../functions/shared/errorCodes.js';

/** An expected failure. `code` is an ErrorCode; `account` is the quota that a server reply carried. */
export class AppError extends Error {
  constructor(code, message, { cause, account } = {}) {
    super(message ?? code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.account = account;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : ErrorCode.UNKNOWN;
}
