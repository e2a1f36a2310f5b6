/** The statements of a transaction that were sent without waiting for their results. */
export interface Pipeline {
  addStatement: (result: Promise<unknown>) => void;
  /** Adds a read that was sent before the code that needs it runs. */
  addPrefetch: (key: string, result: Promise<unknown>) => void;
  /** Returns a prefetched result only once, because the writes that follow make it stale. */
  takePrefetch: <Result>(key: string) => Promise<Result> | undefined;
  /** Rejects with the error of the first statement that failed. */
  waitForResults: () => Promise<unknown>;
}

export function createPipeline(): Pipeline {
  const results: Promise<unknown>[] = [];
  const prefetches = new Map<string, Promise<unknown>>();

  function addStatement(result: Promise<unknown>): void {
    // Prevents an unhandled rejection until `waitForResults` is called.
    result.catch(() => undefined);
    results.push(result);
  }

  return {
    addStatement,
    addPrefetch(key, result) {
      addStatement(result);
      prefetches.set(key, result);
    },
    takePrefetch<Result>(key: string) {
      const result = prefetches.get(key) as Promise<Result> | undefined;
      prefetches.delete(key);
      return result;
    },
    waitForResults: () => Promise.all(results),
  };
}
