type KeyedQueue = <Result>(key: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key in sequence, and those of different keys concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  return async (key, runTask) => {
    const task = Promise.resolve(lastTasks.get(key)).then(runTask, runTask);
    lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasks.get(key) === task) lastTasks.delete(key);
    }
  };
}
