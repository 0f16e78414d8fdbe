export const systemClock = {
  now: () => Date.now(),
  createTimeoutSignal: (timeoutMs) => AbortSignal.timeout(timeoutMs),
};
