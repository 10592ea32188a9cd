type StopTask = () => void;

/** Returns a function that keeps exactly one task running for each of the keys that it is given. */
export function createTaskSet<Key>(startTask: (key: Key) => StopTask): (keys: Key[]) => void {
  const runningTasks = new Map<Key, StopTask>();
  return keys => {
    for (const [key, stopTask] of runningTasks) {
      if (!keys.includes(key)) {
        runningTasks.delete(key);
        stopTask();
      }
    }
    for (const key of keys) {
      if (!runningTasks.has(key)) {
        runningTasks.set(key, startTask(key));
      }
    }
  };
}

/** Returns a function that starts or stops a single task. */
export function createTaskToggle(startTask: () => StopTask): (isRunning: boolean) => void {
  const setKeys = createTaskSet<null>(startTask);
  return isRunning => setKeys(isRunning ? [null] : []);
}
