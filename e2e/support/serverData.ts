import { randomUUID } from 'node:crypto';

import type { OutboxEntity, PayloadInput } from '@domain/entities';
import { MAX_OUTBOX_BATCH_SIZE, type SyncedRow, type SyncedTable } from '@domain/syncProtocol';

import type { TestUser } from './accounts';

/** Writes through `POST /outbox`, as another phone would. Throws unless every item is applied. */
export async function applyPayloads<Entity extends OutboxEntity>(
  { api }: TestUser,
  entity: Entity,
  payloads: readonly PayloadInput<Entity>[],
): Promise<void> {
  const queue = payloads.map((payload) => ({ clientId: randomUUID(), entity, payload }));
  while (queue.length > 0) {
    const items = queue.splice(0, MAX_OUTBOX_BATCH_SIZE);
    const { data } = await api.post<{ results: { status: string }[] }>('/outbox', { items });
    const failure = data.results.find(({ status }) => status !== 'applied');
    if (failure) throw new Error(`The ${entity} item was not applied: ${JSON.stringify(failure)}`);
  }
}

/** Returns the rows of `table` that a first sync would give this user. */
export async function listServerRows<Table extends SyncedTable>(
  { api }: TestUser,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  const rows: SyncedRow<Table>[] = [];
  let since: string | undefined;
  do {
    const { data: page } = await api.get('/sync', { params: { since } });
    rows.push(...page.changes[table]);
    since = page.hasMore ? page.cursor : undefined;
  } while (since);
  return rows;
}
