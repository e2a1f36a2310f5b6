import { z } from 'zod';
import { ENTITIES, OUTBOX_ENTITIES } from '../../domain/entities.ts';
import { idField } from '../../domain/fields.ts';
import { MAX_OUTBOX_BATCH_SIZE } from '../../domain/syncProtocol.ts';
import { errorResponseSchema } from '../../http/errorHandler.ts';

export const outboxEntitySchema = z.enum(OUTBOX_ENTITIES);

/** `entity` and `payload` are validated item by item, so that a bad one rejects only its own item. */
const outboxItemSchema = z.object({
  clientId: idField,
  entity: z.string(),
  payload: z.unknown().optional(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxBatchSchema = z.object({
  items: z.array(outboxItemSchema).max(MAX_OUTBOX_BATCH_SIZE),
});

const validItemSchemas = OUTBOX_ENTITIES.map((entity) => {
  const id = `${entity.charAt(0).toUpperCase()}${entity.slice(1)}Payload`;
  const payload = ENTITIES[entity].payloadSchema.meta({ id });
  return z.object({ clientId: idField, entity: z.literal(entity), payload });
});

/** A batch in which every item is valid. */
export const validBatchSchema = z.object({
  items: z.array(z.union(validItemSchemas).meta({ id: 'OutboxItem' })).max(MAX_OUTBOX_BATCH_SIZE),
});

const outboxResultSchema = z
  .object({
    clientId: z.uuid(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    syncVersion: z.int().describe('The version of the transaction that decided the item.'),
    error: errorResponseSchema.optional(),
  })
  .meta({ id: 'OutboxResult' });
export type OutboxResult = z.infer<typeof outboxResultSchema>;

export const outboxResponseSchema = z.object({ results: z.array(outboxResultSchema) });
