import { throwIfCancelled } from './throwIfCancelled.js';
import { yieldToEventLoop } from './yieldToEventLoop.js';

const MAX_BLOCKING_MS = 50;

/**
 * Returns `reportProgress(completedCount)`, which a long loop awaits before each step. It throws
 * once `signal` is aborted. A timer takes a whole frame on a phone, so it calls `onProgress` and
 * lets the UI run only every MAX_BLOCKING_MS.
 */
export function createTaskPacer({ totalCount, onProgress, signal }) {
  let lastYieldTime = -Infinity;

  return async function reportProgress(completedCount) {
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      onProgress?.({ completedCount, totalCount });
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    throwIfCancelled(signal);
  };
}
