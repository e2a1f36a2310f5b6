import { Piscina } from 'piscina';
import { HttpError } from '../domain/httpError.ts';
import { WORKLOAD_LIMITS } from './admission.ts';
import type { WorkerCall, WorkerReply } from './workerMain.ts';

const MAX_HEAP_MEGABYTES = 256;
const IDLE_THREAD_TIMEOUT_MS = 5 * 60_000;

/** A function that the module at `moduleUrl` exports under its own name. */
export interface WorkerTask<Args extends unknown[], Result> {
  moduleUrl: string;
  run: (...args: Args) => Promise<Result>;
}

export interface WorkerPool {
  /** `args` and the result are structured clones. Aborting `signal` terminates the thread. */
  runTask: <Args extends unknown[], Result>(
    task: WorkerTask<Args, Result>,
    args: NoInfer<Args>,
    signal?: AbortSignal,
  ) => Promise<Result>;
}

function convertOutOfMemoryError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  const message = `task exceeds the worker's heap limit (${MAX_HEAP_MEGABYTES} MB)`;
  throw new HttpError(413, 'PAYLOAD_TOO_LARGE', message);
}

/**
 * Has a thread for each task that the admission queues let run. A thread starts on first use, and
 * an idle one does not keep the process alive.
 */
export function createWorkerPool(entryUrl = import.meta.resolve('./workerMain.js')): WorkerPool {
  const pool = new Piscina({
    filename: entryUrl,
    minThreads: 0,
    maxThreads: WORKLOAD_LIMITS.file.concurrency + WORKLOAD_LIMITS.invoice.concurrency,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES, maxYoungGenerationSizeMb: 16 },
    // The default blocks an idle thread's event loop, so its database socket would not close.
    atomics: 'disabled',
  });

  return {
    async runTask<Args extends unknown[], Result>(
      { moduleUrl, run }: WorkerTask<Args, Result>,
      args: Args,
      signal?: AbortSignal,
    ) {
      const call: WorkerCall = { moduleUrl, exportName: run.name, args };
      const reply: WorkerReply<Result> = await pool
        .run(call, { signal })
        .catch(convertOutOfMemoryError);
      if ('result' in reply) return reply.result;
      const { status, code, message, details } = reply.httpError;
      throw new HttpError(status, code, message, details);
    },
  };
}
