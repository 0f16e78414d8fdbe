import { ErrorCode } from '../functions/shared/errorCodes.js';
import { AppError } from './AppError.js';

/** Settles like `promise`, or rejects with `errorCode` after `timeoutMs`. The work is not aborted. */
export function rejectAfterTimeout(promise, timeoutMs, errorCode = ErrorCode.TIMEOUT) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError(errorCode, `No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
