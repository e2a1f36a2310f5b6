import { and, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { hasPermission } from '../domain/permissions.ts';
import { HttpError } from '../http/httpError.ts';
import { insertRows, isAnyOf, updateRows } from './bulk.ts';
import type { MemberRecord, ReadContext, WriteContext } from './contexts.ts';

type IdentifiedTable = PgTable & { id: PgColumn; businessId: PgColumn };
export type VersionedTable = IdentifiedTable & { syncVersion: PgColumn };

/** A selection whose result has the type `Row`. */
export type RowColumns<Row> = { [Key in keyof Row]: SQL<Row[Key]> };

/** Selects the columns that `rowSchema` names and no others. Timestamps become ISO 8601 strings. */
export function selectRowColumns<Schema extends z.ZodObject>(
  table: PgTable & Record<keyof Schema['shape'], PgColumn>,
  rowSchema: Schema,
): RowColumns<z.output<Schema>> {
  const toIsoString = (timestamp: string): string => new Date(timestamp).toISOString();
  const entries = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([key]) => key in rowSchema.shape)
    .map(([key, column]) => [
      key,
      column.columnType === 'PgTimestamp' ? sql`${column}`.mapWith(toIsoString) : column,
    ]);
  return Object.fromEntries(entries);
}

/** Selects NULL in place of `column` for a member without `view_billing`. */
export function hideAmount(member: MemberRecord, column: PgColumn): SQL<number | null> {
  return hasPermission(member, 'view_billing') ? sql`${column}` : sql`null`;
}

/** Returns the loaded row with `id`, or throws 404 NOT_FOUND. */
export type RowLookup<Row> = (id: string) => Row;

export function createRowLookup<Row extends Record<string, unknown>>(
  table: PgTable,
  rows: readonly Row[],
): RowLookup<Row> {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const row = rowsById.get(id);
    if (row) return row;
    throw new HttpError(404, 'NOT_FOUND', `id ${id} does not exist in ${getTableName(table)}`);
  };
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
  return createRowLookup(table, await findRows(context, table, ids));
}

export async function requireRow<Table extends IdentifiedTable>(
  context: ReadContext,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const getRow = await loadRowLookup(context, table, [id]);
  return getRow(id);
}

export async function insertSyncedRows<Table extends VersionedTable>(
  { transaction, businessId, syncVersion }: WriteContext,
  table: Table,
  rows: readonly Omit<Table['$inferInsert'], 'businessId' | 'syncVersion'>[],
): Promise<void> {
  const stampedRows = rows.map((row) => ({ ...row, businessId, syncVersion }));
  await insertRows<PgTable>(transaction, table, stampedRows);
}

/** Every row must have the same keys. */
export async function updateSyncedRows<Table extends VersionedTable>(
  context: WriteContext,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
): Promise<void> {
  const stampedRows = rows.map((row) => ({ ...row, syncVersion: context.syncVersion }));
  await updateRows(context, table, stampedRows);
}
