import { z } from 'zod';
import { ENTITIES, OUTBOX_ENTITIES } from '../../domain/entities.ts';
import { idField, nameField, timestampField } from '../../domain/fields.ts';
import { MAX_CONFIRMED_ID_COUNT, MAX_OUTBOX_BATCH_SIZE } from '../../domain/syncProtocol.ts';
import { errorResponseSchema } from '../../http/errorHandler.ts';
import { syncPageSchema, syncQuerySchema } from './pullSchemas.ts';

export const outboxEntitySchema = z.enum(OUTBOX_ENTITIES);

const itemFields = {
  clientId: idField,
  madeAt: timestampField
    .optional()
    .describe('When the user made the item. Defaults to now, and is at most now.'),
  replayVersion: z
    .int()
    .min(0)
    .optional()
    .describe(
      'After a restore: the `syncVersion` of the result that the item had, or `restoreVersion` if it was still queued.',
    ),
  subjectName: nameField
    .optional()
    .describe('With `replayVersion`: names the row for the owner, if it is lost.'),
  isUpdate: z
    .boolean()
    .optional()
    .describe('The row existed on the phone. After a restore, the item waits for that row.'),
};

/** `entity` and `payload` are validated item by item, so that a bad one rejects only its own item. */
const outboxItemSchema = z.object({
  ...itemFields,
  entity: z.string(),
  payload: z.unknown().optional(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

export function getMadeAt({ madeAt }: Pick<OutboxItem, 'madeAt'>, now: Date): Date {
  return madeAt && Date.parse(madeAt) < now.getTime() ? new Date(madeAt) : now;
}

export const outboxBatchSchema = z.object({
  items: z.array(outboxItemSchema).max(MAX_OUTBOX_BATCH_SIZE),
  sentAt: z.iso
    .datetime()
    .optional()
    .describe('If it is over 2 minutes from `serverTime`, nothing is applied.'),
  restoreVersion: z
    .int()
    .optional()
    .describe("If it differs from the server's, nothing is applied."),
  pulledVersion: z
    .int()
    .min(0)
    .optional()
    .describe("The `syncVersion` of the phone's last complete pull."),
  since: syncQuerySchema.shape.since.describe('A sync `cursor`. Requests `page` in the response.'),
  confirmedClientIds: z
    .array(idField)
    .max(MAX_CONFIRMED_ID_COUNT)
    .optional()
    .describe(
      'Items that the sender will never send again. Their results are deleted if over 7 days old.',
    ),
  failsOnServerError: z
    .boolean()
    .optional()
    .describe(
      'An unexpected error fails the batch. Otherwise it rejects one item, with `details.isRetryable`, and stores no result.',
    ),
});
export type OutboxBatch = z.infer<typeof outboxBatchSchema>;

const validItemSchemas = OUTBOX_ENTITIES.map((entity) => {
  const id = `${entity.charAt(0).toUpperCase()}${entity.slice(1)}Payload`;
  const payload = ENTITIES[entity].payloadSchema.meta({ id });
  return z.object({ ...itemFields, entity: z.literal(entity), payload });
});

/** A batch in which every item is valid. */
export const validBatchSchema = outboxBatchSchema.extend({
  items: z.array(z.union(validItemSchemas).meta({ id: 'OutboxItem' })).max(MAX_OUTBOX_BATCH_SIZE),
});

const outboxResultSchema = z
  .object({
    clientId: z.uuid(),
    status: z
      .enum(['applied', 'superseded', 'rejected', 'held'])
      .describe('`held`: after a restore, the server keeps the item until it can apply.'),
    syncVersion: z.int().describe('The version of the transaction that decided the item.'),
    error: errorResponseSchema.optional(),
  })
  .meta({ id: 'OutboxResult' });
export type OutboxResult = z.infer<typeof outboxResultSchema>;

export const outboxResponseSchema = z.object({
  results: z.array(outboxResultSchema).describe('Empty if `sentAt` or `restoreVersion` was wrong.'),
  serverTime: z.iso.datetime(),
  restoreVersion: z.int(),
  page: syncPageSchema
    .optional()
    .describe(
      'What `GET /sync` returns for `since`, read after the items. If it is absent, call `GET /sync`.',
    ),
});
export type OutboxResponse = z.infer<typeof outboxResponseSchema>;
