import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../db/database.ts';
import type { Dependencies } from './dependencies.ts';

/** A job that throws is retried with exponential backoff, so `run` must be safe to repeat. */
export interface JobDefinition<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
  /** A cron expression in UTC. A run that was missed while no server was up is made at start. */
  schedule?: string;
  /** A run starts `delaySeconds` after it is queued, and absorbs later ones with the same key. */
  coalescing?: { delaySeconds: number; getKey(payload: Payload): string };
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Joins the caller's transaction: the jobs exist only if that transaction commits. */
export async function enqueueJobs<Payload>(
  transaction: Queryable,
  job: JobDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  const entries = payloads.map((payload) => ({
    payload,
    key: job.coalescing && `${job.name}:${job.coalescing.getKey(payload)}`,
  }));
  await transaction.execute(sql`
    select count(graphile_worker.add_job(
      ${job.name}, entry.payload, max_attempts => ${job.maxAttempts ?? null},
      run_at => now() + make_interval(secs => ${job.coalescing?.delaySeconds ?? 0}),
      priority => ${job.priority ?? 0}, job_key => entry.key, job_key_mode => 'preserve_run_at'))
    from json_to_recordset(${JSON.stringify(entries)}::json) as entry(payload json, key text)`);
}

export function enqueueJob<Payload>(
  transaction: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  return enqueueJobs(transaction, job, [payload]);
}
