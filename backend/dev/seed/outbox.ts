import { randomUUID } from 'node:crypto';
import type { MemberWriteContext } from '../../src/db/contexts.ts';
import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import type { OutboxItem } from '../../src/modules/sync/outboxSchemas.ts';
import { applyOutboxItems } from '../../src/modules/sync/outboxService.ts';
import { createDevLogger } from '../dependencies.ts';

const logger = createDevLogger('error');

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
