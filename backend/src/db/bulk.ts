import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { HttpError } from '../domain/httpError.ts';
import type { ReadContext } from './contexts.ts';
import type { Queryable } from './database.ts';

type BusinessTable = PgTable & { businessId: PgColumn };
type ColumnKey<Table extends PgTable> = keyof Table['_']['columns'] & string;

/** Like Drizzle's `inArray`, but binds one array parameter, so `values` may be any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function toIdentifier(key: string): SQLWrapper {
  return sql.identifier(toSnakeCase(key));
}

function joinIdentifiers(keys: readonly string[]): SQL {
  return sql.join(keys.map(toIdentifier), sql`, `);
}

function buildAssignments(keys: readonly string[], source: SQL): SQL {
  const assignments = keys.map(toIdentifier).map((name) => sql`${name} = ${source}.${name}`);
  return sql.join(assignments, sql`, `);
}

/**
 * Selects the columns `keys` of `rows`, and ignores their other properties. The rows are one JSON
 * parameter, which avoids PostgreSQL's limit of 65,535 parameters. An undefined value is NULL.
 */
function buildRecordset(table: PgTable, keys: readonly string[], rows: readonly object[]): SQL {
  const columns = getTableColumns(table);
  const definitions = keys.map((key) => {
    const column = columns[key];
    if (!column) throw new Error(`${getTableName(table)} has no column ${key}`);
    return sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`;
  });
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}::json)
    as input (${sql.join(definitions, sql`, `)})`;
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
    sql`insert into ${table} (${joinIdentifiers(keys)}) ${buildRecordset(table, keys, rows)}`,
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
  const { rowCount } = await transaction.execute(sql`
    insert into ${table} (${joinIdentifiers(keys)}) ${buildRecordset(table, keys, rows)}
    on conflict (${joinIdentifiers(conflictKeys)})
    do update set ${buildAssignments(keys, sql`excluded`)}
    where ${table.businessId} = excluded.business_id`);
  if (rowCount !== rows.length) {
    throw new HttpError(409, 'ID_CONFLICT', `id is already in use in ${getTableName(table)}`);
  }
}

/** Updates the columns `keys` of the business's rows by `id`, in one statement. */
export async function updateRows<Table extends BusinessTable & { id: PgColumn }>(
  { transaction, businessId }: ReadContext,
  table: Table,
  keys: readonly ColumnKey<Table>[],
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const missingKey = keys.find((key) => rows.some((row) => row[key] === undefined));
  if (missingKey) {
    throw new Error(`updateRows(${getTableName(table)}): only some rows define ${missingKey}`);
  }
  const inputKeys = ['id', ...keys];
  await transaction.execute(sql`
    update ${table} set ${buildAssignments(keys, sql`changes`)}
    from (${buildRecordset(table, inputKeys, rows)}) as changes (${joinIdentifiers(inputKeys)})
    where ${table.businessId} = ${businessId} and ${table.id} = changes.id`);
}
