import createLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../domain/httpError.ts';
import { isLockTimeout } from './errors.ts';

export const MAX_QUEUED_WRITES_PER_BUSINESS = 100;
/** Twice the time for which a frozen server keeps its locks. */
const LOCK_RETRY_PERIOD_MS = 20_000;

export interface WriteQueue {
  /** `write` is one transaction. It runs again if a lock timeout rolled it back. */
  enqueueWrite: <Result>(businessId: string, write: () => Promise<Result>) => Promise<Result>;
}

/**
 * PostgreSQL serializes a business's writes on its row lock, and each waiter there holds a pooled
 * connection. Waiting here instead keeps one busy business to one connection per process.
 */
export function createWriteQueue(): WriteQueue {
  const queues = new Map<string, { limit: LimitFunction; size: number }>();
  const limitRetries = createLimit(1);

  /** All businesses that another server has locked share one connection for their retries. */
  async function retryOnLockTimeout<Result>(
    write: () => Promise<Result>,
    deadline: number,
  ): Promise<Result> {
    for (let isRetry = false; ; isRetry = true) {
      try {
        return await (isRetry ? limitRetries(write) : write());
      } catch (error) {
        if (!isLockTimeout(error) || performance.now() > deadline) throw error;
      }
    }
  }

  return {
    async enqueueWrite(businessId, write) {
      const queue = queues.get(businessId) ?? { limit: createLimit(1), size: 0 };
      if (queue.size >= MAX_QUEUED_WRITES_PER_BUSINESS) {
        throw new HttpError(503, 'SERVER_BUSY', `business has ${queue.size} queued writes`);
      }
      queues.set(businessId, queue);
      queue.size += 1;
      const deadline = performance.now() + LOCK_RETRY_PERIOD_MS;
      try {
        return await queue.limit(() => retryOnLockTimeout(write, deadline));
      } finally {
        queue.size -= 1;
        if (queue.size === 0) queues.delete(businessId);
      }
    },
  };
}
