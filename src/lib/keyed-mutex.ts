/** Runs tasks that have the same key one after another, and tasks with other keys concurrently. */
export class KeyedMutex {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTaskByKey.get(key)?.then(task, task) ?? task();
    this.lastTaskByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastTaskByKey.get(key) === result) this.lastTaskByKey.delete(key);
    }
  }
}
