import { sql, type SQL } from 'drizzle-orm';
import { joinAliasedColumns, selectRowColumns } from '../../db/businessRows.ts';
import type { MemberRecord } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { hasMonthlyRates } from '../../db/monthlyRates.ts';
import { businesses } from '../../db/schema/index.ts';
import {
  executeStatement,
  selectWithSharedParameters,
  type BindParameter,
  type CachedStatement,
} from '../../db/cachedStatements.ts';
import { groupBy, sumBy } from '../../domain/collections.ts';
import { HttpError } from '../../domain/httpError.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { getEarliestRetainedDate, SYNCED_ROW_SCHEMAS } from '../../domain/syncProtocol.ts';
import {
  isKeptOnPhone,
  isVersioned,
  MAX_MARK_ROW_COUNT,
  selectChanges,
  selectMarkChanges,
} from './changeQuery.ts';
import { isVersionStart, type ChangeKey, type SyncPosition } from './cursor.ts';
import { listSyncSources, READ_PERMISSIONS, type SourceName } from './sources.ts';

export interface PullContext {
  database: Queryable;
  member: MemberRecord;
  today: string;
  includesMonthlyRates: boolean;
  /** As read at the start of the request. */
  nonMarkVersion: number;
}

export interface RowGroup {
  sourceName: SourceName;
  rows: { id: string; customerId?: string | null }[];
}

/** Has the synced columns, `syncVersion` and `nonMarkVersion`. */
type BusinessState = typeof businesses.$inferSelect & {
  member: Pick<MemberRecord, 'scopeVersion' | 'status'>;
  /** Not read with marks alone, which cannot change it. */
  hasMonthlyRates?: boolean;
};

/** One statement reads all of this, so it is one snapshot. */
export interface ChangeSnapshot {
  business: BusinessState;
  changes: RowGroup[];
  /** The first change beyond the limit. */
  nextKey?: ChangeKey;
}

type ResultRow =
  | { sourceName: 'businesses'; content: BusinessState }
  | { sourceName: 'nextKey'; content: ChangeKey }
  | { sourceName: SourceName; content: RowGroup['rows'][number] };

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

type PullKind = 'full' | 'incremental' | 'marks';

function createSnapshotStatement(
  { member, includesMonthlyRates }: PullContext,
  kind: PullKind,
): CachedStatement {
  const { role } = member;
  const perms = READ_PERMISSIONS.filter((permission) => hasPermission(member, permission));
  const isFullSync = kind === 'full';

  function buildQuery(bind: BindParameter): SQL {
    const businessId = bind('businessId', 'uuid');
    const id = bind('memberId', 'uuid');
    const routeIds = bind('routeIds', 'uuid[]');
    const viewer = {
      role,
      perms,
      id,
      businessId,
      routeIds,
      includesMonthlyRates,
      readsFewRows: !isFullSync,
    };
    const businessColumns = {
      ...selectRowColumns(businesses, SYNCED_ROW_SCHEMAS.businesses),
      syncVersion: businesses.syncVersion,
      nonMarkVersion: businesses.nonMarkVersion,
      member: sql`(select json_build_object('scopeVersion', scope_version, 'status', status)
        from members where id = ${id})`,
      ...(kind !== 'marks' && { hasMonthlyRates: hasMonthlyRates(businessId) }),
    };
    return sql`
      select 'businesses' as "sourceName", to_json(selected) as content
      from (select ${joinAliasedColumns(businessColumns)} from businesses where id = ${businessId}) as selected
      union all
      ${kind === 'marks' ? selectMarkChanges(viewer, bind) : selectChanges(viewer, bind, isFullSync)}`;
  }

  return {
    key: `read ${kind} changes ${role} ${perms} ${includesMonthlyRates}`,
    needsCustomPlan: isFullSync,
    build: (bind) => (isFullSync ? buildQuery(bind) : selectWithSharedParameters(bind, buildQuery)),
  };
}

async function readSnapshot(
  context: PullContext,
  kind: PullKind,
  values: Record<string, unknown>,
): Promise<ChangeSnapshot> {
  const { database, member, today } = context;
  const { id: memberId, businessId, routeIds } = member;
  const earliestDate = getEarliestRetainedDate(today);
  const resultRows = await executeStatement<ResultRow>(
    database,
    createSnapshotStatement(context, kind),
    { memberId, businessId, routeIds, earliestDate, ...values },
  );
  const business = resultRows.find((row) => row.sourceName === 'businesses')?.content;
  if (!business) throw new HttpError(404, 'NOT_FOUND', `business ${businessId} does not exist`);
  const changedRows = resultRows.filter(
    (row) => row.sourceName !== 'businesses' && row.sourceName !== 'nextKey',
  );
  const changes = [...groupBy(changedRows, (row) => row.sourceName)].map(([sourceName, group]) => ({
    sourceName,
    rows: group.map((row) => row.content),
  }));
  const nextKey = resultRows.find((row) => row.sourceName === 'nextKey')?.content;
  return { business, changes, nextKey };
}

/** Returns null unless a few marks are all that has changed from `position` on. */
export async function readMarkSnapshot(
  context: PullContext,
  position: SyncPosition,
  limit: number,
): Promise<ChangeSnapshot | null> {
  const { version } = position.nextKey;
  if (!isVersionStart(position) || context.nonMarkVersion >= version) return null;
  const snapshot = await readSnapshot(context, 'marks', { version });
  const isComplete =
    snapshot.business.nonMarkVersion < version &&
    sumBy(snapshot.changes, ({ rows }) => rows.length) < Math.min(limit, MAX_MARK_ROW_COUNT);
  return isComplete ? snapshot : null;
}

/** Reads the first `limit` changes from `position` on. */
export async function readChangeSnapshot(
  context: PullContext,
  { nextKey, minVersions }: SyncPosition,
  limit: number,
): Promise<ChangeSnapshot> {
  const kind = minVersions.length > 0 ? 'full' : 'incremental';
  const snapshot = await readSnapshot(context, kind, { ...nextKey, minVersions, limit });
  // The business's first monthly rate was saved during this request.
  if (snapshot.business.hasMonthlyRates && !context.includesMonthlyRates)
    return readChangeSnapshot(
      { ...context, includesMonthlyRates: true },
      { nextKey, minVersions },
      limit,
    );
  return snapshot;
}
