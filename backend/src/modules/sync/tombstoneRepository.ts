import { and, eq } from 'drizzle-orm';
import { isAnyOf, upsertRows } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { holidays, pauses, priceVersions, routes, tombstones } from '../../db/schema/index.ts';

const DELETABLE_TABLES = { holidays, pauses, priceVersions, routes };
type DeletableTable = keyof typeof DELETABLE_TABLES;

/** Deletes the rows and leaves a tombstone for each, which tells phones to delete their copy. */
export async function deleteSyncedRows(
  { transaction, businessId, syncVersion }: WriteContext,
  tableName: DeletableTable,
  ids: readonly string[],
): Promise<void> {
  const table = DELETABLE_TABLES[tableName];
  const deletedRows = await transaction
    .delete(table)
    .where(and(eq(table.businessId, businessId), isAnyOf(table.id, ids)))
    .returning({ id: table.id });
  const rows = deletedRows.map(({ id }) => ({ id, tableName, businessId, syncVersion }));
  await upsertRows(transaction, tombstones, rows, ['businessId', 'tableName', 'id']);
}

export async function hasTombstone(
  { transaction, businessId }: ReadContext,
  tableName: DeletableTable,
  id: string,
): Promise<boolean> {
  const count = await transaction.$count(
    tombstones,
    and(
      eq(tombstones.businessId, businessId),
      eq(tombstones.tableName, tableName),
      eq(tombstones.id, id),
    ),
  );
  return count > 0;
}
