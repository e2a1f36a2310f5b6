import { runQueuedJobs } from '../../src/jobRunner.ts';
import { midnightJob } from '../../src/modules/rounds/midnightJob.ts';
import type { Dependencies } from '../../src/runtime/dependencies.ts';

/** Also runs the job that it queues for each business. */
export async function runMidnightJob(dependencies: Dependencies): Promise<void> {
  await midnightJob.run(dependencies, undefined);
  await runQueuedJobs(dependencies);
}
