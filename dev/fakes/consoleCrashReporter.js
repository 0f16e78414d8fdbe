/** An error code is an expected failure, such as a model timeout, so it is no console error. */
export const consoleCrashReporter = {
  reportError: (error) => console.error('[crash report]', error),
  reportErrorCode: (errorCode) => console.info('[crash report]', errorCode),
};
