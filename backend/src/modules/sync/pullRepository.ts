import { and, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { getEarliestRetainedDate } from '../../domain/syncProtocol.ts';
import type { ChangeKey, SyncPosition } from './cursor.ts';
import type { SyncSource } from './sources.ts';

function isSyncedToMember(
  { businessId, today }: ReadContext,
  { table, isVisible }: SyncSource,
): SQL | undefined {
  return and(
    eq(table.businessId, businessId),
    isNotNull(table.syncVersion),
    table.date && gte(table.date, getEarliestRetainedDate(today)),
    isVisible,
  );
}

/**
 * Returns, for each source, the version at which a full sync starts. That skips every existing
 * tombstone, and keeps the page query from scanning dated rows that the phone does not retain.
 */
export async function findMinVersions(
  context: ReadContext,
  sources: readonly SyncSource[],
  syncVersion: number,
): Promise<number[]> {
  const nextVersion = sql`${syncVersion + 1}::bigint`;
  const minVersions = sources.map((source) => {
    if (source.name === 'tombstones') return nextVersion;
    if (!source.table.date) return sql`0`;
    // Without MATERIALIZED, PostgreSQL answers min() by scanning the sync index from its start.
    return sql`(
      with retained as materialized (
        select sync_version from ${source.table} where ${isSyncedToMember(context, source)})
      select coalesce(min(sync_version), ${nextVersion}) from retained)`;
  });
  const { rows } = await context.transaction.execute<{ version: number }>(
    sql`select unnest(array[${sql.join(minVersions, sql`, `)}]) as version`,
  );
  return rows.map((row) => row.version);
}

function isAtOrAfter(position: SyncPosition, sourceIndex: number): SQL {
  const { nextKey } = position;
  const minVersion = position.minVersions[sourceIndex] ?? 0;
  if (minVersion > nextKey.version) return sql`sync_version >= ${minVersion}`;
  if (sourceIndex < nextKey.sourceIndex) return sql`sync_version > ${nextKey.version}`;
  if (sourceIndex > nextKey.sourceIndex) return sql`sync_version >= ${nextKey.version}`;
  return sql`(sync_version, id) >= (${nextKey.version}, ${nextKey.id})`;
}

export async function listChangeKeys(
  context: ReadContext,
  sources: readonly SyncSource[],
  position: SyncPosition,
  limit: number,
): Promise<ChangeKey[]> {
  const branches = sources.map(
    (source, sourceIndex) => sql`(
      select sync_version as version, ${sourceIndex}::int as "sourceIndex", id from ${source.table}
      where ${isSyncedToMember(context, source)} and ${isAtOrAfter(position, sourceIndex)}
      order by sync_version, id limit ${limit})`,
  );
  const { rows } = await context.transaction.execute<ChangeKey>(
    sql`${sql.join(branches, sql` union all `)} order by version, "sourceIndex", id limit ${limit}`,
  );
  return rows;
}

export async function loadSourceRows(
  { transaction, businessId }: ReadContext,
  { table, columns, completeRow }: SyncSource,
  ids: readonly string[],
): Promise<unknown[]> {
  if (ids.length === 0) return [];
  // Adjacent rows of one customer repeat the same UUIDs, which gzip then stores once.
  const sortColumn = table.customerId ?? table.id;
  const rows = await transaction
    .select(columns)
    .from(table)
    .where(and(eq(table.businessId, businessId), isAnyOf(table.id, ids)))
    .orderBy(sortColumn);
  return completeRow ? rows.map(completeRow) : rows;
}
