/** Longer than expo-camera's 500 ms throttle of identical events, plus a few missed frames. */
export const ABSENCE_TIMEOUT_MS = 1500;

/**
 * Returns `trackPresence(barcode, now)`, which takes every confirmed frame and returns true when
 * `barcode` enters the view: the first time, or after ABSENCE_TIMEOUT_MS without it.
 */
export function createPresenceTracker() {
  const lastSeenTimes = new Map();

  return function trackPresence({ format, rawValue }, now) {
    const key = `${format}:${rawValue}`;
    const lastSeenAt = lastSeenTimes.get(key) ?? -Infinity;
    lastSeenTimes.set(key, now);
    return now - lastSeenAt >= ABSENCE_TIMEOUT_MS;
  };
}
