/** Returns null for a missing or corrupt value, so that one bad record cannot stop the launch. */
export function parseStoredJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
