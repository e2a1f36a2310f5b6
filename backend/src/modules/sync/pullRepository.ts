import { and, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import { selectJsonRows, selectRowColumns } from '../../db/businessRows.ts';
import type { MemberRecord, Viewer } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { businesses } from '../../db/schema/index.ts';
import {
  executeStatement,
  selectWithSharedParameters,
  type BindParameter,
  type CachedStatement,
} from '../../db/cachedStatements.ts';
import { HttpError } from '../../domain/httpError.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { getEarliestRetainedDate, SYNCED_ROW_SCHEMAS } from '../../domain/syncProtocol.ts';
import type { ChangeKey, SyncPosition } from './cursor.ts';
import {
  listSyncSources,
  NO_ROWS,
  READ_PERMISSIONS,
  type SourceName,
  type SyncSource,
} from './sources.ts';

export interface PullContext {
  database: Queryable;
  member: MemberRecord;
  today: string;
}

export interface ChangedRow extends ChangeKey {
  sourceName: SourceName;
  rows: { id: string; customerId?: string | null }[];
}

/** One statement reads all of this, so it is one snapshot. */
export interface ChangeSnapshot {
  /** Has the synced columns and `syncVersion`. */
  businesses: [typeof businesses.$inferSelect];
  member: Pick<MemberRecord, 'scopeVersion' | 'status'>;
  changes: ChangedRow[];
}

function isVersioned({ table }: SyncSource, businessId: string | SQL): SQL | undefined {
  return and(eq(table.businessId, businessId), isNotNull(table.syncVersion));
}

function isKeptOnPhone({ table, isVisible }: SyncSource, earliestDate: string | SQL): SQL {
  return and(table.date && gte(table.date, earliestDate), isVisible) ?? sql`true`;
}

/**
 * Returns, for each source, the version at which a full sync starts. That skips the tombstones up
 * to `syncVersion`, and keeps the page query from scanning dated rows that the phone does not retain.
 */
export async function findMinVersions(
  { database, member, today }: PullContext,
  syncVersion: number,
): Promise<number[]> {
  const nextVersion = sql`${syncVersion + 1}::bigint`;
  const minVersions = listSyncSources(member).map((source) => {
    if (source.name === 'tombstones') return nextVersion;
    if (!source.table.date) return sql`0`;
    // Without MATERIALIZED, PostgreSQL answers min() by scanning the sync index from its start.
    return sql`(
      with retained as materialized (
        select sync_version from ${source.table}
        where ${isVersioned(source, member.businessId)}
          and ${isKeptOnPhone(source, getEarliestRetainedDate(today))})
      select coalesce(min(sync_version), ${nextVersion}) from retained)`;
  });
  const { rows } = await database.execute<{ version: number }>(
    sql`select unnest(array[${sql.join(minVersions, sql`, `)}]) as version`,
  );
  return rows.map((row) => row.version);
}

/** A source before the position's has been read through its version, and a later one not at all. */
function isAtOrAfterPosition(bind: BindParameter, sourceIndex: SQL, isFullSync: boolean): SQL {
  const nextIndex = bind('sourceIndex', 'int');
  const version = sql`${bind('version', 'bigint')} + (${sourceIndex} < ${nextIndex})::int`;
  const id = sql`case ${nextIndex} when ${sourceIndex} then ${bind('id', 'uuid')} else ${sql.raw(`'${NIL_UUID}'`)} end`;
  const isAtOrAfterKey = sql`(sync_version, id) >= (${version}, ${id})`;
  if (!isFullSync) return isAtOrAfterKey;
  const minVersion = sql`coalesce((${bind('minVersions', 'bigint[]')})[${sourceIndex} + 1], 0)`;
  return sql`case when ${minVersion} > ${bind('version', 'bigint')}
    then sync_version >= ${minVersion} else ${isAtOrAfterKey} end`;
}

/** Finds the keys in each sync index, then reads only those rows, by their address (`ctid`). */
function selectChanges(viewer: Viewer, bind: BindParameter, isFullSync: boolean): SQL {
  const limit = bind('limit', 'bigint');
  const keyQueries: SQL[] = [];
  const rowCases: SQL[] = [];
  for (const [index, source] of listSyncSources(viewer).entries()) {
    if (source.isVisible === NO_ROWS) continue;
    const { name, table, columns } = source;
    const sourceIndex = sql.raw(String(index));
    const isKept = isKeptOnPhone(source, bind('earliestDate', 'date'));
    // IS TRUE rules out the other indexes, which serve only a full sync better than the sync index.
    keyQueries.push(sql`(
      select sync_version as key_version, ${sourceIndex} as source_index, id as key_id,
        ${sql.raw(`'${name}'`)} as source_name, ctid as row_address
      from ${table}
      where ${isVersioned(source, viewer.businessId)}
        and ${isAtOrAfterPosition(bind, sourceIndex, isFullSync)}
        and ${isFullSync ? isKept : sql`(${isKept}) is true`}
      order by sync_version, id limit ${limit})`);
    rowCases.push(
      sql`when ${sourceIndex} then ${selectJsonRows(columns, table, sql`ctid = row_address`)}`,
    );
  }
  return sql`to_json(array(
    select json_build_object('version', key_version, 'sourceIndex', source_index, 'id', key_id,
      'sourceName', source_name, 'rows', case source_index ${sql.join(rowCases, sql` `)} end)
    from (${sql.join(keyQueries, sql` union all `)}
      order by key_version, source_index, key_id limit ${limit}) as change_keys
    order by key_version, source_index, key_id))`;
}

function createSnapshotStatement(member: MemberRecord, isFullSync: boolean): CachedStatement {
  const { role } = member;
  const perms = READ_PERMISSIONS.filter((permission) => hasPermission(member, permission));

  function buildColumns(bind: BindParameter): SQL {
    const businessId = bind('businessId', 'uuid');
    const id = bind('memberId', 'uuid');
    const viewer = { role, perms, id, businessId, routeIds: bind('routeIds', 'uuid[]') };
    const businessColumns = {
      ...selectRowColumns(businesses, SYNCED_ROW_SCHEMAS.businesses),
      syncVersion: businesses.syncVersion,
    };
    return sql`
      ${selectJsonRows(businessColumns, businesses, eq(businesses.id, businessId))} as businesses,
      (select json_build_object('scopeVersion', scope_version, 'status', status)
        from members where id = ${id}) as member,
      ${selectChanges(viewer, bind, isFullSync)} as changes`;
  }

  return {
    key: `read changes ${role} ${perms}`,
    needsCustomPlan: isFullSync,
    build: (bind) => sql`
      ${isFullSync ? sql`select ${buildColumns(bind)}` : selectWithSharedParameters(bind, buildColumns)}
      where exists (select from businesses where id = ${bind('businessId', 'uuid')})`,
  };
}

/** Reads the first `limit` changes from `position` on. */
export async function readChangeSnapshot(
  { database, member, today }: PullContext,
  { nextKey, minVersions }: SyncPosition,
  limit: number,
): Promise<ChangeSnapshot> {
  const { id: memberId, businessId, routeIds } = member;
  const earliestDate = getEarliestRetainedDate(today);
  const [snapshot] = await executeStatement<ChangeSnapshot>(
    database,
    createSnapshotStatement(member, minVersions.length > 0),
    { ...nextKey, minVersions, memberId, businessId, routeIds, earliestDate, limit },
  );
  if (!snapshot) throw new HttpError(404, 'NOT_FOUND', `business ${businessId} does not exist`);
  return snapshot;
}
