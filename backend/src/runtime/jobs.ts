import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../db/database.ts';
import type { Dependencies } from './dependencies.ts';

/** A job that throws is retried with exponential backoff, so `run` must be safe to repeat. */
export interface JobDefinition<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
  /** A cron expression in UTC. A run that was missed while no server was up is made at start. */
  schedule?: string;
  /** A run starts `delaySeconds` after it is queued, and absorbs later ones with the same key. */
  coalescing?: { delaySeconds: number; getKey(payload: Payload): string };
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Joins the caller's transaction: the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  transaction: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  const key = job.coalescing ? `${job.name}:${job.coalescing.getKey(payload)}` : null;
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts ?? null},
      run_at => now() + make_interval(secs => ${job.coalescing?.delaySeconds ?? 0}),
      job_key => ${key}, job_key_mode => 'preserve_run_at')`);
}
