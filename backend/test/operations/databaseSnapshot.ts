import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/database.ts';

export interface StoredRow extends Record<string, unknown> {
  tableName: string;
  json: string;
}

export interface DatabaseSnapshot {
  rows: StoredRow[];
  /** Both versions of every row that was inserted, updated or deleted since the snapshot. */
  listChangedRows: () => Promise<StoredRow[]>;
  restore: () => Promise<void>;
}

/** Restoring a small database from memory is far quicker than arranging it again for each test. */
export async function takeSnapshot(database: Database): Promise<DatabaseSnapshot> {
  const { rows: tables } = await database.execute<{ name: string; columns: string }>(sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name`);

  async function listRows(): Promise<StoredRow[]> {
    const selects = tables.map(
      ({ name }) =>
        `select '${name}' as "tableName", to_json(stored)::text as json from ${name} as stored`,
    );
    return (await database.execute<StoredRow>(selects.join(' union all '))).rows;
  }

  function subtractRows(minuend: StoredRow[], subtrahend: StoredRow[]): StoredRow[] {
    const excluded = new Set(subtrahend.map(({ json }) => json));
    return minuend.filter(({ json }) => !excluded.has(json));
  }

  const rows = await listRows();
  // One statement, because foreign keys are checked at its end and so need no table order.
  const inserts = tables.map(({ name, columns }) => {
    const tableRows = rows.filter((row) => row.tableName === name).map(({ json }) => json);
    return sql`${sql.raw(`restored_${name} as (insert into ${name} (${columns}) overriding system value`)}
      select ${sql.raw(columns)} from json_populate_recordset(null::${sql.raw(name)}, ${`[${tableRows.join()}]`}))`;
  });

  return {
    rows,
    async listChangedRows() {
      const currentRows = await listRows();
      return [...subtractRows(rows, currentRows), ...subtractRows(currentRows, rows)];
    },
    async restore() {
      await database.execute(
        'delete from businesses; delete from users; delete from deleted_users; delete from sign_in_codes; delete from rate_limits',
      );
      await database.execute(sql`with ${sql.join(inserts, sql`, `)} select`);
    },
  };
}
