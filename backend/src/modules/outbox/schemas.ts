import { z } from 'zod';
import { idField } from '../../domain/fields.ts';
import { PAYLOAD_SCHEMAS, type OutboxEntity } from '../../domain/payloads.ts';
import { MAX_OUTBOX_BATCH_SIZE } from '../../domain/syncProtocol.ts';
import { errorResponseSchema } from '../../http/errorHandler.ts';

export const outboxEntitySchema = z.enum(Object.keys(PAYLOAD_SCHEMAS) as OutboxEntity[]);

/** `entity` and `payload` are validated item by item, so that a bad one rejects only its own item. */
const outboxItemSchema = z
  .object({
    clientId: idField,
    entity: z.string().describe(`One of ${outboxEntitySchema.options.join(', ')}.`),
    payload: z.unknown().optional().describe("The entity's schema is in `src/domain/payloads.ts`."),
  })
  .meta({ id: 'OutboxItem' });
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxBatchSchema = z.object({
  items: z.array(outboxItemSchema).max(MAX_OUTBOX_BATCH_SIZE),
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
