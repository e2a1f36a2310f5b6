import type { Effect } from '@domain/changes';
import { groupBy } from '@domain/collections';
import type { OutboxEntity, Payload } from '@domain/entities';

import type { Reader, Transaction } from './database';
import { JSON_LIST } from './rows';
import { applyNewEffects, rebuildRows } from './serverRows';

/**
 * `queued`: not sent, or sent with an unknown outcome. `acknowledged`: applied by the server, and
 * kept for its effects until the next complete pull. `retained`: kept after that, without
 * effects, in case the server is restored from a backup. `rejected`: listed in Sync issues.
 */
type OutboxState = 'queued' | 'acknowledged' | 'retained' | 'rejected';

export interface OutboxError {
  code: string;
  details?: Record<string, unknown>;
}

export type EntityPayload = {
  [Entity in OutboxEntity]: { entity: Entity; payload: Payload<Entity> };
}[OutboxEntity];

export type OutboxItem = EntityPayload & {
  clientId: string;
  /** The number of sends that ended without an outcome. */
  attempts: number;
  lastError: OutboxError | null;
  createdAt: string;
  /** The `syncVersion` that first accepted the item, which orders it in a replay. */
  replayVersion: number | null;
  /** True if the item changes the existing row `payload.id`. */
  isUpdate: boolean;
  /** Saved because the row that has this name may leave the phone. */
  subjectName: string | null;
};

export interface NewOutboxItem {
  clientId: string;
  entity: OutboxEntity;
  payload: unknown;
  effects: readonly Effect[];
  createdAt: string;
  subjectName?: string | null;
}

export interface OutboxCounts {
  unsyncedCount: number;
  rejectedCount: number;
}

const NO_LIMIT = -1;

function isRowUpdate({ payload, effects }: NewOutboxItem): boolean {
  const { id } = payload as { id?: string };
  const rowEffects = effects.filter((effect) => effect.id === id);
  return rowEffects.length > 0 && rowEffects.every((effect) => effect.kind !== 'put');
}

/** The server stored no outcome, so the item is sent again under the same `clientId`. */
export function isRetryable({ lastError }: OutboxItem): boolean {
  return lastError?.details?.isRetryable === true;
}

export function isSentForReview({ lastError }: OutboxItem): boolean {
  return lastError?.details?.isSentForReview === true;
}

export async function insertOutboxItems(
  transaction: Transaction,
  items: readonly NewOutboxItem[],
): Promise<void> {
  if (items.length === 0) return;
  const effectRows = items.flatMap(({ clientId, effects }) =>
    effects.map((effect) => ({ clientId, effect })),
  );
  await transaction.run(
    `INSERT INTO outbox (clientId, entity, payload, createdAt, isUpdate, subjectName)
     SELECT value ->> 'clientId', value ->> 'entity', value -> 'payload', value ->> 'createdAt',
       value ->> 'isUpdate', value ->> 'subjectName'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(items.map((item) => ({ ...item, effects: [], isUpdate: isRowUpdate(item) })))],
  );
  await transaction.run(
    `INSERT INTO outboxEffects (clientId, tableName, id, effect)
     SELECT value ->> 'clientId', value ->> '$.effect.table', value ->> '$.effect.id', value -> 'effect'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(effectRows)],
  );
  await applyNewEffects(
    transaction,
    items.flatMap((item) => item.effects),
  );
  transaction.changedTables.add('outbox');
}

/** Returns the items in the order in which they were queued. */
export async function listOutboxItems(
  reader: Reader,
  state: OutboxState,
  limit = NO_LIMIT,
  offset = 0,
): Promise<OutboxItem[]> {
  const rows = await reader.getAll<{ item: string }>(
    `SELECT json_object(
       'clientId', clientId, 'entity', entity, 'payload', json(payload), 'attempts', attempts,
       'lastError', json(lastError), 'createdAt', createdAt, 'replayVersion', replayVersion,
       'isUpdate', json(iif(isUpdate, 'true', 'false')), 'subjectName', subjectName
     ) AS item FROM outbox WHERE state = ? ORDER BY sequence LIMIT ? OFFSET ?`,
    [state, limit, offset],
  );
  return rows.map(({ item }) => JSON.parse(item) as OutboxItem);
}

