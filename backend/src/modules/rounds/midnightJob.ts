import { z } from 'zod';
import { runBusinessTransaction } from '../../db/transactions.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { enqueueJobs, type JobDefinition } from '../../runtime/jobs.ts';
import { startBusinessDay } from './dormancyService.ts';
import { eraseExpiredRows } from './expiryRepository.ts';
import { listUngeneratedBusinessIds } from './generationRepository.ts';

const businessDaySchema = z.object({ businessId: z.uuid(), date: z.iso.date() });

/** Reads `generatedThroughDate` under the business's lock, so a second run repeats nothing. */
export const startBusinessDayJob: JobDefinition<z.infer<typeof businessDaySchema>> = {
  name: 'startBusinessDay',
  payloadSchema: businessDaySchema,
  // Ten attempts span about three and a half hours. The first sync of the day does the same work.
  maxAttempts: 10,
  // A push does not wait behind thousands of these.
  priority: 1,
  coalescing: { delaySeconds: 0, getKey: ({ businessId, date }) => `${businessId}:${date}` },
  run: (dependencies, { businessId }) =>
    runBusinessTransaction(dependencies, businessId, startBusinessDay),
};

/** Queues one job for each business, so that the workers of all servers share the work. */
export const midnightJob: JobDefinition = {
  name: 'midnight',
  payloadSchema: z.unknown(),
  // 00:00 in Asia/Kolkata.
  schedule: '30 18 * * *',
  async run({ database, clock }) {
    const date = getBusinessDate(clock.getNow());
    const businessIds = await listUngeneratedBusinessIds(database, date);
    const payloads = businessIds.map((businessId) => ({ businessId, date }));
    await enqueueJobs(database, startBusinessDayJob, payloads);
    await eraseExpiredRows(database, clock.getNow());
  },
};
