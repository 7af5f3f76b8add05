/** Runs the tasks of one key one at a time, in call order. */
export class KeyedMutex {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(key: string, runTask: () => Promise<Result>): Promise<Result> {
    const task = Promise.allSettled([this.lastTasks.get(key)]).then(runTask);
    this.lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (this.lastTasks.get(key) === task) {
        this.lastTasks.delete(key);
      }
    }
  }
}
