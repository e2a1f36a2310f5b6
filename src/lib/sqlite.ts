import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './device';

export const MAX_STATEMENT_COUNT = 100;

/**
 * Keeps the most recently used statements prepared. expo-sqlite's own `runAsync` and `getAllAsync`
 * compile their SQL on every call, and add two native calls to prepare and finalize it.
 */
export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  // Least recently used first. A running statement is absent, because it has only one cursor.
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    const [oldestSql = sql] = idleStatements.keys();
    if (idleStatements.size > MAX_STATEMENT_COUNT) await takeStatement(oldestSql)?.finalizeAsync();
  }

  /** Reads to the end, which releases the statement's locks. */
  async function runStatement<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = takeStatement(sql) ?? (await database.prepareAsync(sql));
    let rows: Row[];
    try {
      rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // Finalizing a failed statement reports the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await releaseStatement(sql, statement);
    return rows;
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: runStatement,
    getAllAsync: runStatement,
    async closeAsync() {
      for (const sql of idleStatements.keys()) await takeStatement(sql)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
