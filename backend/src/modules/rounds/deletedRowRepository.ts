import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { isAnyOf, upsertRows } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { getVersionedTable } from '../../db/rowSource.ts';
import { deletedRows, tombstones } from '../../db/schema/index.ts';
import type { StoredRow } from '../../domain/changes.ts';
import { SYNCED_ROW_SCHEMAS, type SyncedTable } from '../../domain/syncProtocol.ts';

export type DeletedRow = typeof deletedRows.$inferSelect;

export async function readSyncedRows(
  { transaction, businessId }: ReadContext,
  tableName: SyncedTable,
  ids: readonly string[],
): Promise<StoredRow[]> {
  const table = getVersionedTable(tableName);
  const rows = await transaction
    .select(selectRowColumns<z.ZodObject>(table, SYNCED_ROW_SCHEMAS[tableName]))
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

/** Removes and returns the copies of the rows `ids`, and of the rows that were deleted with them. */
export function takeDeletedRows(
  { transaction, businessId }: WriteContext,
  ids: readonly string[],
): Promise<DeletedRow[]> {
  const isInBusiness = eq(deletedRows.businessId, businessId);
  const rootIds = transaction
    .select({ rootId: deletedRows.rootId })
    .from(deletedRows)
    .where(and(isInBusiness, isAnyOf(deletedRows.id, ids)));
  return transaction
    .delete(deletedRows)
    .where(and(isInBusiness, inArray(deletedRows.rootId, rootIds)))
    .returning();
}

export async function deleteTombstones(
  { transaction, businessId }: WriteContext,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .delete(tombstones)
    .where(and(eq(tombstones.businessId, businessId), isAnyOf(tombstones.id, ids)));
}
