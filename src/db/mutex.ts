export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createMutex(): Mutex {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
