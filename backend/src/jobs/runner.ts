import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { jobDefinitions } from './definitions.ts';
import type { JobDefinition } from './jobs.ts';

/** Jobs share the pool with requests, and the runner holds one more connection for LISTEN. */
const JOB_CONCURRENCY = 2;
const BACKFILL_PERIOD_MS = 24 * 60 * 60_000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

function createTask(job: JobDefinition, dependencies: Dependencies): Task {
  return async (payload) => {
    try {
      await job.run(dependencies, job.payloadSchema.parse(payload));
    } catch (error) {
      dependencies.logger.error({ error, job: job.name }, 'job failed');
      // The worker logs and stores the message of what is thrown, which may quote personal data.
      throw new Error(`job ${job.name} failed; the cause is in the server log`);
    }
  };
}

function buildRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { database, logger } = dependencies;
  return {
    pgPool: database.$client,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      jobDefinitions.map((job) => [job.name, createTask(job, dependencies)]),
    ),
  };
}

/** Any number of servers may run one: each job and each scheduled run is claimed once. */
export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobDefinitions.flatMap(({ name, schedule, maxAttempts }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { backfillPeriod: BACKFILL_PERIOD_MS, maxAttempts },
          },
        ]
      : [],
  );
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies));
}
