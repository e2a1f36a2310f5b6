import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';
import type { RowSource } from '@domain/writes';

import { AppError } from '../api/appError';
import type { SqlValue } from '../lib/device';
import type { Reader, Transaction } from './database';
import { buildJsonObject, listColumnNames } from './tables';

/** The right side of `IN` for a list of any length. Its parameter is `JSON.stringify(list)`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Returns a subquery whose value is a JSON array of rows. One JSON string reaches JavaScript two to
 * three times faster than the rows value by value.
 */
function buildJsonArray(table: SyncedTable, columnNames: readonly string[], clause = ''): string {
  // SQLite keeps a subquery's ORDER BY under an order-sensitive aggregate.
  return `(SELECT json_group_array(${buildJsonObject(table, columnNames)})
    FROM (SELECT ${table}.* FROM ${table} ${clause}))`;
}

async function selectJson<Row>(
  reader: Reader,
  table: SyncedTable,
  columnNames: readonly string[],
  clause?: string,
  params?: SqlValue[],
): Promise<Row[]> {
  const sql = `SELECT ${buildJsonArray(table, columnNames, clause)} AS json`;
  const [result] = await reader.getAll<{ json: string }>(sql, params);
  return JSON.parse(result?.json ?? '[]') as Row[];
}

/** `clause` follows `FROM table`, and may join other tables. Values belong in `params`. */
export function selectRows<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  clause?: string,
  params?: SqlValue[],
): Promise<SyncedRow<Table>[]> {
  return selectJson(reader, table, listColumnNames(table), clause, params);
}

/** Like `selectRows`, for a large result of which only `columnNames` are needed. */
export function selectColumns<
  Table extends SyncedTable,
  Name extends keyof SyncedRow<Table> & string,
>(
  reader: Reader,
  table: Table,
  columnNames: readonly Name[],
  clause?: string,
  params?: SqlValue[],
): Promise<Pick<SyncedRow<Table>, Name>[]> {
  return selectJson(reader, table, columnNames, clause, params);
}

/** A `selectRows` clause, then the values of its parameters, which must not be numbered. */
export type Selection = [clause?: string, ...params: SqlValue[]];

export function matchIds(ids: readonly string[]): Selection {
  return [`WHERE id IN ${JSON_LIST}`, JSON.stringify(ids)];
}

/** Like one `selectRows` for each table, in one statement: each statement costs three native calls. */
export async function selectTables<Table extends SyncedTable>(
  reader: Reader,
  selections: Record<Table, Selection>,
): Promise<{ [Name in Table]: SyncedRow<Name>[] }> {
  const entries = Object.entries(selections) as [Table, Selection][];
  const columns = entries.map(
    ([table, [clause]]) => `${buildJsonArray(table, listColumnNames(table), clause)} AS ${table}`,
  );
  const [result] = await reader.getAll<Record<Table, string>>(
    `SELECT ${columns.join()}`,
    entries.flatMap(([, [, ...params]]) => params),
  );
  const rowEntries = entries.map(([table]) => [table, JSON.parse(result?.[table] ?? '[]')]);
  return Object.fromEntries(rowEntries) as { [Name in Table]: SyncedRow<Name>[] };
}

export function selectRowsByIds<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  ids: readonly string[],
): Promise<SyncedRow<Table>[]> {
  return selectRows(reader, table, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

export async function findRow<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<SyncedRow<Table> | null> {
  const [row] = await selectRows(reader, table, 'WHERE id = ?', [id]);
  return row ?? null;
}

export async function getRow<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<SyncedRow<Table>> {
  const row = await findRow(reader, table, id);
  if (!row) throw new AppError('NOT_FOUND', `${table} has no row with id ${id}`);
  return row;
}

/** Stores any number of rows with one statement: SQLite unpacks them from one JSON parameter. */
export async function upsertRows(
  transaction: Transaction,
  table: SyncedTable,
  rows: readonly { id: string; customerId?: string | null }[],
): Promise<void> {
  if (rows.length === 0) return;
  const names = listColumnNames(table);
  const values = names.map((name) => `value ->> '${name}'`);
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await transaction.run(
    `INSERT INTO ${table} (${names.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    [JSON.stringify(rows)],
  );
  transaction.changedTables.add(table);
  transaction.changeLog.recordChanges(
    rows.flatMap(({ id, customerId }) => (customerId ? [id, customerId] : id)),
  );
}

export async function deleteRows(
  transaction: Transaction,
  table: SyncedTable,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.run(`DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  transaction.changedTables.add(table);
  transaction.changeLog.recordChanges(ids);
}

export function createRowSource(reader: Reader): RowSource {
  return {
    listRows(table, filter) {
      const conditions = Object.keys(filter).map((name) => `${name} IS ?1 ->> '${name}'`);
      if (conditions.length === 0) return selectRows(reader, table);
      return selectRows(reader, table, `WHERE ${conditions.join(' AND ')}`, [
        JSON.stringify(filter),
      ]);
    },
    findRow: (table, id) => findRow(reader, table, id),
    async getLastSequence(routeId) {
      const [row] = await reader.getAll<{ sequence: number | null }>(
        'SELECT max(sequence) AS sequence FROM customers WHERE routeId IS ?',
        [routeId],
      );
      return row?.sequence ?? 0;
    },
    // The phone keeps no tombstones, and no screen offers a deleted row.
    wasDeleted: () => Promise.resolve(false),
  };
}
