import { AppError } from '../api/appError';
import type { SqlConnection, SqlValue, Unsubscribe } from '../lib/device';
import { createChangeLog, type ChangeLog } from './changeLog';
import type { TableName } from './tables';

export interface Reader {
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Has the id of each written or deleted row, and the `customerId` of each written one. */
  changeLog: ChangeLog;
}

export interface Transaction extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs several statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Reported to commit listeners, so that they refresh only what depends on these tables. */
  changedTables: Set<TableName>;
}

type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

/** `work` must not call `read` or `write` itself: the nested call would deadlock. */
export interface Database {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  addCommitListener(listener: CommitListener): Unsubscribe;
  close(): Promise<void>;
}

type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createMutex(): Mutex {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}

export function throwStorageError(cause: unknown): never {
  throw new AppError('STORAGE_FAILED', 'SQLite statement failed', { cause });
}

/**
 * Runs reads and writes one at a time. They share one connection, so an interleaved read would see
 * uncommitted rows, and an interleaved write would join the open transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<CommitListener>();
  const runExclusively = createMutex();
  const reader: Reader = {
    getAll: <Row>(sql: string, params: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, params).catch(throwStorageError),
    changeLog: createChangeLog(),
  };

  function executeScript(sql: string): Promise<void> {
    return connection.execAsync(sql).catch(throwStorageError);
  }

  async function runStatement(sql: string, params: SqlValue[] = []): Promise<void> {
    await connection.runAsync(sql, params).catch(throwStorageError);
  }

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    let result: Result;
    await executeScript('BEGIN');
    try {
      result = await work({ ...reader, run: runStatement, execute: executeScript, changedTables });
      await executeScript('COMMIT');
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
      await executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
    listeners.forEach((listener) => listener(changedTables));
    return result;
  }

  return {
    read: (work) => runExclusively(() => work(reader)),
    write: (work) => runExclusively(() => runTransaction(work)),
    close: () => runExclusively(() => connection.closeAsync()),
    addCommitListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
