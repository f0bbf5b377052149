/** Runs the tasks of one key in order, and those of different keys concurrently. */
export class KeyedQueue {
  private readonly lastTaskByKey = new Map<unknown, Promise<void>>();

  constructor(private readonly onError: (error: unknown) => void) {}

  enqueue(key: unknown, runTask: () => Promise<void>): void {
    const previousTask = this.lastTaskByKey.get(key) ?? Promise.resolve();
    const task = previousTask
      .then(runTask)
      .catch(this.onError)
      .then(() => {
        if (this.lastTaskByKey.get(key) === task) {
          this.lastTaskByKey.delete(key);
        }
      });
    this.lastTaskByKey.set(key, task);
  }

  /** Resolves when the tasks enqueued so far have finished. */
  async drain(): Promise<void> {
    await Promise.all(this.lastTaskByKey.values());
  }
}
