import { and, eq, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { HttpError } from '../domain/httpError.ts';
import { hasPermission } from '../domain/permissions.ts';
import { createRowLookup, type RowLookup } from '../domain/writes.ts';
import { getColumn, isAnyOf } from './bulk.ts';
import type { ReadContext, Viewer } from './contexts.ts';

export type IdentifiedTable = PgTable & { id: PgColumn; businessId: PgColumn };
export type VersionedTable = IdentifiedTable & { syncVersion: PgColumn };

/** A selection whose result has the type `Row`. */
export type RowColumns<Row> = { [Key in keyof Row]: SQL<Row[Key]> };

/** The fields of synced rows that are calculated as they are read, and have no column. */
export const DERIVED_FIELDS = [
  'unbilledPaise',
  'unbilledMonths',
  'pageUrl',
  'pageOpenedDate',
  'corrections',
  'dailyBalances',
];

/** Formats the timestamp as `Date.toISOString` does. */
export function selectIsoTimestamp(timestamp: SQLWrapper): SQL<string | null> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function joinAliasedColumns(columns: Record<string, SQLWrapper>): SQL {
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  return sql.join(fields, sql`, `);
}

/** Selects the matching rows as one JSON array, so that a statement can read several tables. */
export function selectJsonRows(
  columns: Record<string, SQLWrapper>,
  table: PgTable,
  condition: SQL | undefined,
): SQL {
  return sql`to_json(array(
    select selected from (select ${joinAliasedColumns(columns)} from ${table} where ${condition}) as selected))`;
}

/**
 * `selectJsonRows` for the business's rows with the distinct `ids`. OFFSET keeps one lookup for
 * each id. With `= any(ids)`, a prepared plan expects 10 and scans hundreds of rows instead.
 */
export function selectJsonRowsById(
  columns: Record<string, SQLWrapper>,
  table: IdentifiedTable,
  businessId: SQL,
  ids: SQL,
): SQL {
  const condition = sql`${table.businessId} = ${businessId} and ${table.id} = listed_id`;
  return sql`to_json(array(
    select selected from unnest(${ids}) as listed_id,
      lateral (select ${joinAliasedColumns(columns)} from ${table} where ${condition} offset 0) as selected))`;
}

/**
 * Selects the columns that `rowSchema` names and no others. Timestamps become ISO 8601 strings.
 * `DERIVED_FIELDS` are null, unless the caller selects an expression for them.
 */
export function selectRowColumns<Schema extends z.ZodObject>(
  table: PgTable,
  rowSchema: Schema,
): RowColumns<z.output<Schema>> {
  const entries = Object.keys(rowSchema.shape).map((key) => {
    if (DERIVED_FIELDS.includes(key)) return [key, sql`null`];
    const column = getColumn(table, key);
    return [key, column.columnType === 'PgTimestamp' ? selectIsoTimestamp(column) : column];
  });
  return Object.fromEntries(entries);
}

/** Selects NULL in place of `column` for a member without `view_billing`. */
export function hideAmount(member: Viewer, column: PgColumn): SQL<number | null> {
  return hasPermission(member, 'view_billing') ? sql`${column}` : sql`null`;
}

/** An id of another business matches nothing. */
export async function findRows<Table extends IdentifiedTable>(
  { transaction, businessId }: ReadContext,
  table: Table,
  ids: readonly string[],
): Promise<Table['$inferSelect'][]> {
  if (ids.length === 0) return [];
  return transaction
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.businessId, businessId), isAnyOf(table.id, [...new Set(ids)])));
}

export async function findRow<Table extends IdentifiedTable>(
  context: ReadContext,
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | undefined> {
  const [row] = await findRows(context, table, [id]);
  return row;
}

export async function loadRowLookup<Table extends IdentifiedTable>(
  context: ReadContext,
  table: Table,
  ids: readonly string[],
): Promise<RowLookup<Table['$inferSelect']>> {
  return createRowLookup(getTableName(table), await findRows(context, table, ids));
}

export async function requireRow<Table extends IdentifiedTable>(
  context: ReadContext,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const getRow = await loadRowLookup(context, table, [id]);
  return getRow(id);
}

/** For a statement that always returns exactly one row, such as an aggregate or a plain INSERT. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}

/**
 * The client supplies the id of a money row. Returns true if `stored`, the row with that id, has
 * the `requested` values. Other values mean a different write, which must not be dropped silently.
 */
export function isRepeatedWrite<Row extends { id: string }>(
  stored: Row | undefined,
  requested: Partial<Row>,
): boolean {
  if (!stored) return false;
  const keys = Object.keys(requested) as (keyof Row)[];
  if (keys.every((key) => stored[key] === requested[key])) return true;
  throw new HttpError(409, 'ID_CONFLICT', `id ${stored.id} is already used with other values`);
}
