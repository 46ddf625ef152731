export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Creates a FIFO queue that runs one task at a time. A rejected task does not block later ones. */
export const createTaskQueue = (): EnqueueTask => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const taskResult = lastTask.then(task);
    lastTask = taskResult.catch(() => undefined);
    return taskResult;
  };
};
