type Mutex = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();

  return runTask => {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}
