import { randomUUID } from 'node:crypto';
import { v5 as createUuidV5 } from 'uuid';
import type { MemberWriteContext, ReadContext } from '../../src/db/contexts.ts';
import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import { applyOutboxItems } from '../../src/modules/sync/outboxService.ts';
import { createDevLogger } from '../dependencies.ts';
import type { ProductKey } from './sampleCatalogue.ts';
import type { CustomerName } from './sampleData.ts';

const logger = createDevLogger('error');

/** Derives a row's id from its key in the sample data, so that no lookup is needed. */
export function getSampleId({ businessId }: ReadContext, key: string): string {
  return createUuidV5(key, businessId);
}

export function getSubscriptionId(
  context: ReadContext,
  name: CustomerName,
  productKey: ProductKey,
): string {
  return getSampleId(context, `${name}:${productKey}`);
}

export function buildItem<Entity extends OutboxEntity>(
  entity: Entity,
  payload: PayloadInput<Entity>,
): OutboxItem {
  return { clientId: randomUUID(), entity, payload };
}

/** Sends the items down the path that a phone's writes take, and throws unless all are applied. */
export async function applySeedItems(
  context: MemberWriteContext,
  items: OutboxItem[],
): Promise<void> {
  const results = await applyOutboxItems(context, items, logger);
  const failure = results.find((result) => result.status !== 'applied');
  if (failure) throw new Error(`seed item was not applied: ${JSON.stringify(failure)}`);
}
