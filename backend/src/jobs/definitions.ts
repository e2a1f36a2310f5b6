import { deleteExpiredCredentialsJob } from '../modules/auth/cleanUpJob.ts';
import type { JobDefinition } from './jobs.ts';
import { midnightJob } from './midnight.ts';
import { sendPushJob } from './push.ts';

export const jobDefinitions: readonly JobDefinition[] = [
  midnightJob,
  sendPushJob,
  deleteExpiredCredentialsJob,
];
