import initSqlJs, { type Database as SqlJsDatabase, type Statement } from 'sql.js';

import type { Device, SqlConnection, SqlValue } from '../../src/lib/device';

/**
 * In-memory SQLite files with expo-sqlite's contract: a file survives `closeAsync`, and cannot be
 * deleted while it is open. A second open rejects here; on Android it fails at a later garbage collection.
 */
export interface SqlStorage extends Pick<Device, 'openDatabase' | 'deleteDatabase'> {
  listDatabaseNames(): string[];
  importFile(name: string, bytes: Uint8Array): Promise<void>;
  exportFile(name: string): Uint8Array;
  /** Runs before each statement. Throwing makes that statement fail. */
  onStatement(sql: string): void;
}

const sqlJs = initSqlJs();

/** Preparing a statement costs more than running it. SQLite prepares it again after a schema change. */
const statementsByDatabase = new WeakMap<SqlJsDatabase, Map<string, Statement>>();

function getStatement(database: SqlJsDatabase, sql: string): Statement {
  const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
  const statement = statements.get(sql) ?? database.prepare(sql);
  statementsByDatabase.set(database, statements.set(sql, statement));
  return statement;
}

function readAllRows<Row>(database: SqlJsDatabase, sql: string, params: SqlValue[]): Row[] {
  const statement = getStatement(database, sql);
  try {
    statement.bind(params);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.reset();
  }
}

function createConnection(
  database: SqlJsDatabase,
  storage: SqlStorage,
  onClose: () => void,
): SqlConnection {
  let isOpen = true;
  async function runStatement<Result>(sql: string, execute: () => Result): Promise<Result> {
    if (!isOpen) throw new Error('The connection is closed');
    storage.onStatement(sql);
    return execute();
  }
  return {
    execAsync: (sql) => runStatement(sql, () => void database.exec(sql)),
    runAsync: (sql, params) => runStatement(sql, () => void readAllRows(database, sql, params)),
    getAllAsync: (sql, params) => runStatement(sql, () => readAllRows(database, sql, params)),
    async closeAsync() {
      if (!isOpen) throw new Error('The connection is closed');
      isOpen = false;
      // The savepoint starts a transaction if none is open, so that ROLLBACK always succeeds.
      database.exec('SAVEPOINT closing; ROLLBACK');
      onClose();
    },
  };
}

export function createSqlStorage(): SqlStorage {
  const databasesByName = new Map<string, SqlJsDatabase>();
  const openNames = new Set<string>();
  const storage: SqlStorage = {
    listDatabaseNames: () => [...databasesByName.keys()],
    onStatement: () => undefined,
    async importFile(name, bytes) {
      databasesByName.set(name, new (await sqlJs).Database(Uint8Array.from(bytes)));
    },
    exportFile(name) {
      const database = databasesByName.get(name);
      if (!database) throw new Error(`Database ${name} does not exist`);
      // Each table and index takes at least one page, so small pages make a small file.
      database.exec('PRAGMA journal_mode = DELETE; PRAGMA page_size = 512; VACUUM');
      // `export` frees the prepared statements.
      statementsByDatabase.delete(database);
      return database.export();
    },
    async openDatabase(name) {
      if (openNames.has(name)) throw new Error(`Database ${name} is already open`);
      openNames.add(name);
      const database = databasesByName.get(name) ?? new (await sqlJs).Database();
      databasesByName.set(name, database);
      return createConnection(database, storage, () => openNames.delete(name));
    },
    async deleteDatabase(name) {
      if (openNames.has(name)) throw new Error(`Database ${name} is open`);
      databasesByName.get(name)?.close();
      if (!databasesByName.delete(name)) throw new Error(`Database ${name} does not exist`);
    },
  };
  return storage;
}

/** Makes every later statement that matches `pattern` fail, as on a full disk. */
export function failStatements(storage: SqlStorage, pattern: RegExp): void {
  storage.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };
}
