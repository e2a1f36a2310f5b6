import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ReadContext } from './contexts.ts';
import type { Queryable } from './database.ts';

type BusinessTable = PgTable & { businessId: PgColumn };
type ColumnKey<Table extends PgTable> = keyof Table['$inferInsert'] & string;

/** Like Drizzle's `inArray`, but binds one array parameter, so `values` may be any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

function toIdentifier(key: string): SQLWrapper {
  return sql.identifier(toSnakeCase(key));
}

function joinIdentifiers(keys: readonly string[]): SQL {
  return sql.join(keys.map(toIdentifier), sql`, `);
}

function buildAssignments(keys: string[], source: SQL): SQL {
  const assignments = keys.map(toIdentifier).map((name) => sql`${name} = ${source}.${name}`);
  return sql.join(assignments, sql`, `);
}

/**
 * Binds `rows` as one JSON parameter, which avoids PostgreSQL's limit of 65,535 parameters. It has
 * the columns that any row defines; a row that lacks one of them has NULL there.
 */
function buildRecordset(
  table: PgTable,
  rows: readonly Record<string, unknown>[],
): { keys: string[]; recordset: SQL } {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => row[key] !== undefined),
  );
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return {
    keys: columns.map(([key]) => key),
    recordset: sql`select * from json_to_recordset(${JSON.stringify(rows)}::json)
      as input (${sql.join(definitions, sql`, `)})`,
  };
}

/**
 * Inserts any number of rows in one statement. `suffix` is appended to it, for example
 * sql`on conflict do nothing returning id`.
 */
export async function insertRows<Table extends PgTable>(
  transaction: Queryable,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  suffix: SQL = sql.empty(),
): Promise<Record<string, unknown>[]> {
  if (rows.length === 0) return [];
  const { keys, recordset } = buildRecordset(table, rows);
  const result = await transaction.execute(
    sql`insert into ${table} (${joinIdentifiers(keys)}) ${recordset} ${suffix}`,
  );
  return result.rows;
}

/**
 * Inserts rows, or overwrites the given columns of those that exist, in one statement. A row of
 * another business is never overwritten. `rows` must be distinct on `conflictKeys`.
 */
export async function upsertRows<Table extends BusinessTable>(
  transaction: Queryable,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  conflictKeys: readonly ColumnKey<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { keys, recordset } = buildRecordset(table, rows);
  await transaction.execute(sql`
    insert into ${table} (${joinIdentifiers(keys)}) ${recordset}
    on conflict (${joinIdentifiers(conflictKeys)})
    do update set ${buildAssignments(keys, sql`excluded`)}
    where ${table.businessId} = excluded.business_id`);
}

/** Updates the business's rows by `id` in one statement. Every row must have the same keys. */
export async function updateRows<Table extends BusinessTable & { id: PgColumn }>(
  { transaction, businessId }: ReadContext,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { keys, recordset } = buildRecordset(table, rows);
  const missingKey = keys.find((key) =>
    rows.some((row: Record<string, unknown>) => row[key] === undefined),
  );
  if (missingKey) {
    throw new Error(`updateRows(${getTableName(table)}): only some rows define ${missingKey}`);
  }
  const changedKeys = keys.filter((key) => key !== 'id');
  await transaction.execute(sql`
    update ${table} set ${buildAssignments(changedKeys, sql`changes`)}
    from (${recordset}) as changes (${joinIdentifiers(keys)})
    where ${table.businessId} = ${businessId} and ${table.id} = changes.id`);
}
