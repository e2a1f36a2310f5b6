import { groupBy } from '@domain/collections';
import { DATED_TABLES, SYNCED_TABLES, type SyncedTable } from '@domain/syncProtocol';

import type { Reader, Transaction } from './database';
import { JSON_LIST } from './rows';
import { storeServerRows } from './serverRows';

interface SyncState {
  cursor: string | null;
  /** The end of the last complete pull. Null until the first one. */
  lastSyncedAt: string | null;
  /** The `syncVersion` of the last complete pull. */
  pulledVersion: number | null;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  /** The last restore of the server for which the outbox was replayed. */
  restoreVersion: number;
}

export async function readSyncState(reader: Reader): Promise<SyncState> {
  const [state] = await reader.getAll<SyncState>('SELECT * FROM syncState');
  return (
    state ?? {
      cursor: null,
      lastSyncedAt: null,
      pulledVersion: null,
      clockOffsetMs: 0,
      restoreVersion: 0,
    }
  );
}

export function saveCursor(transaction: Transaction, cursor: string): Promise<void> {
  transaction.changedTables.add('syncState');
  return transaction.run('UPDATE syncState SET cursor = ?', [cursor]);
}

export function saveCompletedPull(
  transaction: Transaction,
  lastSyncedAt: string,
  pulledVersion: number,
): Promise<void> {
  return transaction.run('UPDATE syncState SET lastSyncedAt = ?, pulledVersion = ?', [
    lastSyncedAt,
    pulledVersion,
  ]);
}

export function saveClockOffset(transaction: Transaction, offsetMs: number): Promise<void> {
  return transaction.run('UPDATE syncState SET clockOffsetMs = ?', [offsetMs]);
}

export function storeTombstones(
  transaction: Transaction,
  table: SyncedTable,
  rows: readonly { id: string }[],
): Promise<void> {
  return storeServerRows(
    transaction,
    table,
    rows.map(({ id }) => ({ id, row: null })),
  );
}

// A full sync is a mark and sweep, so the old rows stay usable if the connection drops halfway.

export async function markAllRowsStale(transaction: Transaction): Promise<void> {
  for (const table of SYNCED_TABLES) {
    await transaction.run(`INSERT OR IGNORE INTO staleRows SELECT ?, id FROM ${table}`, [table]);
  }
  // A row with an unsent deletion exists only as its server copy.
  await transaction.run('INSERT OR IGNORE INTO staleRows SELECT tableName, id FROM serverRows');
}

export function markRowsCurrent(
  transaction: Transaction,
  table: SyncedTable,
  ids: readonly string[],
): Promise<void> {
  return transaction.run(`DELETE FROM staleRows WHERE tableName = ? AND id IN ${JSON_LIST}`, [
    table,
    JSON.stringify(ids),
  ]);
}

export async function deleteStaleRows(transaction: Transaction): Promise<void> {
  const staleRows = await transaction.getAll<{ tableName: SyncedTable; id: string }>(
    'SELECT tableName, id FROM staleRows',
  );
  for (const [table, rows] of groupBy(staleRows, (row) => row.tableName))
    await storeTombstones(transaction, table, rows);
  await transaction.run('DELETE FROM staleRows');
}

/** The server stops sending changes to older rows, so keeping them would show outdated values. */
export async function deleteRowsBefore(transaction: Transaction, date: string): Promise<void> {
  for (const table of DATED_TABLES) {
    const rows = await transaction.getAll<{ id: string }>(
      `SELECT id FROM ${table} WHERE date < ?`,
      [date],
    );
    await storeTombstones(transaction, table, rows);
  }
}
