import { z } from 'zod';
import { ERROR_CODES } from '../../domain/errorCodes.ts';
import { validBatchSchema } from './outboxSchemas.ts';

const heldItemSchema = z.object({
  item: validBatchSchema.shape.items.element,
  subjectName: z.string().nullable(),
  memberName: z.string().describe('The name, or else the phone number.'),
  errorCode: z.enum(ERROR_CODES),
});

export const restoreReportSchema = z.object({
  restore: z
    .object({
      restoredAt: z.iso.datetime(),
      backupSyncedAt: z.iso.datetime().describe('Changes after this time may have been lost.'),
      isTeamConfirmed: z.boolean(),
      heldItems: z
        .array(heldItemSchema)
        .describe('Sent again by phones, and not in the books yet.'),
    })
    .nullable()
    .describe('Null once the team is confirmed and the restore is 30 days old.'),
});
export type RestoreReport = z.infer<typeof restoreReportSchema>;

export const businessStatusSchema = z.object({ wasRestored: z.boolean() });
