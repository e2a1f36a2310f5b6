import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { deleteExpiredCredentialsJob, sendPushJob } from './modules/identity/index.ts';
import { midnightJob, roundChangePushJob, startBusinessDayJob } from './modules/rounds/index.ts';
import type { Dependencies } from './runtime/dependencies.ts';
import type { JobDefinition } from './runtime/jobs.ts';

export const jobDefinitions: readonly JobDefinition[] = [
  midnightJob,
  startBusinessDayJob,
  sendPushJob,
  roundChangePushJob,
  deleteExpiredCredentialsJob,
];

/** Jobs share the pool with requests, and the runner holds one more connection for LISTEN. */
const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;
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
    // Outside batch mode, a failure to store a job's result is an unhandled rejection, which ends
    // the process. In batch mode it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      jobDefinitions.map((job) => [job.name, createTask(job, dependencies)]),
    ),
  };
}

function startWorkers(dependencies: Dependencies): Promise<Runner> {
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

/**
 * Any number of servers may run one: each job and each scheduled run is claimed once. The workers
 * shut down if they lose the database while finishing a job, so they are restarted until `stop`.
 */
export function startJobRunner(dependencies: Dependencies): { stop: () => Promise<void> } {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function superviseWorkers(): Promise<void> {
    while (!signal.aborted) {
      try {
        const workers = await startWorkers(dependencies);
        await Promise.race([workers.promise, stopRequest]);
        if (signal.aborted) await workers.stop();
      } catch (error) {
        dependencies.logger.error({ error }, 'job runner failed');
      }
      if (!signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }
  const supervision = superviseWorkers();

  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(buildRunnerOptions(dependencies));
}
