import { applyEffect, type Effect, type StoredRow } from '@domain/changes';
import { groupBy, indexById } from '@domain/collections';
import type { SyncedTable } from '@domain/syncProtocol';

import type { Transaction } from './database';
import { deleteRows, JSON_LIST, matchIds, selectTables, upsertRows } from './rows';

// Invariant: a row has an entry in `serverRows` exactly while it has effects of items that are not
// rejected, and its synced table then holds that entry with those effects applied.

/** A null `row` is a tombstone. */
export interface RowState {
  id: string;
  row: StoredRow | null;
}

interface TableStates {
  table: SyncedTable;
  states: readonly RowState[];
}

async function writeVisibleRows(
  transaction: Transaction,
  table: SyncedTable,
  states: readonly RowState[],
): Promise<void> {
  await upsertRows(
    transaction,
    table,
    states.flatMap(({ row }) => row ?? []),
  );
  await deleteRows(
    transaction,
    table,
    states.flatMap(({ id, row }) => (row ? [] : id)),
  );
}

async function writeServerRows(
  transaction: Transaction,
  tables: readonly TableStates[],
  conflictResolution: 'IGNORE' | 'REPLACE',
): Promise<void> {
  const entries = tables.flatMap(({ table, states }) =>
    states.map((state) => ({ table, ...state })),
  );
  await transaction.run(
    `INSERT OR ${conflictResolution} INTO serverRows (tableName, id, content)
     SELECT value ->> 'table', value ->> 'id', value ->> 'row' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

function applyEffects(states: readonly RowState[], effects: readonly Effect[]): RowState[] {
  const effectsById = groupBy(effects, (effect) => effect.id);
  return states.map(({ id, row }) => ({
    id,
    row: (effectsById.get(id) ?? []).reduce(applyEffect, row),
  }));
}

/** Applies the effects of new outbox items, after saving the server's copy of each affected row. */
export async function applyNewEffects(
  transaction: Transaction,
  effects: readonly Effect[],
): Promise<void> {
  if (effects.length === 0) return;
  const groups = [...groupBy(effects, (effect) => effect.table)].map(([table, tableEffects]) => ({
    table,
    tableEffects,
    ids: [...new Set(tableEffects.map((effect) => effect.id))],
  }));
  const selections = groups.map(({ table, ids }) => [table, matchIds(ids)]);
  const rowsByTable = await selectTables<SyncedTable>(transaction, Object.fromEntries(selections));
  const tables = groups.map((group) => {
    const rowsById = indexById<StoredRow>(rowsByTable[group.table]);
    return { ...group, states: group.ids.map((id) => ({ id, row: rowsById.get(id) ?? null })) };
  });
  await writeServerRows(transaction, tables, 'IGNORE');
  for (const { table, states, tableEffects } of tables)
    await writeVisibleRows(transaction, table, applyEffects(states, tableEffects));
}

/** Recomputes rows after their server copy changed or some of their effects were dropped. */
export async function rebuildRows(
  transaction: Transaction,
  table: SyncedTable,
  ids: readonly string[],
): Promise<void> {
  const condition = `tableName = ? AND id IN ${JSON_LIST}`;
  const params = [table, JSON.stringify(ids)];
  const serverRows = await transaction.getAll<{ id: string; content: string | null }>(
    `SELECT id, content FROM serverRows WHERE ${condition}`,
    params,
  );
  const effectRows = await transaction.getAll<{ effect: string }>(
    `SELECT effect FROM outboxEffects JOIN outbox USING (clientId)
     WHERE ${condition} AND state <> 'rejected' ORDER BY outboxEffects.sequence`,
    params,
  );
  const effects = effectRows.map(({ effect }) => JSON.parse(effect) as Effect);
  const states = serverRows.map(({ id, content }) => ({
    id,
    row: content === null ? null : (JSON.parse(content) as StoredRow),
  }));
  await writeVisibleRows(transaction, table, applyEffects(states, effects));

  const idsWithEffects = new Set(effects.map((effect) => effect.id));
  await transaction.run(`DELETE FROM serverRows WHERE ${condition}`, [
    table,
    JSON.stringify(ids.filter((id) => !idsWithEffects.has(id))),
  ]);
}

/**
 * Stores rows and tombstones from a pull. Pushes and pulls never overlap, so each of these rows
 * already contains every acknowledged item and no queued one.
 */
export async function storeServerRows(
  transaction: Transaction,
  table: SyncedTable,
  states: readonly RowState[],
): Promise<void> {
  if (states.length === 0) return;
  const entries = await transaction.getAll<{ id: string }>(
    'SELECT id FROM serverRows WHERE tableName = ?',
    [table],
  );
  const idsWithEffects = new Set(entries.map(({ id }) => id));
  await writeVisibleRows(
    transaction,
    table,
    states.filter(({ id }) => !idsWithEffects.has(id)),
  );

  const statesWithEffects = states.filter(({ id }) => idsWithEffects.has(id));
  if (statesWithEffects.length === 0) return;
  const ids = statesWithEffects.map(({ id }) => id);
  await writeServerRows(transaction, [{ table, states: statesWithEffects }], 'REPLACE');
  await transaction.run(
    `DELETE FROM outboxEffects WHERE tableName = ? AND id IN ${JSON_LIST}
     AND clientId IN (SELECT clientId FROM outbox WHERE state = 'acknowledged')`,
    [table, JSON.stringify(ids)],
  );
  await rebuildRows(transaction, table, ids);
}
