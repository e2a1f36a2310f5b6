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

/** Of edits with the same key, the last to arrive wins. Null if arrival order does not matter. */
export function getEditKey({ entity, payload }: ValidItem): string | null {
  switch (entity) {
    case 'product':
    case 'supplier':
    case 'route':
    case 'customer':
    case 'subscription':
    case 'pause':
    case 'holiday':
      return payload.id;
    case 'priceVersion':
      return payload.productId;
    case 'productIssue':
      return `${payload.productId}:issues`;
    case 'subscriptionVersion':
      return payload.subscriptionId;
    case 'costVersion':
      return `${payload.productId}:${payload.effectiveFrom}`;
    case 'supplierOrder':
      return `${payload.supplierId}:${payload.date}`;
    case 'stopOrder':
      return payload.routeId;
    case 'delivery':
      // A change of status is ordered by its `markedAt`.
      return payload.lines.some((line) => line.status)
        ? null
        : `${payload.customerId}:${payload.date}`;
    default:
      return null;
  }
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
