const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Runs `task` after a delay that doubles with each `schedule()`, until `cancel()` resets it. */
export function createRetryTimer(task) {
  let timer;
  let delayMs = FIRST_RETRY_DELAY_MS;

  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(task, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    },
    cancel() {
      clearTimeout(timer);
      delayMs = FIRST_RETRY_DELAY_MS;
    },
  };
}
