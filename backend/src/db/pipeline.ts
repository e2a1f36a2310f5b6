/** The statements of a transaction that were sent without waiting for their results. */
export interface Pipeline {
  addStatement: (result: Promise<unknown>) => void;
  /** Rejects with the error of the first statement that failed. */
  waitForResults: () => Promise<unknown>;
}

export function createPipeline(): Pipeline {
  const results: Promise<unknown>[] = [];
  return {
    addStatement(result) {
      // Prevents an unhandled rejection until `waitForResults` is called.
      result.catch(() => undefined);
      results.push(result);
    },
    waitForResults: () => Promise.all(results),
  };
}
