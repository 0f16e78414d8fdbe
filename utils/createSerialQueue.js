/** Returns `enqueue(task)`, which runs async tasks one at a time, in order, and returns each result. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
