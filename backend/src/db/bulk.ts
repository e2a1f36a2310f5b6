import { getTableColumns, getTableName, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { groupBy } from '../domain/collections.ts';
import { HttpError } from '../domain/httpError.ts';
import { addQuantities } from '../domain/quantities.ts';
import type { ReadContext, WriteContext } from './contexts.ts';
import type { Queryable } from './database.ts';
import { executeStatement, type CachedStatement } from './cachedStatements.ts';

type BusinessTable = PgTable & { businessId: PgColumn };
type IdentifiedTable = BusinessTable & { id: PgColumn };
type ColumnKey<Table extends PgTable> = keyof Table['_']['columns'] & string;
/** Rows are sent as JSON, so a timestamp may also be an ISO 8601 string. */
export type BulkRow<Table extends PgTable, Row = Table['$inferInsert']> = {
  [Key in keyof Row]: Date extends Row[Key] ? Row[Key] | string : Row[Key];
};

/** Above what one outbox batch writes. A plan that was kept for a few rows can be slow for more. */
const MAX_PREPARED_ROW_COUNT = 500;
/** PostgreSQL expects a tenth of the rows to pass a LIMIT parameter, so 1 of this many. */
const FEW_ROW_COUNT = 10;

/** Like Drizzle's `inArray`, but binds one array parameter, so `values` may be any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[] | SQL): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

export function getColumn(table: PgTable, key: string): PgColumn {
  const column = getTableColumns(table)[key];
  if (!column) throw new Error(`${getTableName(table)} has no column ${key}`);
  return column;
}

export function toIdentifier(key: string): SQLWrapper {
  return sql.identifier(toSnakeCase(key));
}

export function joinIdentifiers(keys: readonly string[]): SQL {
  return sql.join(keys.map(toIdentifier), sql`, `);
}

export function buildAssignments(keys: readonly string[], source: SQL): SQL {
  const assignments = keys.map(toIdentifier).map((name) => sql`${name} = ${source}.${name}`);
  return sql.join(assignments, sql`, `);
}

/**
 * Selects the columns `keys` of the rows in `json`, and ignores their other properties. One JSON
 * parameter avoids PostgreSQL's limit of 65,535 parameters. An undefined value is NULL.
 */
function buildRecordset(table: PgTable, keys: readonly string[], json: SQL): SQL {
  const definitions = keys.map((key) => {
    if (key === 'ids') return sql`ids uuid[]`;
    return sql`${sql.identifier(key)} ${sql.raw(getColumn(table, key).getSQLType())}`;
  });
  return sql`select * from json_to_recordset(${json}) as input (${sql.join(definitions, sql`, `)})`;
}

function bindRows(rows: readonly object[]): SQL {
  return sql`${JSON.stringify(rows)}::json`;
}

/** A set-based write that has not run yet. `keys` are the columns that it reads from `rows`. */
export interface BulkWrite {
  /** With `table` and `keys`, this must determine what `build` returns. */
  kind: string;
  build: WriteBuilder;
  table: PgTable;
  keys: readonly string[];
  rows: readonly object[];
}

type WriteBuilder = (write: BulkWrite, recordset: SQL, businessId: SQL | string) => SQL;

function buildInsert({ table, keys }: BulkWrite, recordset: SQL): SQL {
  return sql`insert into ${table} (${joinIdentifiers(keys)}) ${recordset}`;
}

const buildUpdate: WriteBuilder = ({ table, keys }, recordset, businessId) => {
  const changedKeys = keys.filter((key) => key !== 'id');
  return sql`
    update ${table} set ${buildAssignments(changedKeys, sql`changes`)}
    from (${recordset}) as changes (${joinIdentifiers(keys)})
    where ${table}.business_id = ${businessId} and ${table}.id = changes.id`;
};

/** IS TRUE rules out the business's indexes, with which each group would scan all of its rows. */
const buildGroupedUpdate: WriteBuilder = ({ table, keys }, recordset, businessId) => sql`
  update ${table} set ${buildAssignments(keys.slice(1), sql`changes`)}
  from (${recordset}) as changes (${joinIdentifiers(keys)})
  where (${table}.business_id = ${businessId}) is true and ${table}.id = any(changes.ids)`;

/** Sends the values that rows share once, with their `ids`: parsing them costs as much as storing them. */
function planGroupedUpdate(
  table: PgTable,
  keys: readonly string[],
  rows: readonly Record<string, unknown>[],
): BulkWrite {
  const varyingKeys = keys.filter((key) => rows.some((row) => row[key] !== rows[0]?.[key]));
  const groups = groupBy(rows, (row) => JSON.stringify(varyingKeys.map((key) => row[key])));
  return {
    kind: 'grouped update',
    build: buildGroupedUpdate,
    table,
    keys: ['ids', ...keys],
    rows: [...groups.values()].map((group) => ({ ids: group.map(({ id }) => id), ...group[0] })),
  };
}

const INCREMENT_KEYS = ['id', 'syncVersion'];

const buildIncrement: WriteBuilder = ({ table, keys }, recordset, businessId) => {
  const columns = keys.filter((key) => !INCREMENT_KEYS.includes(key)).map(toIdentifier);
  const assignments = columns.map(
    (column) => sql`, ${column} = ${table}.${column} + coalesce(totals.${column}, 0)`,
  );
  const changesRow = or(
    sql`${table}.sync_version <> totals.sync_version`,
    ...columns.map((column) => sql`totals.${column} is not null`),
  );
  return sql`
    update ${table} set sync_version = totals.sync_version ${sql.join(assignments)}
    from (${recordset}) as totals (${joinIdentifiers(keys)})
    where ${table}.business_id = ${businessId} and ${table}.id = totals.id and ${changesRow}`;
};

export function planInsert<Table extends PgTable>(
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly (Table['$inferInsert'] | BulkRow<Table>)[],
): BulkWrite {
  return { kind: 'insert', build: buildInsert, table, keys, rows };
}

/** Sets the columns `keys` of the business's rows by `id`. */
export function planUpdate<Table extends IdentifiedTable>(
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly (Partial<BulkRow<Table>> & { id: string } & Record<string, unknown>)[],
): BulkWrite {
  const missingKey = keys.find((key) => rows.some((row) => row[key] === undefined));
  if (missingKey) {
    throw new Error(`updateRows(${getTableName(table)}): only some rows define ${missingKey}`);
  }
  if (rows.length > MAX_PREPARED_ROW_COUNT) return planGroupedUpdate(table, keys, rows);
  return { kind: 'update', build: buildUpdate, table, keys: ['id', ...keys], rows };
}

type Increment = { id: string; syncVersion: number };

/** Merges the increments of one row. Each amount is an integer or a quantity. */
function sumIncrements([first, ...others]: readonly [Increment, ...Increment[]]): object {
  const total: Record<string, unknown> = { ...first };
  for (const [key, amount] of others.flatMap(Object.entries)) {
    if (!INCREMENT_KEYS.includes(key)) total[key] = addQuantities(Number(total[key] ?? 0), amount);
  }
  return total;
}

/** Sets each row's `syncVersion`, and adds its other properties to their columns. `id` may repeat. */
export function planIncrement(table: IdentifiedTable, increments: readonly Increment[]): BulkWrite {
  const rows = [...groupBy(increments, ({ id }) => id).values()].map(sumIncrements);
  const keys = [...new Set(rows.flatMap((row) => Object.keys(row)))].sort();
  return { kind: 'increment', build: buildIncrement, table, keys, rows };
}

/** Runs `plannedWrites` as one statement, so no two of them may change the same row. */
export async function runWrites(
  { transaction, businessId, pipeline, pipelinesWrites }: WriteContext,
  plannedWrites: readonly BulkWrite[],
): Promise<void> {
  const writes = plannedWrites.filter(({ rows }) => rows.length > 0);
  if (writes.length === 0) return;
  const maxRowCount = Math.max(...writes.map(({ rows }) => rows.length));
  const hasFewRows = maxRowCount <= FEW_ROW_COUNT;
  const writeKeys = writes.map(({ kind, table, keys }) => `${kind} ${getTableName(table)} ${keys}`);
  const statement: CachedStatement = {
    key: `${writeKeys.join(';')} ${hasFewRows}`,
    needsCustomPlan: maxRowCount > MAX_PREPARED_ROW_COUNT,
    build(bind) {
      const definitions = writes.map((write, index) => {
        const rows = buildRecordset(write.table, write.keys, bind(`rows${index}`, 'json'));
        // Without LIMIT, PostgreSQL expects 100 rows and scans all of the business's to match them.
        const recordset = sql`
          ${hasFewRows ? sql`select * from (${rows} limit ${sql.raw(String(FEW_ROW_COUNT))}) as few` : rows}
          limit ${bind(`rowCount${index}`, 'bigint')}`;
        const query = write.build(write, recordset, bind('businessId', 'uuid'));
        return sql`${sql.identifier(`write_${index}`)} as (${query})`;
      });
      return sql`with ${sql.join(definitions, sql`, `)} select`;
    },
  };
  const values = writes.flatMap(({ rows }, index) => [
    [`rows${index}`, JSON.stringify(rows)],
    [`rowCount${index}`, rows.length],
  ]);
  const result = executeStatement(transaction, statement, {
    businessId,
    ...Object.fromEntries(values),
  });
  if (pipeline && pipelinesWrites) pipeline.addStatement(result);
  else await result;
}

/** Inserts the columns `keys` of any number of rows in one statement. */
export async function insertRows<Table extends PgTable>(
  transaction: Queryable,
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.execute(
    buildInsert(planInsert(table, keys, rows), buildRecordset(table, keys, bindRows(rows))),
  );
}

/**
 * Inserts rows, or overwrites the columns `keys` of those that exist, in one statement. Refuses a
 * row that exists in another business. `rows` must be distinct on `conflictKeys`.
 */
export async function upsertRows<Table extends BusinessTable>(
  transaction: Queryable,
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly Table['$inferInsert'][],
  conflictKeys: readonly ColumnKey<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const statement: CachedStatement = {
    key: `upsert ${getTableName(table)} ${keys} on ${conflictKeys}`,
    build: (bind) => sql`
      with written as (
        insert into ${table} (${joinIdentifiers(keys)}) ${buildRecordset(table, keys, bind('rows', 'json'))}
        on conflict (${joinIdentifiers(conflictKeys)})
        do update set ${buildAssignments(keys, sql`excluded`)}
        where ${table.businessId} = excluded.business_id returning true)
      select count(*) as "rowCount" from written`,
  };
  const [result] = await executeStatement<{ rowCount: number }>(transaction, statement, {
    rows: JSON.stringify(rows),
  });
  if (result?.rowCount !== rows.length) {
    throw new HttpError(409, 'ID_CONFLICT', `id is already in use in ${getTableName(table)}`);
  }
}

/** Updates the columns `keys` of the business's rows by `id`, in one statement. */
export async function updateRows<Table extends IdentifiedTable>(
  { transaction, businessId }: ReadContext,
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly (Partial<BulkRow<Table>> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const write = planUpdate(table, keys, rows);
  const recordset = sql`${buildRecordset(table, write.keys, bindRows(write.rows))} limit ${write.rows.length}`;
  await transaction.execute(write.build(write, recordset, businessId));
}
