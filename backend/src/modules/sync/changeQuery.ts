import { and, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import { joinAliasedColumns } from '../../db/businessRows.ts';
import type { BindParameter } from '../../db/cachedStatements.ts';
import {
  listSyncSources,
  NO_ROWS,
  type SourceName,
  type SyncSource,
  type SyncViewer,
} from './sources.ts';

/** The tables that a mark changes. Each other source has the trigger `record_non_mark_version`. */
export const MARK_SOURCE_NAMES: readonly SourceName[] = ['products', 'customers', 'deliveries'];
export const MAX_MARK_ROW_COUNT = 50;
const KEY_ORDER = sql`key_version, source_index, key_id`;

export function isVersioned({ table }: SyncSource, businessId: string | SQL): SQL | undefined {
  return and(eq(table.businessId, businessId), isNotNull(table.syncVersion));
}

export function isKeptOnPhone({ table, isVisible }: SyncSource, earliestDate: string | SQL): SQL {
  return and(table.date && gte(table.date, earliestDate), isVisible) ?? sql`true`;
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

// Each query below selects `"sourceName"` and `content`: one changed row, as JSON. Node parses a
// result row while PostgreSQL builds the next, which one large JSON value would not allow.

/**
 * Selects the first `limit` changes, and the key of the next one under the name `nextKey`. It finds
 * the keys in each sync index, then reads only those rows, by their address (`ctid`).
 */
export function selectChanges(viewer: SyncViewer, bind: BindParameter, isFullSync: boolean): SQL {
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
      order by sync_version, id limit ${limit} + 1)`);
    rowCases.push(sql`when ${sourceIndex} then (
      select to_json(selected)
      from (select ${joinAliasedColumns(columns)} from ${table} where ctid = row_address) as selected)`);
  }
  const isInPage = sql`row_number() over (order by ${KEY_ORDER}) <= ${limit}`;
  return sql`
    select case when is_in_page then source_name else 'nextKey' end as "sourceName",
      case when is_in_page then case source_index ${sql.join(rowCases, sql` `)} end
        else json_build_object('version', key_version, 'sourceIndex', source_index, 'id', key_id)
      end as content
    from (
      select *, ${isInPage} as is_in_page
      from (${sql.join(keyQueries, sql` union all `)}
        order by ${KEY_ORDER} limit ${limit} + 1) as change_keys) as numbered_keys`;
}

/**
 * Selects up to `MAX_MARK_ROW_COUNT` changed rows of each table that a mark changes. PostgreSQL
 * initializes a whole plan on each run, so this takes far less time than `selectChanges`.
 */
export function selectMarkChanges(viewer: SyncViewer, bind: BindParameter): SQL {
  const sources = listSyncSources(viewer).filter(({ name }) => MARK_SOURCE_NAMES.includes(name));
  const queries = sources.map(
    (source) => sql`
      select ${sql.raw(`'${source.name}'`)} as "sourceName", to_json(selected) as content
      from (
        select ${joinAliasedColumns(source.columns)} from ${source.table}
        where business_id = ${viewer.businessId} and sync_version >= ${bind('version', 'bigint')}
          and (${isKeptOnPhone(source, bind('earliestDate', 'date'))}) is true
        order by ${source.table.syncVersion}, ${source.table.id}
        limit ${sql.raw(String(MAX_MARK_ROW_COUNT))}) as selected`,
  );
  return sql.join(queries, sql` union all `);
}