export async function countOutboxItems(reader: Reader): Promise<OutboxCounts> {
  const rows = await reader.getAll<{ state: OutboxState; itemCount: number }>(
    `SELECT state, count(*) AS itemCount FROM outbox
     WHERE state IN ('queued', 'rejected') GROUP BY state`,
  );
  const getCount = (state: OutboxState): number =>
    rows.find((row) => row.state === state)?.itemCount ?? 0;
  return { unsyncedCount: getCount('queued'), rejectedCount: getCount('rejected') };
}

export async function listEffects(reader: Reader, clientIds: readonly string[]): Promise<Effect[]> {
  const rows = await reader.getAll<{ effect: string }>(
    `SELECT effect FROM outboxEffects WHERE clientId IN ${JSON_LIST} ORDER BY sequence`,
    [JSON.stringify(clientIds)],
  );
  return rows.map(({ effect }) => JSON.parse(effect) as Effect);
}

async function rebuildAffectedRows(
  transaction: Transaction,
  effects: readonly Effect[],
): Promise<void> {
  for (const [table, tableEffects] of groupBy(effects, (effect) => effect.table)) {
    await rebuildRows(
      transaction,
      table,
      tableEffects.map((effect) => effect.id),
    );
  }
}

export async function recordFailedAttempt(
  transaction: Transaction,
  clientIds: readonly string[],
): Promise<void> {
  await transaction.run(
    `UPDATE outbox SET attempts = attempts + 1 WHERE clientId IN ${JSON_LIST}`,
    [JSON.stringify(clientIds)],
  );
}

export async function acknowledgeOutboxItems(
  transaction: Transaction,
  clientIds: readonly string[],
): Promise<void> {
  await transaction.run(`UPDATE outbox SET state = 'acknowledged' WHERE clientId IN ${JSON_LIST}`, [
    JSON.stringify(clientIds),
  ]);
  transaction.changedTables.add('outbox');
}

/** The item's effects stop applying, and stay stored for a retry. */
export async function rejectOutboxItem(
  transaction: Transaction,
  clientId: string,
  { code, details }: OutboxError,
): Promise<void> {
  await transaction.run("UPDATE outbox SET state = 'rejected', lastError = ? WHERE clientId = ?", [
    JSON.stringify({ code, details }),
    clientId,
  ]);
  await rebuildAffectedRows(transaction, await listEffects(transaction, [clientId]));
  transaction.changedTables.add('outbox');
}

export async function deleteEffects(
  transaction: Transaction,
  clientIds: readonly string[],
): Promise<void> {
  const effects = await listEffects(transaction, clientIds);
  await transaction.run(`DELETE FROM outboxEffects WHERE clientId IN ${JSON_LIST}`, [
    JSON.stringify(clientIds),
  ]);
  await rebuildAffectedRows(transaction, effects);
}

/** Deletes the items and reverts their remaining effects. */
export async function deleteOutboxItems(
  transaction: Transaction,
  clientIds: readonly string[],
): Promise<void> {
  if (clientIds.length === 0) return;
  await transaction.run(`DELETE FROM outbox WHERE clientId IN ${JSON_LIST}`, [
    JSON.stringify(clientIds),
  ]);
  await deleteEffects(transaction, clientIds);
  transaction.changedTables.add('outbox');
}

export function saveItemTimes(
  transaction: Transaction,
  { clientId, payload, createdAt }: Pick<NewOutboxItem, 'clientId' | 'payload' | 'createdAt'>,
): Promise<void> {
  return transaction.run('UPDATE outbox SET payload = ?, createdAt = ? WHERE clientId = ?', [
    JSON.stringify(payload),
    createdAt,
    clientId,
  ]);
}
