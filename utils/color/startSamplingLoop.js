/** The pause between the end of one capture and the start of the next. */
export const SAMPLING_PAUSE_MS = 150;
export const MAX_CONSECUTIVE_FAILURES = 3;

/**
 * Awaits `readSample()` repeatedly, one call at a time. Repeated failures end the loop with
 * `onError(error)`. Returns a function that stops it and discards the pending sample.
 */
export function startSamplingLoop({ readSample, onSample, onError }) {
  let isStopped = false;
  let failureCount = 0;
  let timer;

  function scheduleSample() {
    timer = setTimeout(takeSample, SAMPLING_PAUSE_MS);
  }

  function handleSample(sample) {
    failureCount = 0;
    onSample(sample);
    scheduleSample();
  }

  function handleFailure(error) {
    failureCount += 1;
    if (failureCount < MAX_CONSECUTIVE_FAILURES) {
      scheduleSample();
    } else {
      onError(error);
    }
  }

  function takeSample() {
    readSample().then(
      (sample) => !isStopped && handleSample(sample),
      (error) => !isStopped && handleFailure(error),
    );
  }

  takeSample();
  return function stopSamplingLoop() {
    isStopped = true;
    clearTimeout(timer);
  };
}
