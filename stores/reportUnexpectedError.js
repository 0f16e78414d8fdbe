import { AppError } from '../utils/AppError.js';

/** For background work that is tried again later, where only an error other than AppError is a bug. */
export function reportUnexpectedError(crashReporter, error) {
  if (!(error instanceof AppError)) {
    crashReporter.reportError(error);
  }
}
