/** Lets the UI render and handle touches between two steps of long work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
