import type { MemberReadContext, MemberRecord, MemberWriteContext } from '../db/contexts.ts';
import {
  openDatabase,
  SERVER_TIMEOUTS,
  WORKER_TIMEOUTS,
  type SessionTimeouts,
} from '../db/database.ts';
import { runMemberRead, runMemberTransaction } from '../db/transactions.ts';
import { createWriteQueue } from '../db/writeQueue.ts';
import { createLogger } from '../platform/logger.ts';
import { callExport, type WorkerCall } from '../runtime/workerMain.ts';
import type { WorkerTask } from '../runtime/workerPool.ts';
import type { MemberRequestContext } from './requestContext.ts';

export interface WorkerSession {
  databaseUrl: string;
  member: MemberRecord;
  now: Date;
}

/** Gives `callback` a connection of its own. A worker thread cannot use the main thread's pool. */
async function withWorkerConnection<Result>(
  { databaseUrl, member, now }: WorkerSession,
  timeouts: SessionTimeouts,
  callback: (dependencies: Parameters<typeof runMemberRead>[0]) => Promise<Result>,
): Promise<Result> {
  // A lost connection fails the task, which the main thread logs.
  const database = openDatabase(databaseUrl, 1, createLogger('silent'), timeouts);
  const clock = { getNow: () => now };
  try {
    return await callback({ database, writeQueue: createWriteQueue(), clock, member });
  } finally {
    await database.$client.end();
  }
}

export function readInWorker<Result>(
  session: WorkerSession,
  callback: (context: MemberReadContext) => Promise<Result>,
): Promise<Result> {
  return withWorkerConnection(session, WORKER_TIMEOUTS, (dependencies) =>
    runMemberRead(dependencies, callback),
  );
}

export function writeInWorker<Result>(
  session: WorkerSession,
  callback: (context: MemberWriteContext) => Promise<Result>,
): Promise<Result> {
  return withWorkerConnection(session, SERVER_TIMEOUTS, (dependencies) =>
    runMemberTransaction(dependencies, callback),
  );
}

export function callInSnapshot(session: WorkerSession, call: WorkerCall): Promise<unknown> {
  return readInWorker(session, (context) => callExport({ ...call, args: [context, ...call.args] }));
}

function createSession({ config, clock, member }: MemberRequestContext): WorkerSession {
  return { databaseUrl: config.DATABASE_URL, member, now: clock.getNow() };
}

/** `runMemberRead` in a worker thread, for an endpoint with the `file` workload. */
export function runWorkerRead<Args extends unknown[], Result>(
  request: MemberRequestContext,
  { moduleUrl, run }: WorkerTask<[MemberReadContext, ...Args], Result>,
  ...args: NoInfer<Args>
): Promise<Result> {
  return request.workerPool.runTask(
    { moduleUrl: import.meta.url, run: callInSnapshot },
    [createSession(request), { moduleUrl, exportName: run.name, args }],
    request.disconnectSignal,
  ) as Promise<Result>;
}

/**
 * Runs a task that calls `writeInWorker`, in its turn among the business's writes. A worker's heap
 * is bounded, whereas the main thread's grows to several times what a large write needs. A
 * disconnect does not end the task.
 */
export function runWorkerWrite<Args extends unknown[], Result>(
  request: MemberRequestContext,
  task: WorkerTask<[WorkerSession, ...Args], Result>,
  ...args: NoInfer<Args>
): Promise<Result> {
  const { writeQueue, workerPool, member } = request;
  return writeQueue.enqueueWrite(member.businessId, () =>
    workerPool.runTask(task, [createSession(request), ...args]),
  );
}
