import { z } from 'zod';
import { runBusinessTransaction } from '../../db/transactions.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { listUngeneratedBusinessIds } from './generationRepository.ts';
import { catchUpDeliveries } from './generationService.ts';
import type { JobDefinition } from '../../runtime/jobs.ts';

/**
 * Each business has its own transaction, which reads `generatedThroughDate` under the business's
 * lock. A second server, or a retry, therefore repeats nothing.
 */
export const midnightJob: JobDefinition = {
  name: 'midnight',
  payloadSchema: z.unknown(),
  // 00:00 in Asia/Kolkata.
  schedule: '30 18 * * *',
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const businessIds = await listUngeneratedBusinessIds(database, getBusinessDate(clock.getNow()));
    let failureCount = 0;
    for (const businessId of businessIds) {
      try {
        await runBusinessTransaction(dependencies, businessId, catchUpDeliveries);
      } catch (error) {
        failureCount += 1;
        logger.error({ error, businessId }, 'delivery generation failed');
      }
    }
    if (failureCount > 0) {
      throw new Error(
        `delivery generation failed for ${failureCount} of ${businessIds.length} businesses`,
      );
    }
  },
};
