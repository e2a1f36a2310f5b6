import createLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../domain/httpError.ts';

export const MAX_QUEUED_WRITES_PER_BUSINESS = 100;

export interface WriteQueue {
  enqueueWrite: <Result>(businessId: string, write: () => Promise<Result>) => Promise<Result>;
}

/**
 * PostgreSQL serializes a business's writes on its row lock, and each waiter there holds a pooled
 * connection. Waiting here instead keeps one busy business to one connection per process.
 */
export function createWriteQueue(): WriteQueue {
  const queues = new Map<string, { limit: LimitFunction; size: number }>();

  return {
    async enqueueWrite(businessId, write) {
      const queue = queues.get(businessId) ?? { limit: createLimit(1), size: 0 };
      if (queue.size >= MAX_QUEUED_WRITES_PER_BUSINESS) {
        throw new HttpError(503, 'SERVER_BUSY', `business has ${queue.size} queued writes`);
      }
      queues.set(businessId, queue);
      queue.size += 1;
      try {
        return await queue.limit(write);
      } finally {
        queue.size -= 1;
        if (queue.size === 0) queues.delete(businessId);
      }
    },
  };
}
