import type { MemberReadContext, MemberRecord } from '../db/contexts.ts';
import { openDatabase, WORKER_TIMEOUTS } from '../db/database.ts';
import { runMemberRead } from '../db/transactions.ts';
import { createWriteQueue } from '../db/writeQueue.ts';
import { createLogger } from '../platform/logger.ts';
import { callExport, type WorkerCall } from '../runtime/workerMain.ts';
import type { WorkerTask } from '../runtime/workerPool.ts';
import type { MemberRequestContext } from './requestContext.ts';

interface WorkerSession {
  databaseUrl: string;
  member: MemberRecord;
  now: Date;
}

/** Runs in a worker thread, on a connection of its own. */
export async function callInSnapshot(
  { databaseUrl, member, now }: WorkerSession,
  call: WorkerCall,
): Promise<unknown> {
  // A lost connection fails the task, which the main thread logs.
  const database = openDatabase(databaseUrl, 1, createLogger('silent'), WORKER_TIMEOUTS);
  const clock = { getNow: () => now };
  try {
    return await runMemberRead(
      { database, writeQueue: createWriteQueue(), clock, member },
      (context) => callExport({ ...call, args: [context, ...call.args] }),
    );
  } finally {
    await database.$client.end();
  }
}

/** `runMemberRead` in a worker thread, for an endpoint with the `file` workload. */
export function runWorkerRead<Args extends unknown[], Result>(
  { workerPool, config, clock, member, disconnectSignal }: MemberRequestContext,
  { moduleUrl, run }: WorkerTask<[MemberReadContext, ...Args], Result>,
  ...args: NoInfer<Args>
): Promise<Result> {
  const session = { databaseUrl: config.DATABASE_URL, member, now: clock.getNow() };
  return workerPool.runTask(
    { moduleUrl: import.meta.url, run: callInSnapshot },
    [session, { moduleUrl, exportName: run.name, args }],
    disconnectSignal,
  ) as Promise<Result>;
}
