import { HttpError } from '../domain/httpError.ts';

/**
 * `file` is a route's PDF, a workbook or a statement, `invoice` is one invoice's PDF, and `report`
 * is a read whose cost grows with the business. Each has its own queue, so none waits for another.
 */
export type Workload = 'file' | 'invoice' | 'report';

/** The task counts include running tasks. */
interface QueueLimits {
  concurrency: number;
  maxTasksPerBusiness: number;
  maxTaskCount: number;
}

export const WORKLOAD_LIMITS: Record<Workload, QueueLimits> = {
  file: { concurrency: 2, maxTasksPerBusiness: 6, maxTaskCount: 40 },
  // Many customers open their links just after the bills are sent.
  invoice: { concurrency: 1, maxTasksPerBusiness: 30, maxTaskCount: 200 },
  report: { concurrency: 3, maxTasksPerBusiness: 16, maxTaskCount: 200 },
};

const RETRY_DETAILS = { retryAfterSeconds: 5 };

export interface FairQueue {
  /** A task whose `signal` aborts while it waits is dropped. */
  runTask: <Result>(
    businessId: string,
    signal: AbortSignal,
    task: () => Result | Promise<Result>,
  ) => Promise<Result>;
  countTasks: (businessId: string) => number;
}

/** Runs one task per business at a time, and serves the waiting businesses round-robin. */
export function createFairQueue(limits: QueueLimits): FairQueue {
  const runningIds = new Set<string>();
  /** The map's insertion order is the round-robin order. */
  const startersByBusinessId = new Map<string, Set<() => void>>();
  let taskCount = 0;

  function countTasks(businessId: string): number {
    return (startersByBusinessId.get(businessId)?.size ?? 0) + Number(runningIds.has(businessId));
  }

  function requireCapacity(businessId: string): void {
    if (countTasks(businessId) >= limits.maxTasksPerBusiness) {
      const message = `business has reached maxTasksPerBusiness (${limits.maxTasksPerBusiness})`;
      throw new HttpError(429, 'RATE_LIMITED', message, RETRY_DETAILS);
    }
    if (taskCount >= limits.maxTaskCount) {
      const message = `queue has reached maxTaskCount (${limits.maxTaskCount})`;
      throw new HttpError(503, 'SERVER_BUSY', message, RETRY_DETAILS);
    }
  }

  function startWaitingTasks(): void {
    for (const [businessId, [startTask]] of startersByBusinessId) {
      if (runningIds.size >= limits.concurrency) return;
      if (!runningIds.has(businessId)) startTask?.();
    }
  }

  function acquireSlot(businessId: string, signal: AbortSignal): Promise<void> {
    const starters = startersByBusinessId.get(businessId) ?? new Set();
    return new Promise((resolve, reject) => {
      function dequeueTask(): void {
        signal.removeEventListener('abort', cancelTask);
        starters.delete(startTask);
        if (starters.size === 0) startersByBusinessId.delete(businessId);
      }
      function startTask(): void {
        dequeueTask();
        runningIds.add(businessId);
        resolve();
      }
      function cancelTask(): void {
        dequeueTask();
        taskCount -= 1;
        reject(signal.reason);
      }
      taskCount += 1;
      signal.addEventListener('abort', cancelTask);
      startersByBusinessId.set(businessId, starters.add(startTask));
      startWaitingTasks();
    });
  }

  function releaseSlot(businessId: string): void {
    taskCount -= 1;
    runningIds.delete(businessId);
    // Inserting it again moves the business behind the others.
    const starters = startersByBusinessId.get(businessId);
    startersByBusinessId.delete(businessId);
    if (starters) startersByBusinessId.set(businessId, starters);
    startWaitingTasks();
  }

  return {
    countTasks,
    async runTask(businessId, signal, task) {
      signal.throwIfAborted();
      requireCapacity(businessId);
      await acquireSlot(businessId, signal);
      try {
        return await task();
      } finally {
        releaseSlot(businessId);
      }
    },
  };
}

export function createAdmissionQueues(): Record<Workload, FairQueue> {
  return {
    file: createFairQueue(WORKLOAD_LIMITS.file),
    invoice: createFairQueue(WORKLOAD_LIMITS.invoice),
    report: createFairQueue(WORKLOAD_LIMITS.report),
  };
}
