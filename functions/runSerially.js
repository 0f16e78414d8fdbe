const lastTaskByKey = new Map();

/** Runs `task` once every earlier task with the same `key` in this process has settled. */
export async function runSerially(key, task) {
  const result = Promise.resolve(lastTaskByKey.get(key)).then(task);
  const settledTask = Promise.allSettled([result]);
  lastTaskByKey.set(key, settledTask);
  try {
    return await result;
  } finally {
    if (lastTaskByKey.get(key) === settledTask) {
      lastTaskByKey.delete(key);
    }
  }
}
