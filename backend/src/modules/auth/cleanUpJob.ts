import { z } from 'zod';
import type { JobDefinition } from '../../jobs/jobs.ts';
import { deleteExpiredCodes, deleteExpiredRateLimits } from './codeRepository.ts';
import { deleteExpiredSessions } from './sessionRepository.ts';

export const deleteExpiredCredentialsJob: JobDefinition = {
  name: 'deleteExpiredCredentials',
  payloadSchema: z.unknown(),
  schedule: '15 * * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredCodes(database, now);
    await deleteExpiredSessions(database, now);
    await deleteExpiredRateLimits(database, now);
  },
};
