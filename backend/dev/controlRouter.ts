import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Database } from '../src/db/database.ts';
import { jobDefinitions, runQueuedJobs } from '../src/jobRunner.ts';
import { startBusinessDayJob } from '../src/modules/rounds/midnightJob.ts';
import { prepareRestoredBusinesses } from '../src/modules/sync/restoreRepository.ts';
import { dumpDatabase, replaceWithDump } from './databaseDump.ts';
import type { DevDependencies } from './dependencies.ts';
import { seedDairyIfMissing } from './seed/seedDairy.ts';

const clockSettingSchema = z.object({
  now: z.iso.datetime({ offset: true }),
  isFrozen: z.boolean().default(false),
});

const JOB_POLL_INTERVAL_MS = 5;

/** Any server's workers may have claimed some. A killed server's job loses its key to a new run. */
async function waitForBusinessDayJobs(database: Database): Promise<void> {
  const isRunning = sql`task_identifier = ${startBusinessDayJob.name}
    and locked_at is not null and key is not null`;
  while ((await database.$count(sql`graphile_worker.jobs`, isRunning)) > 0) {
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

/** Lets a test in another process read the stand-ins, set the clock and trigger scheduled jobs. */
export function createControlRouter(dependencies: DevDependencies): Router {
  const { clock, codeSender, config, database, pushGateway } = dependencies;
  const router = Router();
  let backup: string | undefined;

  router.get('/dev/codes/:phone', (request, response) => {
    const code = codeSender.getLastCode(request.params.phone);
    response.status(code ? 200 : 404).json({ code });
  });

  router.get('/dev/pushes', (_request, response) => {
    response.json({ items: pushGateway.messages });
  });

  router.get('/dev/memory', (_request, response) => {
    response.json({ peakMegabytes: process.resourceUsage().maxRSS / 1024 });
  });

  router.put('/dev/clock', express.json(), (request, response) => {
    const { now, isFrozen } = clockSettingSchema.parse(request.body);
    clock.setNow(now, { isFrozen });
    response.sendStatus(204);
  });

  router.post('/dev/seed', async (_request, response) => {
    await seedDairyIfMissing(dependencies);
    response.sendStatus(204);
  });

  router.post('/dev/backup', (_request, response) => {
    backup = dumpDatabase(config.DATABASE_URL);
    response.sendStatus(204);
  });

  router.post('/dev/restore', async (_request, response) => {
    if (!backup) throw new Error('POST /dev/backup must precede POST /dev/restore');
    await replaceWithDump(config.DATABASE_URL, backup);
    await prepareRestoredBusinesses(database, 0, clock.getNow());
    response.sendStatus(204);
  });

  for (const job of jobDefinitions.filter(({ schedule }) => schedule)) {
    router.post(`/dev/jobs/${job.name}`, async (_request, response) => {
      await job.run(dependencies, {});
      await runQueuedJobs(dependencies);
      await waitForBusinessDayJobs(database);
      // The jobs that other workers ran may have queued pushes.
      await runQueuedJobs(dependencies);
      response.sendStatus(204);
    });
  }

  return router;
}
