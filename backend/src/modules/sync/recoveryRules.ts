import { ENTITIES, type OutboxEntity, type Payload } from '../../domain/entities.ts';
import { outboxEntitySchema, type OutboxItem, type OutboxResult } from './outboxSchemas.ts';

export type ValidItem = {
  [Entity in OutboxEntity]: { entity: Entity; payload: Payload<Entity> };
}[OutboxEntity];

/** Returns null for an item whose `entity` or `payload` is invalid. */
export function parseItem(item: OutboxItem): ValidItem | null {
  const entity = outboxEntitySchema.safeParse(item.entity).data;
  const payload = entity && ENTITIES[entity].payloadSchema.safeParse(item.payload).data;
  return payload ? ({ entity, payload } as ValidItem) : null;
}

/** True if the item is neither in the books nor in Needs review. */
export function isRefused({ status, error }: OutboxResult): boolean {
  return status === 'rejected' && !error?.details?.isSentForReview;
}

/** A new item, too, can refer to a lost row that is still on its phone. */
export function shouldHold(item: OutboxItem, result: OutboxResult): boolean {
  if (!isRefused(result) || result.error?.details?.isRetryable) return false;
  return item.replayVersion !== undefined || result.error?.code === 'NOT_FOUND';
}
