import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { isAnyOf, upsertRows } from '../../db/bulk.ts';
import { joinAliasedColumns, selectRowColumns } from '../../db/businessRows.ts';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { getVersionedTable } from '../../db/rowSource.ts';
import { deletedRows, products, tombstones } from '../../db/schema/index.ts';
import type { StoredRow } from '../../domain/changes.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedTable } from '../../domain/syncProtocol.ts';

export type DeletedRow = typeof deletedRows.$inferSelect;

/** A product's copy also has its `deactivatedDate`, which phones do not receive. */
export async function readSyncedRows(
  { transaction, businessId }: ReadContext,
  tableName: SyncedTable,
  ids: readonly string[],
): Promise<StoredRow[]> {
  const table = getVersionedTable(tableName);
  const rows = await transaction
    .select({
      ...selectRowColumns<z.ZodObject>(table, SYNCED_ROW_SCHEMAS[tableName]),
      ...(tableName === 'products' && { deactivatedDate: products.deactivatedDate }),
    })
    .from(table)
    .where(and(eq(table.businessId, businessId), isAnyOf(table.id, ids)));
  return rows as StoredRow[];
}

export function insertDeletedRows(
  { transaction, businessId }: WriteContext,
  rows: readonly Omit<DeletedRow, 'businessId'>[],
): Promise<void> {
  return upsertRows(
    transaction,
    deletedRows,
    ['id', 'tableName', 'businessId', 'rootId', 'row', 'deletedDate'],
    rows.map((row) => ({ ...row, businessId })),
    ['businessId', 'id', 'tableName'],
  );
}

/** Every batch of edits runs this. */
const TAKE_ROWS_STATEMENT: CachedStatement = {
  key: 'take deleted rows',
  build(bind) {
    const isInBusiness = eq(deletedRows.businessId, bind('businessId', 'uuid'));
    return sql`
      delete from deleted_rows
      where ${isInBusiness} and root_id = any(array(
        select root_id from deleted_rows where ${isInBusiness} and id = any(${bind('ids', 'uuid[]')})))
      returning ${joinAliasedColumns(getTableColumns(deletedRows))}`;
  },
};

/** Removes and returns the copies of the rows `ids`, and of the rows that were deleted with them. */
export function takeDeletedRows(
  { transaction, businessId }: WriteContext,
  ids: readonly string[],
): Promise<DeletedRow[]> {
  return executeStatement(transaction, TAKE_ROWS_STATEMENT, { businessId, ids });
}

export async function deleteTombstones(
  { transaction, businessId }: WriteContext,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .delete(tombstones)
    .where(and(eq(tombstones.businessId, businessId), isAnyOf(tombstones.id, ids)));
}
