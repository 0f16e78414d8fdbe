import { ErrorCode } from '../functions/shared/errorCodes.js';
import { AppError } from './AppError.js';

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError(ErrorCode.CANCELLED, 'The signal was aborted');
  }
}
